const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SCRIPT_PATTERN = '\\.[jt]sx?$';
/** Packages that ship ES modules or Flow and that jest-expo does not compile by default. */
const UNCOMPILED_PACKAGES = ['@shopify/react-native-skia', 'firebase', '@firebase'];

/** Returns the `transform` of `preset`, with React Compiler applied to project files only, as Metro does. */
function createTransform(preset) {
  const { [SCRIPT_PATTERN]: scriptTransform, ...assetTransforms } = preset.transform;
  const [transformer, options] = scriptTransform;
  const extendCaller = (flags) => [transformer, { ...options, caller: { ...options.caller, ...flags } }];
  return {
    'node_modules.+\\.(m?js|jsx|tsx?)$': extendCaller({ isNodeModule: true }),
    [SCRIPT_PATTERN]: extendCaller({ supportsReactCompiler: true }),
    ...assetTransforms,
  };
}

/** Returns the options that every project shares: path aliases, Babel and the directories to skip. */
function createBaseProject(preset) {
  return {
    rootDir: ROOT_DIRECTORY,
    moduleNameMapper: preset.moduleNameMapper,
    modulePathIgnorePatterns: ['<rootDir>/(android|dist|ios|output)/'],
    transform: createTransform(preset),
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`),
    ),
  };
}

/** Returns a project that runs in plain Node, without React Native's mocks. */
function createNodeProject() {
  return { ...createBaseProject(require('jest-expo/ios/jest-preset')), testEnvironment: 'node' };
}

/** Returns a project with the native modules of `platform` (`ios` or `android`) mocked. */
function createNativeProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...createBaseProject(preset),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test-support/setup-native-modules.js'],
  };
}

/** Returns a project that renders screens for `platform` (`ios` or `android`). */
function createScreenProject(platform) {
  const project = createNativeProject(platform);
  return {
    ...project,
    displayName: platform,
    testEnvironment: '<rootDir>/test-support/canvaskit-environment.js',
    setupFiles: [
      ...project.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, '<rootDir>/test-support/setup-screens.js'],
  };
}

module.exports = { createNativeProject, createNodeProject, createScreenProject };

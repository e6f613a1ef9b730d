const javascript = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'backend-tests/**', 'benchmarks/**', 'e2e/**', 'test-support/**'];
const APP_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'contract/**/*.ts', 'modules/**/*.{ts,tsx}'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test-support', 'e2e', 'benchmarks', 'backend-tests'];

/** The directories of src/. Each may import only those in later rows. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['stores'],
  ['services'],
  ['widgets'],
  ['i18n', 'theme'],
  ['lib'],
  ['content'],
].map((names) => names.map((name) => `src/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way; see LAYERS in eslint.config.js.',
  })),
  {
    target: ['contract', 'functions'],
    from: 'src',
    message: 'The app and the backend share only contract/.',
  },
  {
    target: ['contract', 'src'],
    from: 'functions',
    message: 'The app and the backend share only contract/.',
  },
  {
    target: ['index.ts', 'app.config.ts', 'src', 'contract', 'functions', 'modules', 'plugins'],
    from: DEVELOPMENT_DIRECTORIES,
    message: 'Production code must not import development code.',
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this, although Node does.';
const APP_RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: MISSING_IN_HERMES },
  ...[
    'Array.fromAsync',
    'Map.groupBy',
    'Promise.try',
    'Intl.DisplayNames',
    'Intl.DurationFormat',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
  ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message: MISSING_IN_HERMES })),
  {
    object: 'I18nManager',
    property: 'isRTL',
    message: 'The direction follows the language setting, not the system.',
  },
];

const APP_RESTRICTED_SYNTAX = [
  {
    selector:
      'ObjectExpression > Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius))$/]' +
      ":not(JSXAttribute[name.name='hitSlop'] Property)",
    message: 'Use the start or end form of this style, which follows the layout direction.',
  },
  {
    selector:
      ":matches(BinaryExpression, SwitchCase) > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'Browser-specific code belongs in dev/.',
  },
  {
    selector: "Property[key.name='numberingSystem'], Literal[value=/-u-(ca|nu)-/]",
    message: 'Hermes does not apply Intl calendars and numbering systems consistently; use src/i18n.',
  },
];

const PURE_RULE_MESSAGE = 'src/lib is pure: take the time and other inputs as parameters.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'output/', 'expo-env.d.ts']),
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  javascript.configs.recommended,
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // These parse every imported package; the TypeScript compiler makes the same checks.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  // A `jest.mock` factory and `jest.isolateModules` load modules with `require`.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development code belongs in dev/.' }],
      'no-restricted-properties': ['error', ...APP_RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...APP_RESTRICTED_SYNTAX],
      // These report the components and hooks that React Compiler would silently skip.
      'react-hooks/hooks': 'error',
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|firebase|zustand)', message: PURE_RULE_MESSAGE }] },
      ],
      'no-restricted-syntax': [
        'error',
        ...APP_RESTRICTED_SYNTAX,
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: PURE_RULE_MESSAGE },
        { selector: '[callee.name=/^(Date|dayjs)$/][arguments.length=0]', message: PURE_RULE_MESSAGE },
      ],
    },
  },
]);

// The Admin SDK of the tests must reach the emulator and must not look for Google credentials.
process.env.FIRESTORE_EMULATOR_HOST = '127.0.0.1:8080';
process.env.METADATA_SERVER_DETECTION = 'none';

/** @type {import('jest').Config} */
module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/backend-tests'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contract/(.*)$': '<rootDir>/contract/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  // firebase-admin requires jose, an ES module, which Jest cannot load on Node 20.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
  globalSetup: '<rootDir>/backend-tests/support/global-setup.ts',
  globalTeardown: '<rootDir>/backend-tests/support/global-teardown.ts',
  setupFilesAfterEnv: ['<rootDir>/backend-tests/support/setup-test-file.ts'],
  // The files share one functions emulator, which runs six invocations at a time.
  maxWorkers: 1,
  testTimeout: 180_000,
};

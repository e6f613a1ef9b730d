const { availableParallelism } = require('node:os');

const {
  createNativeProject,
  createNodeProject,
  createScreenProject,
} = require('./test-support/jest-projects');

// A zone far from UTC and from the tests' cities, with daylight saving time, exposes any use of the device's zone.
process.env.TZ = 'America/Los_Angeles';

/** Directories whose code does not import React Native; their tests skip its setup. */
const NODE_DIRECTORIES = ['src/lib', 'src/content', 'contract', 'plugins', 'scripts'];

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a screen compiles its imports when the transform cache is empty.
  testTimeout: 180_000,
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...createNodeProject(),
      displayName: 'rules',
      testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    {
      ...createNativeProject('ios'),
      displayName: 'rules',
      testMatch: ['<rootDir>/{src,dev,modules}/**/*.test.ts'],
      testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    },
    { ...createScreenProject('ios'), testMatch: ['<rootDir>/src/**/*.test.tsx'] },
    { ...createScreenProject('android'), testMatch: ['<rootDir>/src/**/*.test.tsx'] },
  ],
};

import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist';
const MAX_IOS_BUNDLE_MEGABYTES = 9.1;
/** Matches a source map entry, which is relative to the repository root, of a file that must not ship. */
const NON_PRODUCTION_SOURCE = /^\/(dev|e2e|benchmarks|test-support)\/|^\/(src|contract)\/.*\.test\.tsx?$/;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function assertProductionSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/index.ts')) {
    throw new Error(`${bundlePath}.map does not list /index.ts, so its paths cannot be checked.`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains non-production files: ${forbiddenSources.join(', ')}.`);
  }
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  assertProductionSources(bundlePath);
  const megabytes = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, production files only`);
  if (platform === 'ios' && megabytes > MAX_IOS_BUNDLE_MEGABYTES) {
    throw new Error(`${bundlePath} exceeds the limit of ${MAX_IOS_BUNDLE_MEGABYTES} MB.`);
  }
}

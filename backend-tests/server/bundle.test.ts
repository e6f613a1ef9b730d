import { execFileSync, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { REQUEST_SCHEMAS } from '@contract/callables';

const BUNDLE_PATH = './functions/dist/index.js';
const TRIGGER_NAMES = [
  'sendMessagePush',
  'deleteDisallowedSharedPrayers',
  'copyChangedTimeZone',
  'clearDuplicatePushTokens',
  'copyTimeZonesOnAcceptance',
  'recountFajrProgress',
  'purgeAccount',
];

/** Returns the value of `expression` in a new process, where `functions` is the deployable bundle. */
function evaluateInBundle(expression: string, settings = {}) {
  const script = `const functions = require('${BUNDLE_PATH}');
    Promise.resolve(${expression}).then((result) => process.stdout.write(JSON.stringify(result)));`;
  const SERVER_SETTINGS = JSON.stringify({ SIGN_IN_CODE_KEY: 'k'.repeat(32), ...settings });
  const env = { ...process.env, GCLOUD_PROJECT: 'demo-deemah', SERVER_SETTINGS };
  return JSON.parse(execFileSync(process.execPath, ['--eval', script], { env, encoding: 'utf8' }));
}

beforeAll(() => {
  execSync(JSON.parse(readFileSync('firebase.json', 'utf8')).functions.predeploy, { stdio: 'pipe' });
});

it('exports every callable and trigger', () => {
  expect(evaluateInBundle('Object.keys(functions)').sort()).toEqual(
    [...Object.keys(REQUEST_SCHEMAS), ...TRIGGER_NAMES].sort(),
  );
});

it('binds the settings secret to every function', () => {
  const secrets = evaluateInBundle(
    'Object.values(functions).map((value) => value.__endpoint.secretEnvironmentVariables)',
  );

  expect(secrets).toEqual(secrets.map(() => [{ key: 'SERVER_SETTINGS' }]));
});

it('contains no module from dev/', () => {
  const bundle = readFileSync(BUNDLE_PATH, 'utf8');

  // esbuild starts each bundled module with a comment that holds its path.
  expect(bundle).toContain('// ../contract/callables.ts');
  expect(bundle).not.toMatch(/\/\/ \.\.\/dev\/|devOutbox|emulator-sign-in-code-key/);
});

it('reports neither optional service while it is not configured', () => {
  expect(evaluateInBundle('functions.getCapabilities.run({ data: {} })')).toEqual({
    isCodeSignInAvailable: false,
    isPushAvailable: false,
  });
});

it('reports both optional services once they are configured', () => {
  const settings = {
    SMTP_URL: 'smtps://mail.example.test',
    MAIL_FROM: 'mail@example.test',
    PUSH_GATEWAY_URL: 'https://push.example.test',
  };

  expect(evaluateInBundle('functions.getCapabilities.run({ data: {} })', settings)).toEqual({
    isCodeSignInAvailable: true,
    isPushAvailable: true,
  });
});

it('answers that code sign-in is unavailable without SMTP_URL', () => {
  const call = "functions.requestSignInCode.run({ data: { email: 'user@example.test', language: 'en' } })";

  expect(evaluateInBundle(`${call}.catch((error) => error.details)`)).toEqual({
    code: 'codeSignInUnavailable',
  });
});

import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { copyCanvasKit } from './copy-canvaskit';
import { EMULATOR_HOST } from './emulators/emulator-config';
import { seedEmulators } from './emulators/seed-emulators';
import { EMULATOR_LOG_PATH, isFirebaseCliInstalled, startEmulators } from './emulators/start-emulators';
import { getTestEmail, MAIN_TEST_USERNAME, TEST_PASSWORD } from './emulators/test-logins';
import { SAMPLE_DAY_COUNTS } from './sample-data/sample-names';

const SAMPLE_NAMES = Object.keys(SAMPLE_DAY_COUNTS);

/** Starts Expo for the dev entry. This process exits with it, which also stops the emulators. */
function startExpo(port: string, emulatorHost: string | undefined): void {
  const expoArguments = ['start', __dirname, '--dev-client', '--scheme', 'deemah', '--port', port];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // The URL of a lazy bundle cannot name a module outside the project root, which is dev/.
      EXPO_NO_METRO_LAZY: '1',
    },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

async function startBackend(): Promise<void> {
  try {
    await startEmulators();
    await seedEmulators();
    console.log(`The Firebase emulators are ready. Their log is ${EMULATOR_LOG_PATH}`);
    console.log(`Test login: ${getTestEmail(MAIN_TEST_USERNAME)}, password ${TEST_PASSWORD}`);
  } catch (error) {
    console.error('Companions are unavailable; the rest of the app runs without them.', error);
  }
}

const { values: options } = parseArgs({
  options: {
    sample: { type: 'string' },
    port: { type: 'string', default: '8081' },
    solo: { type: 'boolean', default: false },
  },
});
if (options.sample !== undefined && !SAMPLE_NAMES.includes(options.sample)) {
  console.error(`--sample must be one of ${SAMPLE_NAMES.join(', ')}, received "${options.sample}".`);
  process.exit(1);
}

const hasBackend = !options.solo && isFirebaseCliInstalled();
if (!hasBackend && !options.solo)
  console.log('The Firebase CLI is missing, so the app runs without companions.');
console.log(
  `Browser preview: http://localhost:${options.port}/${options.sample ? `?sample=${options.sample}` : ''}`,
);

copyCanvasKit();
// A phone on Wi-Fi needs the computer's LAN address in place of the default.
const emulatorHost = process.env.EXPO_PUBLIC_EMULATOR_HOST || EMULATOR_HOST;
startExpo(options.port, hasBackend ? emulatorHost : undefined);
if (hasBackend) void startBackend();

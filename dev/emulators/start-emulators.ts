import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { build } from 'esbuild';

import { EMULATOR_OPTIONS } from './emulator-config';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/emulators');
/** The CLI's output, which includes each mail and push of the fake senders. */
export const EMULATOR_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'emulators.log');
const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;

export interface Emulators {
  stop(): Promise<void>;
}

export function isFirebaseCliInstalled(): boolean {
  return spawnSync('firebase', ['--version'], { env: createEnvironment() }).status === 0;
}

/** Returns an environment in which the CLI has no login, reports no usage and makes no request of its own. */
function createEnvironment(): NodeJS.ProcessEnv {
  // The CLI fetches its message of the day at every start unless its configuration holds a recent one.
  const configDirectory = path.join(OUTPUT_DIRECTORY, 'configstore');
  mkdirSync(configDirectory, { recursive: true });
  writeFileSync(
    path.join(configDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return {
    ...process.env,
    XDG_CONFIG_HOME: OUTPUT_DIRECTORY,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // Each concurrent invocation is a Node process, and the default allows 50.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  };
}

async function buildDevFunctions(): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/dist/index.js',
    bundle: true,
    platform: 'node',
    format: 'cjs',
    external: ['firebase-admin', 'firebase-functions'],
  });
}

async function spawnCli(): Promise<ChildProcess> {
  const env = createEnvironment();
  // A file instead of a pipe lets the CLI finish its shutdown after this process has exited.
  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  const cliArguments = ['--config', 'firebase.dev.json', '--project', EMULATOR_OPTIONS.projectId];
  const cli = spawn('firebase', ['emulators:start', '--only', 'auth,firestore,functions', ...cliArguments], {
    cwd: PROJECT_ROOT,
    env,
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  await once(cli, 'spawn');
  return cli;
}

function isRunning(cli: ChildProcess): boolean {
  return cli.exitCode === null && cli.signalCode === null;
}

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
    // The CLI reports that it is ready even when the functions failed to load.
    if (!isRunning(cli) || log.includes('Failed to load function') || Date.now() > deadline) {
      throw new Error(`The Firebase emulators did not start. Their output:\n${log}`);
    }
    if (log.includes('All emulators ready')) return;
    await delay(POLL_INTERVAL_MS);
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators with no data and resolves when they are ready.
 * With the environment variable `REUSE_EMULATORS=1` it starts and stops nothing.
 */
export async function startEmulators(): Promise<Emulators> {
  await buildDevFunctions();
  if (process.env.REUSE_EMULATORS === '1') return { stop: () => Promise.resolve() };

  const cli = await spawnCli();
  const interruptCli = (): boolean => cli.kill('SIGINT');
  process.once('exit', interruptCli);

  async function stopCli(): Promise<void> {
    process.off('exit', interruptCli);
    if (!isRunning(cli)) return;
    interruptCli();
    await once(cli, 'exit');
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await stopCli();
    throw error;
  }
  return { stop: stopCli };
}

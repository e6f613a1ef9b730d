import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { copyCanvasKit } from '@dev/copy-canvaskit';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

/** Exports the browser preview to a new directory, so that concurrent runs share no files. */
function exportPreview(): string {
  const parentDirectory = path.join(DEV_DIRECTORY, 'dist');
  mkdirSync(parentDirectory, { recursive: true });
  const outputDirectory = mkdtempSync(path.join(parentDirectory, 'preview-'));
  copyCanvasKit();
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}

/**
 * Exports and serves the browser preview and sets `PREVIEW_URL`, unless that variable already names one.
 * Returns the function that stops the server. This is also Playwright's global setup.
 */
export default async function startPreviewServer(): Promise<() => void> {
  if (process.env.PREVIEW_URL) return () => {};

  console.log('Exporting the browser preview...');
  const outputDirectory = exportPreview();
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
    server.closeAllConnections();
    rmSync(outputDirectory, { recursive: true });
  };
}

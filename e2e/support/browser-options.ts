import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Without a GPU, Chromium emulates one, which is slower than its plain software renderer.
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu-compositing', '--disable-gpu-rasterization'],
  };
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const PHONE_OPTIONS = {
  viewport: PHONE_VIEWPORT,
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  timezoneId: 'Asia/Riyadh',
} satisfies BrowserContextOptions;

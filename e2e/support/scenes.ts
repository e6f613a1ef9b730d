import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openApp, type AppOptions, type Language } from './open-app';
import { waitUntilStable } from './wait-until-stable';

/** One state of one screen. Each scene is captured by `npm run screenshots` and scanned for accessibility. */
export type Scene = Pick<AppOptions, 'sample' | 'now'> & {
  /** Unique, in kebab case; it becomes part of a file name. */
  name: string;
  path: string;
  /** Brings the opened screen into the state to capture. */
  prepare?: (page: Page, language: Language) => Promise<void>;
};

const SCENES_DIRECTORY = path.resolve(__dirname, '../scenes');

/** Returns the `scenes` export of every module in e2e/scenes. */
export function loadScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENES_DIRECTORY).flatMap(
    (fileName) => loadModule(path.join(SCENES_DIRECTORY, fileName)).scenes ?? [],
  );
}

export async function openScene(page: Page, scene: Scene, language: Language, fontScale = 1): Promise<void> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { path: scene.path, sample: scene.sample, now: scene.now, language, fontScale });
  await scene.prepare?.(page, language);
  await waitUntilStable(page);
}

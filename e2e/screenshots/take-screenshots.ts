import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import { getLaunchOptions, PHONE_VIEWPORT } from '../support/browser-options';
import { LANGUAGES } from '../support/open-app';
import startPreviewServer from '../support/preview-server';
import { loadScenes, type Scene } from '../support/scenes';
import { captureScene, type CaptureOptions } from './capture-scene';
import { composeContactSheet } from './contact-sheet';

const OUTPUT_DIRECTORY = 'output/screenshots';

function parsePositiveNumber(optionName: string, text: string): number {
  const value = Number(text);
  if (!(value > 0)) throw new Error(`--${optionName} must be a positive number, received "${text}".`);
  return value;
}

function parseOptions(): CaptureOptions & { nameFilter: string } {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      widths: { type: 'string', default: String(PHONE_VIEWPORT.width) },
      height: { type: 'string' },
      'font-scale': { type: 'string', default: '1' },
    },
  });
  const viewports = values.widths.split(',').map((text) => {
    const width = parsePositiveNumber('widths', text);
    const phoneHeight = Math.round((width * PHONE_VIEWPORT.height) / PHONE_VIEWPORT.width);
    return { width, height: values.height ? parsePositiveNumber('height', values.height) : phoneHeight };
  });
  return {
    nameFilter: values.only,
    viewports,
    fontScale: parsePositiveNumber('font-scale', values['font-scale']),
  };
}

/** Writes the screenshots of `scene` and, for each viewport, a contact sheet whose path it prints. */
async function writeScreenshots(browser: Browser, scene: Scene, options: CaptureOptions): Promise<void> {
  const screenshots = [];
  for (const language of LANGUAGES)
    screenshots.push(...(await captureScene(browser, scene, language, options)));

  for (const viewport of options.viewports) {
    const fontSuffix = options.fontScale === 1 ? '' : `-font${options.fontScale}`;
    const basePath = path.join(
      OUTPUT_DIRECTORY,
      `${scene.name}-${viewport.width}x${viewport.height}${fontSuffix}`,
    );
    const variants = screenshots.filter((screenshot) => screenshot.viewport === viewport);
    for (const { language, colorScheme, image } of variants) {
      writeFileSync(`${basePath}-${language}-${colorScheme}.png`, image);
    }
    const images = variants.map(({ image }) => image);
    writeFileSync(`${basePath}-sheet.png`, await composeContactSheet(browser, images, viewport.width));
    console.log(`${basePath}-sheet.png`);
  }
}

async function takeScreenshots(): Promise<void> {
  const { nameFilter, ...options } = parseOptions();
  const scenes = loadScenes().filter(({ name }) => name.includes(nameFilter));
  if (scenes.length === 0) throw new Error(`No scene name contains "${nameFilter}".`);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  const stopPreviewServer = await startPreviewServer();
  const writeRemainingScenes = async (): Promise<void> => {
    for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
      try {
        await writeScreenshots(browser, scene, options);
      } catch (error) {
        console.error(`Scene ${scene.name} failed:`, error);
        process.exitCode = 1;
      }
    }
  };
  await Promise.all(Array.from({ length: availableParallelism() }, writeRemainingScenes));
  await browser.close();
  stopPreviewServer();
}

void takeScreenshots();

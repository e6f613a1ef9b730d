/** Renders assets/images/*.png. Run with `npx tsx scripts/render-icons.ts`; CHROMIUM_PATH selects the browser. */
import path from 'node:path';

import { chromium } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** Both paths are in a 100 × 100 box. */
const DROP_PATH = 'M50 2C57 22 83 41 83 65A33 33 0 0 1 17 65C17 41 43 22 50 2Z';
/** A crescent along the lower edge of the drop, which is also its highlight. */
const CRESCENT_PATH = 'M26.5 60A24 24 0 0 0 61 86.3A29 29 0 0 1 26.5 60Z';

const DEFINITIONS = `
  <linearGradient id="indigo" x2="0" y2="1">
    <stop stop-color="#3a5392" /><stop offset="1" stop-color="#1f2d57" />
  </linearGradient>
  <linearGradient id="gold" x2="0" y2="1">
    <stop stop-color="#f5d188" /><stop offset="1" stop-color="#c9963a" />
  </linearGradient>`;

const BACKGROUND = '<rect width="100" height="100" fill="url(#indigo)" />';
const ROUND_BACKGROUND = '<circle cx="50" cy="50" r="50" fill="url(#indigo)" />';
const GOLD_DROP = `<path d="${DROP_PATH}" fill="url(#gold)" /><path d="${CRESCENT_PATH}" fill="#fdf0d0" />`;
const WHITE_DROP = `<path d="${DROP_PATH}${CRESCENT_PATH}" fill="#fff" fill-rule="evenodd" />`;

function scaleAboutCenter(markup: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -51)">${markup}</g>`;
}

// Android masks an adaptive icon to the central 61% of its canvas.
const IMAGES = [
  { name: 'icon', size: 1024, markup: BACKGROUND + scaleAboutCenter(GOLD_DROP, 0.64) },
  { name: 'adaptive-icon', size: 1024, markup: scaleAboutCenter(GOLD_DROP, 0.43) },
  { name: 'monochrome-icon', size: 1024, markup: scaleAboutCenter(WHITE_DROP, 0.43) },
  { name: 'notification-icon', size: 96, markup: scaleAboutCenter(WHITE_DROP, 0.9) },
  { name: 'splash-icon', size: 512, markup: ROUND_BACKGROUND + scaleAboutCenter(GOLD_DROP, 0.58) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  try {
    for (const { name, size, markup } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(
        `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0"><defs>${DEFINITIONS}</defs>${markup}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();

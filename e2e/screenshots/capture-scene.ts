import type { Browser, ViewportSize } from '@playwright/test';

import { PHONE_OPTIONS } from '../support/browser-options';
import { collectViolations } from '../support/collect-violations';
import type { Language } from '../support/open-app';
import { openScene, type Scene } from '../support/scenes';
import { waitUntilStable } from '../support/wait-until-stable';

const COLOR_SCHEMES = ['light', 'dark'] as const;

export type CaptureOptions = { viewports: ViewportSize[]; fontScale: number };
export type Screenshot = { viewport: ViewportSize; language: Language; colorScheme: string; image: Buffer };

/** Loads `scene` once and captures it at each viewport in both colour schemes. Throws on a page error. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  language: Language,
  { viewports, fontScale }: CaptureOptions,
): Promise<Screenshot[]> {
  const context = await browser.newContext({ ...PHONE_OPTIONS, viewport: viewports[0] });
  try {
    const violations = await collectViolations(context);
    const page = await context.newPage();
    await openScene(page, scene, language, fontScale);

    const screenshots: Screenshot[] = [];
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilStable(page);
        screenshots.push({ viewport, language, colorScheme, image: await page.screenshot() });
      }
    }
    if (violations.length > 0) throw new Error(violations.join('\n'));
    return screenshots;
  } finally {
    await context.close();
  }
}

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { collectViolations } from './support/collect-violations';
import { loadScenes, openScene } from './support/scenes';
import { waitUntilStable } from './support/wait-until-stable';

async function findSeriousViolations(scanner: AxeBuilder) {
  const { violations } = await scanner
    // The app has no frames, so the scan needs no second page to combine their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

// A worker keeps one page for all its scenes, which halves their time. Opening a scene replaces all stored data.
let page: Page;
let pageViolations: string[];

test.beforeAll(async ({ browser }) => {
  const context = await browser.newContext();
  pageViolations = await collectViolations(context);
  page = await context.newPage();
});

test.afterEach(() => expect(pageViolations).toEqual([]));

test.afterAll(() => page.context().close());

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async () => {
    await page.emulateMedia({ colorScheme: 'light' });
    await openScene(page, scene, 'ar');
    const lightViolations = await findSeriousViolations(new AxeBuilder({ page }));

    // Only colours differ in the dark theme.
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilStable(page);
    const darkViolations = await findSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast'));

    expect({ lightViolations, darkViolations }).toEqual({ lightViolations: [], darkViolations: [] });
  });
}

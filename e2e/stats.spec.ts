import { expect, test } from './support/fixtures';
import { LANGUAGES, openApp } from './support/open-app';
import { pressButtons } from './support/press';

const EXPECTED_TITLES = {
  ar: { firstDay: '١٢ ديسمبر ٢٠٢٦', secondDay: '١٣ ديسمبر ٢٠٢٦' },
  en: { firstDay: '12 December 2026', secondDay: '13 December 2026' },
};

for (const language of LANGUAGES) {
  test(`opens the first day of the trend and steps to the next in ${language}`, async ({ page }) => {
    await openApp(page, { path: '/stats', language });
    const trend = page.getByRole('img', { name: /Chart|رسم/ }).first();
    const { width } = await trend.boundingBox();
    await trend.tap({ position: { x: language === 'ar' ? width - 38 : 38, y: 50 } });
    await expect(page.getByRole('heading', { name: EXPECTED_TITLES[language].firstDay })).toBeVisible();
    await pressButtons(page, language, 'stats.day.next');
    await expect(page.getByRole('heading', { name: EXPECTED_TITLES[language].secondDay })).toBeVisible();
  });
}

test('opens a day of the heatmap at the top of the screen', async ({ page }) => {
  await openApp(page, { path: '/stats', language: 'en' });
  const heatmap = page.getByRole('img', { name: /Your year/ });
  await heatmap.evaluate((element) => element.scrollIntoView());
  await heatmap.tap({ position: { x: 54, y: 27 } });
  await pressButtons(page, 'en', 'stats.day.next');
  await expect(page.getByRole('heading', { name: '18 January 2026' })).toBeVisible();
});

test('raises the grade when home prayers count in full', async ({ page }) => {
  await openApp(page, { path: '/stats', language: 'en' });
  await pressButtons(page, 'en', 'stats.week.detailsLink');
  await page.getByRole('switch', { name: /Count home prayers in full/ }).click();
  await pressButtons(page, 'en', 'common.back');
  await expect(page.getByText('100% so far').first()).toBeVisible();
});

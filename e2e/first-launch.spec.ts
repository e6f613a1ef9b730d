import { expect, test } from './support/fixtures';
import { LANGUAGES, openApp } from './support/open-app';
import { pressButtons } from './support/press';

const LABELS = {
  ar: { language: 'العربية', later: 'ليس الآن', home: /: بيت$/, streak: 'أيام المداومة: يوم واحد' },
  en: { language: 'English', later: 'Not now', home: /: Home$/, streak: 'Streak: 1 day' },
};

for (const language of LANGUAGES) {
  test(`a first launch in ${language} leads to a streak that survives a reload`, async ({ page }) => {
    const labels = LABELS[language];
    await openApp(page, { sample: 'first-use', now: '2027-01-10T20:00:00+03:00' });
    await page.getByRole('radio', { name: labels.language }).click();
    await pressButtons(page, language, 'common.continue', 'location.useMine', 'common.continue');
    await page.getByRole('button', { name: labels.later }).click();

    const homeButtons = page.getByRole('checkbox', { name: labels.home });
    await expect(homeButtons).toHaveCount(5);
    for (const button of await homeButtons.all()) await button.click();
    await page.reload();

    await expect(page.getByRole('button', { name: labels.streak })).toBeVisible();
  });
}

test('all five prayers fit a 390 × 844 screen above the tab bar', async ({ page }) => {
  await openApp(page);
  const lastRow = await page.getByRole('checkbox').last().boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(lastRow!.y + lastRow!.height).toBeLessThan(tabBar!.y);
});

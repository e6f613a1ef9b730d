import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('swipes to Ramadan in Arabic and selects a day', async ({ page }) => {
  await openApp(page, { language: 'ar' });
  await page.getByRole('button', { name: 'التقويم' }).click();
  await page.getByRole('radio').nth(12).hover();
  const { x, y } = await page.getByRole('radio').nth(12).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 180, y + 25, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'رمضان ١٤٤٨', exact: true })).toBeVisible();

  await page.getByRole('radio', { name: /٢٧ رمضان/ }).click();
  await expect(page.getByRole('heading', { name: 'السبت ٢٧ رمضان ١٤٤٨' })).toBeVisible();
});

import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('a reminder before Asr becomes the next alert and survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings/notifications', language: 'en' });
  await expect(page.getByText('Time for Asr')).toBeVisible();

  await page.getByRole('button', { name: /Before Asr/ }).click();
  await page.getByRole('radio', { name: '10 minutes' }).click();
  await expect(page.getByText('Asr in 10 minutes')).toBeVisible();

  await page.goto(new URL('/settings/notifications', page.url()).href);
  await expect(page.getByText('Asr in 10 minutes')).toBeVisible();
});

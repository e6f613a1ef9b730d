import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { reportPosition } from './support/report-position';

test('updates the location from the travel banner', async ({ page }) => {
  await openApp(page, { language: 'en' });
  await reportPosition(page, { lat: 21.54, lng: 39.17 });
  await page.getByRole('button', { name: 'Update', exact: true }).click();
  await expect(page.getByText('10 January 2027 · Jeddah')).toBeVisible();
});

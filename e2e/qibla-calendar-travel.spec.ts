import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { reportPosition } from './support/report-position';

test('guides the user to the Qibla', async ({ page }) => {
  await openApp(page, { language: 'en' });
  await page.getByRole('button', { name: 'Qibla' }).click();
  await expect(page.getByText('Turn right')).toBeVisible();

  await page.evaluate(() => standIns.heading.setHeading(244));
  await expect(page.getByText('You are facing the Qibla')).toBeVisible();
});

test('turns the dial the short way across north', async ({ page }) => {
  await openApp(page, { path: '/qibla', language: 'en' });
  const northLabel = page.getByText('N', { exact: true });
  const southLabel = page.getByText('S', { exact: true });
  const measureHorizontalOffset = async () =>
    (await northLabel.boundingBox()).x - (await southLabel.boundingBox()).x;
  const measureVerticalOffset = async () =>
    (await southLabel.boundingBox()).y - (await northLabel.boundingBox()).y;
  await page.evaluate(() => standIns.heading.setHeading(350));
  await expect.poll(measureVerticalOffset).toBeGreaterThan(200);

  const lowestNorthY = await northLabel.evaluate(async (label) => {
    standIns.heading.setHeading(10);
    const positions = [];
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      positions.push(label.getBoundingClientRect().y);
    }
    return Math.max(...positions);
  });

  await expect.poll(measureHorizontalOffset).toBeLessThan(-25);
  expect(lowestNorthY - (await northLabel.boundingBox()).y).toBeLessThan(10);
});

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

test('updates the location from the travel banner', async ({ page }) => {
  await openApp(page, { language: 'en' });
  await reportPosition(page, { lat: 21.54, lng: 39.17 });
  await page.getByRole('button', { name: 'Update', exact: true }).click();
  await expect(page.getByText('10 January 2027 · Jeddah')).toBeVisible();
});

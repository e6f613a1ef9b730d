import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('guides the user to the Qibla', async ({ page }) => {
  await openApp(page, { language: 'en' });
  await page.getByRole('button', { name: 'Qibla' }).click();
  await expect(page.getByText('Turn right')).toBeVisible();

  await page.evaluate(() => standIns.heading.setHeading(244));
  await expect(page.getByText('You are facing the Qibla')).toBeVisible();
});

test('rotates the dial by the shortest angle across north', async ({ page }) => {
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

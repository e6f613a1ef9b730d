import { adhkarMessages } from '../src/i18n/messages/adhkar';
import { expect, test } from './support/fixtures';
import { LANGUAGES, openApp } from './support/open-app';

for (const language of LANGUAGES) {
  test(`counts the suggested set and moves to the next dhikr in ${language}`, async ({ page }) => {
    const { start, counter } = adhkarMessages[language];
    const ring = page.getByRole('button', { name: /^(Count|عُدّ):/ });
    await openApp(page, { path: '/adhkar', language });
    await page.getByRole('button', { name: start, exact: true }).click();
    await ring.click({ clickCount: 3 });
    await page.getByRole('button', { name: counter.nextDhikr }).click();
    await expect(ring).toHaveAccessibleName(language === 'ar' ? 'عُدّ: ٠ من ١' : 'Count: 0 of 1');
  });
}

test('scrolls long text by touch without counting or hiding the ring', async ({ page, context }) => {
  await openApp(page, { path: '/adhkar/evening/counter', language: 'en' });
  const translation = page.getByText('Allah: there is no god but He');
  const initialTop = (await translation.boundingBox()).y;
  const session = await context.newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 180, y: 420 }] });
  for (let y = 400; y >= 200; y -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 180, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await translation.boundingBox()).y).toBeLessThan(initialTop);
  await expect(page.getByRole('button', { name: 'Count: 0 of 1' })).toBeInViewport({ ratio: 1 });
});

import type { Page } from '@playwright/test';

/** Makes the location stand-in answer with `coordinates` and returns the app to the foreground. */
export async function reportPosition(page: Page, coordinates: { lat: number; lng: number }): Promise<void> {
  await page.evaluate(
    (result) => {
      Object.assign(standIns.location, { isGranted: true, result });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    { coordinates },
  );
}

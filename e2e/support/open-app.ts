import { type Language, LANGUAGES } from '@contract/enums';
import type { SampleName } from '@dev/sample-data';
import type { Page } from '@playwright/test';

export { type Language, LANGUAGES };

export type AppOptions = {
  path?: string;
  sample?: SampleName;
  language?: Language;
  /** The instant at which the page's clock starts, as an ISO 8601 string with an offset. */
  now?: string;
  fontScale?: number;
};

const DEFAULT_NOW = '2027-01-10T13:38:00+03:00';
/** Covers Metro's first bundle when `PREVIEW_URL` names a development server. */
const LAUNCH_TIMEOUT_MS = 180_000;

/** Opens the preview at `path` and waits for its first screen. The clock starts at `now` and keeps running. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const { path = '/', sample = 'one-month', language = 'ar', now = DEFAULT_NOW, fontScale = 1 } = options;
  const url = new URL(path, process.env.PREVIEW_URL);
  url.searchParams.set('sample', sample);
  url.searchParams.set('language', language);
  if (fontScale !== 1) url.searchParams.set('fontScale', String(fontScale));

  await page.clock.setSystemTime(now);
  await Promise.race([
    page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
    page
      .goto(url.href, { timeout: LAUNCH_TIMEOUT_MS })
      .then(() => page.locator('#root', { hasText: /\S/ }).waitFor({ timeout: LAUNCH_TIMEOUT_MS / 3 })),
  ]);
}

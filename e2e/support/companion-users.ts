import { randomBytes } from 'node:crypto';

import { EMULATOR_HOST } from '@dev/emulators/emulator-config';
import { getTestEmail, TEST_PASSWORD } from '@dev/emulators/test-logins';
import { type BrowserContext, expect, type Page } from '@playwright/test';

import { getLocalDate } from '@/lib/time';

import { PHONE_OPTIONS } from './browser-options';
import { type AppOptions, openApp } from './open-app';
import { pressButton } from './press';

export type BrowserUser = { page: Page; username: string };

/** Returns the JSON that the app has stored under the key that ends in `storeKey`. */
export function readStoredText(page: Page, storeKey: string) {
  return page.evaluate(
    (suffix) => Object.entries(localStorage).find(([key]) => key.endsWith(suffix))?.[1] ?? '',
    storeKey,
  );
}

/** The emulator can miss a write made before a listener's first snapshot, which the app stores. */
function waitForSnapshot(page: Page, pattern: RegExp) {
  return expect.poll(() => readStoredText(page, 'companions-snapshot'), { timeout: 30_000 }).toMatch(pattern);
}

/** Opens the app on the emulators. Its date is the server's, at an hour when every prayer can be logged. */
export async function openEmulatorApp(context: BrowserContext, options: AppOptions = {}) {
  await context.addInitScript((host) => (globalThis.emulatorHost = host), EMULATOR_HOST);
  const page = await context.newPage();
  const today = getLocalDate(Date.now(), PHONE_OPTIONS.timezoneId);
  await openApp(page, { sample: 'empty', language: 'en', now: `${today}T21:30:00+03:00`, ...options });
  return page;
}

/** Signs up through the forms and ends on Companions. */
export async function signUpUser(
  context: BrowserContext,
  visibilityLabel = 'Everything',
  options: AppOptions = {},
): Promise<BrowserUser> {
  const page = await openEmulatorApp(context, { path: '/account/sign-up', ...options });
  const username = `user_${randomBytes(4).toString('hex')}`;
  await page.getByLabel('E-mail address').fill(getTestEmail(username));
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByLabel('Username').fill(username);
  await page.getByRole('radio', { name: visibilityLabel }).click();
  await pressButton(page, 'Save and start');
  await page.getByText('No companions yet').waitFor();
  for (const listName of ['companionships', 'messages', 'challenges'])
    await waitForSnapshot(page, new RegExp(`"${listName}":\\[`));
  return { page, username };
}

/** Returns the row of `companion` on the Companions screen of `viewer`. */
export function getCompanionRow(viewer: BrowserUser, companion: BrowserUser) {
  return viewer.page.getByRole('button', { name: new RegExp(`${companion.username}.*Fajr`) });
}

/** `requester` enters the code of `addressee`, who accepts. Both start and end on Companions. */
export async function connectUsers(requester: BrowserUser, addressee: BrowserUser) {
  await pressButton(addressee.page, 'Add');
  const pairCode = await addressee.page.getByText(/^\w{4}-\w{4}$/).innerText();
  await pressButton(addressee.page, 'Back');
  await pressButton(requester.page, 'Add');
  await requester.page.getByLabel('Their code or username').fill(pairCode);
  await pressButton(requester.page, 'Send request');
  await pressButton(addressee.page, `Accept: ${requester.username}`);
  await Promise.all([
    getCompanionRow(requester, addressee).waitFor(),
    getCompanionRow(addressee, requester).waitFor(),
    ...[requester, addressee].map(({ page }) => waitForSnapshot(page, /"statusesByCompanion":\{"/)),
  ]);
}

export function getStatusButton({ page }: BrowserUser, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

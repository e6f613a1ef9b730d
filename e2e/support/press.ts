import type { Page } from '@playwright/test';

import type { Language } from './open-app';
import { getMessage } from './translate';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Clicks the first button whose name contains `name`. */
export function pressFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

/** Clicks, in order, the topmost button whose name contains the message at each of `keys`. */
export async function pressButtons(page: Page, language: Language, ...keys: string[]): Promise<void> {
  for (const key of keys)
    await page
      .getByRole('button', { name: getMessage(language, key) })
      .last()
      .click();
}

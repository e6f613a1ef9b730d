import { commonMessages } from '../src/i18n/messages/common';
import { khatmaMessages } from '../src/i18n/messages/khatma';
import { expect, test } from './support/fixtures';
import { LANGUAGES, openApp } from './support/open-app';

for (const language of LANGUAGES) {
  test(`starts a khatma, reads a portion and completes it (${language})`, async ({ page }) => {
    const messages = khatmaMessages[language];
    await openApp(page, { path: '/khatma', sample: 'empty', language });

    await page.getByRole('button', { name: messages.empty.action }).click();
    await page.getByRole('textbox').fill('١٠');
    await page.getByRole('button', { name: messages.newPlan.submit }).click();

    await page.getByRole('button', { name: messages.portion.actionLabel }).click();
    await expect(page.getByText(messages.portion.done)).toBeVisible();

    await page.getByRole('button', { name: messages.entry.log }).click();
    await page.getByRole('radio', { name: messages.entry.modes.endPage }).click();
    await page.getByRole('textbox').fill('604');
    await page.getByRole('button', { name: commonMessages[language].save }).click();
    await expect(page.getByRole('heading', { name: messages.completion.title })).toBeVisible();
  });
}

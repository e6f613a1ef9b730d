import { muhasabaMessages } from '@/i18n/messages/muhasaba';

import { expect, test } from './support/fixtures';
import { LANGUAGES, openApp } from './support/open-app';

const TEXTS = {
  ar: { deedTitle: 'عيادة مريض', query: 'عياده', save: 'حفظ', answer: 'العافية' },
  en: { deedTitle: 'Visited someone who is ill', query: 'visit', save: 'Save', answer: 'My health' },
};

for (const language of LANGUAGES) {
  test(`confirms the covenant, logs a deed and saves the Friday review (${language})`, async ({ page }) => {
    const { catalog, covenant, good, review } = muhasabaMessages[language];
    const { deedTitle, query, save, answer } = TEXTS[language];
    const getButton = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
    await openApp(page, { path: '/muhasaba', sample: 'empty', language, now: '2027-01-15T14:00:00+03:00' });

    await getButton(covenant.confirm).click();
    await expect(getButton(covenant.confirm)).toBeHidden();

    await getButton(good.add).click();
    await page.getByRole('textbox', { name: catalog.search }).fill(query);
    await getButton(deedTitle).click();
    await expect(getButton(deedTitle)).toContainText(good.details);

    await getButton(review.title).click();
    await expect(page.getByRole('group', { name: review.totals.goodDeeds })).toContainText(/[1١]/);
    await page.getByRole('textbox', { name: review.questions.q1 }).fill(answer);
    await getButton(save).click();
    await expect(getButton(review.title)).toContainText(review.states.saved);
  });
}

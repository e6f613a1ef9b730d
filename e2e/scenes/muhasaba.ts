import { commonMessages } from '@/i18n/messages/common';
import { muhasabaMessages as messages } from '@/i18n/messages/muhasaba';
import { notificationsMessages } from '@/i18n/messages/notifications';

import { pressFirstButton } from '../support/press';
import type { Scene } from '../support/scenes';

const FRIDAY = '2027-01-15T14:00:00+03:00';

export const scenes: Scene[] = [
  { name: 'muhasaba-tab', path: '/muhasaba', sample: 'one-month' },
  { name: 'muhasaba-first-day', path: '/muhasaba', sample: 'empty', now: FRIDAY },
  {
    name: 'muhasaba-reminders',
    path: '/muhasaba',
    prepare: async (page, language) => {
      await page.getByRole('switch').last().click();
      await page.getByText(notificationsMessages[language].reminders.footer).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'muhasaba-covenant-error',
    path: '/muhasaba',
    prepare: async (page, language) => {
      await pressFirstButton(page, messages[language].covenant.edit);
      await page.getByRole('textbox').clear();
      await page.getByRole('button', { name: commonMessages[language].save, exact: true }).click();
    },
  },
  {
    name: 'muhasaba-entry',
    path: '/muhasaba',
    prepare: (page, language) => pressFirstButton(page, messages[language].shortcoming.details),
  },
  { name: 'muhasaba-catalog', path: '/muhasaba/add?kind=good' },
  { name: 'muhasaba-shortcomings', path: '/muhasaba/add?kind=shortcoming&date=2027-01-09', sample: 'empty' },
  {
    name: 'muhasaba-deed',
    path: '/muhasaba/add?kind=good',
    prepare: (page, language) =>
      pressFirstButton(page, messages[language].catalog.showDetails.replace('{{title}}', '')),
  },
  {
    name: 'muhasaba-no-results',
    path: '/muhasaba/add?kind=good',
    prepare: (page) => page.getByRole('textbox').fill('xyz'),
  },
  { name: 'muhasaba-closed-day', path: '/muhasaba/add?date=2026-01-01', sample: 'empty' },
  { name: 'muhasaba-review-locked', path: '/muhasaba/review' },
  { name: 'muhasaba-review-form', path: '/muhasaba/review', now: FRIDAY },
  { name: 'muhasaba-review-read-only', path: '/muhasaba/review?weekStart=2026-12-26' },
  { name: 'muhasaba-days', path: '/muhasaba/days' },
  { name: 'muhasaba-no-days', path: '/muhasaba/days', sample: 'empty' },
  {
    name: 'muhasaba-past-reviews',
    path: '/muhasaba/reviews',
    prepare: (page, language) => pressFirstButton(page, messages[language].history.previousMonth),
  },
  { name: 'muhasaba-no-reviews', path: '/muhasaba/reviews', sample: 'empty' },
];

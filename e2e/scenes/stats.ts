import type { Page } from '@playwright/test';

import type { Language } from '../support/open-app';
import { pressButtons } from '../support/press';
import type { Scene } from '../support/scenes';
import { getMessage } from '../support/translate';

async function scrollToText(page: Page, language: Language, key: string) {
  await page
    .getByText(getMessage(language, key), { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function openStatsTab(page: Page, language: Language) {
  await page.getByRole('tab', { name: getMessage(language, 'common.tabs.stats') }).click();
}

/** The app reads the clock once a minute. */
async function advanceClockTo(page: Page, now: string) {
  await page.clock.setSystemTime(now);
  await page.clock.fastForward('01:00');
}

export const scenes: Scene[] = [
  { name: 'stats-overview', path: '/stats', sample: 'one-year', now: '2027-01-14T20:00:00+03:00' },
  {
    name: 'stats-year',
    path: '/stats',
    sample: 'one-year',
    prepare: (page, language) => scrollToText(page, language, 'stats.year.title'),
  },
  {
    name: 'stats-breakdown',
    path: '/stats',
    prepare: (page, language) => scrollToText(page, language, 'stats.breakdownTitle'),
  },
  {
    name: 'stats-day',
    path: '/stats',
    prepare: (page) =>
      page
        .getByRole('img', { name: /Chart|رسم/ })
        .first()
        .click(),
  },
  { name: 'stats-first-day', path: '/stats', sample: 'empty' },
  {
    name: 'stats-first-week',
    path: '/',
    sample: 'empty',
    prepare: async (page, language) => {
      await page.getByRole('checkbox').first().click();
      await openStatsTab(page, language);
    },
  },
  {
    name: 'stats-excused',
    path: '/',
    prepare: async (page, language) => {
      await advanceClockTo(page, '2027-01-17T05:30:00+03:00');
      await pressButtons(page, language, 'excused.title', 'excused.start', 'common.save', 'common.back');
      await advanceClockTo(page, '2027-01-21T13:00:00+03:00');
      await openStatsTab(page, language);
    },
  },
  { name: 'stats-grade', path: '/stats/grade' },
  {
    name: 'stats-earlier-weeks',
    path: '/stats/grade',
    prepare: (page, language) => scrollToText(page, language, 'stats.earlierWeeks.title'),
  },
];

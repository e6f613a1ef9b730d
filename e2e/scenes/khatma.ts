import { commonMessages } from '../../src/i18n/messages/common';
import { khatmaMessages } from '../../src/i18n/messages/khatma';
import { pressFirstButton } from '../support/press';

async function openLogSheet(page, language, text) {
  await pressFirstButton(page, khatmaMessages[language].entry.log);
  await page.getByRole('textbox').fill(text);
}

async function submitEndPage(page, language, text) {
  await openLogSheet(page, language, text);
  await page.getByRole('radio', { name: khatmaMessages[language].entry.modes.endPage }).click();
  await pressFirstButton(page, commonMessages[language].save);
}

async function abandonPlan(page, language) {
  const messages = khatmaMessages[language];
  await pressFirstButton(page, messages.plan.abandon);
  await pressFirstButton(page, messages.plan.abandonConfirm);
  await pressFirstButton(page, messages.history.title);
}

export const scenes = [
  { name: 'khatma', path: '/khatma', sample: 'one-month' },
  { name: 'khatma-empty', path: '/khatma', sample: 'empty' },
  { name: 'khatma-new', path: '/khatma/new', sample: 'empty' },
  { name: 'khatma-new-blocked', path: '/khatma/new', sample: 'one-month' },
  {
    name: 'khatma-portion-done',
    path: '/khatma',
    sample: 'one-month',
    prepare: (page, language) => pressFirstButton(page, khatmaMessages[language].portion.actionLabel),
  },
  {
    name: 'khatma-log',
    path: '/khatma',
    sample: 'one-month',
    prepare: (page, language) => openLogSheet(page, language, language === 'ar' ? '١٢' : '12'),
  },
  {
    name: 'khatma-log-error',
    path: '/khatma',
    sample: 'one-month',
    prepare: (page, language) => submitEndPage(page, language, '100'),
  },
  {
    name: 'khatma-completed',
    path: '/khatma',
    sample: 'one-month',
    prepare: (page, language) => submitEndPage(page, language, '604'),
  },
  {
    name: 'khatma-overdue',
    path: '/khatma',
    sample: 'one-month',
    prepare: async (page, language) => {
      await page.getByText(khatmaMessages[language].portion.title).first().waitFor();
      await page.clock.fastForward(20 * 24 * 60 * 60 * 1000);
      await page.getByText(khatmaMessages[language].overdue.title).waitFor();
    },
  },
  {
    name: 'khatma-extend',
    path: '/khatma',
    sample: 'one-month',
    prepare: (page, language) => pressFirstButton(page, khatmaMessages[language].plan.extend),
  },
  {
    name: 'khatma-abandon',
    path: '/khatma',
    sample: 'one-month',
    prepare: (page, language) => pressFirstButton(page, khatmaMessages[language].plan.abandon),
  },
  { name: 'khatma-history', path: '/khatma', sample: 'one-year', prepare: abandonPlan },
  { name: 'khatma-history-empty', path: '/khatma/history', sample: 'empty' },
  {
    name: 'khatma-plan-abandoned',
    path: '/khatma',
    sample: 'one-month',
    prepare: async (page, language) => {
      await abandonPlan(page, language);
      await pressFirstButton(page, khatmaMessages[language].plan.states.abandoned);
    },
  },
  {
    name: 'khatma-edit-entry',
    path: '/khatma/plans/plan-2026-11-29',
    sample: 'one-year',
    prepare: (page) => pressFirstButton(page, /585|٥٨٥/),
  },
  { name: 'khatma-plan-not-found', path: '/khatma/plans/unknown', sample: 'empty' },
];

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEntry, createPlan } from '@test-support/khatma-fixtures';
import {
  advanceTime,
  launchApp,
  prepareApp,
  pressControl,
  renderApp,
  restartApp,
} from '@test-support/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

import { findActivePlan } from '@/lib/khatma';
import { calculateReadingStreak } from '@/lib/khatma/reading-streak';
import { getPageEntries, getKhatmaPlans, khatmaPlanStore, pageEntryStore } from '@/stores/khatma-store';
import { useSettingsStore } from '@/stores/settings-store';

jest.mock('@/lib/khatma/reading-streak', () => ({
  calculateReadingStreak: jest.fn(jest.requireActual('@/lib/khatma/reading-streak').calculateReadingStreak),
}));

/** Opens the tab on 10 January 2027, day 10 of the default plan. */
function renderPlan(entries, plan = createPlan(), path = '/khatma') {
  return renderApp({
    path,
    prepare: () => {
      khatmaPlanStore.merge([plan]);
      pageEntryStore.merge(entries);
    },
  });
}

async function submitPages(text, label = 'Pages read') {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Save');
}

async function logPages(text) {
  await pressControl('Log pages');
  await submitPages(text);
}

function expectPagesRead(pageCount) {
  expect(screen.getByLabelText(`${pageCount} of 604 pages read`)).toBeOnTheScreen();
}

describe('a new plan', () => {
  it('acceptance check 6: 20 pages of a new 30-day plan leave 21 a day and complete juz 1', async () => {
    await renderApp({ path: '/khatma' });
    await pressControl('Start a khatma');
    await pressControl('30 days', 'radio');
    await pressControl(/20 pages a juz/, 'radio');
    await pressControl('Start the khatma');
    await logPages('20');
    expect(screen.getByLabelText('21 pages a day')).toBeOnTheScreen();
    expect(screen.getByText('Juz 1 complete')).toBeOnTheScreen();
  });

  it('uses the Madinah boundaries by default, where 20 pages leave one in juz 1', async () => {
    await renderApp({ path: '/khatma/new' });
    await pressControl('Start the khatma');
    await logPages('20');
    expect(screen.getByText('1 page left in juz 1')).toBeOnTheScreen();
  });

  it('previews the daily pages and end date of a custom length', async () => {
    await renderApp({ path: '/khatma/new' });
    await fireEvent.changeText(screen.getByLabelText('Number of days'), '٣٦٥');
    expect(screen.getByLabelText('2 pages a day')).toBeOnTheScreen();
    expect(screen.getByLabelText('9 January 2028 end date')).toBeOnTheScreen();
  });

  it('writes two pages a day as an Arabic dual, without a digit', async () => {
    await renderApp({ path: '/khatma/new', language: 'ar' });
    await fireEvent.changeText(screen.getByLabelText('عدد الأيام'), '٣٦٥');
    expect(screen.getByLabelText('صفحتان كل يوم')).toBeOnTheScreen();
  });

  it('asks before a typed length is discarded', async () => {
    await renderApp({ path: '/khatma' });
    await pressControl('Start a khatma');
    await fireEvent.changeText(screen.getByLabelText('Number of days'), '90');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Start a khatma' })).toBeOnTheScreen();
  });

  it('is refused while another is active', async () => {
    await renderPlan([], createPlan(), '/khatma/new');
    expect(screen.getByText('A khatma is in progress')).toBeOnTheScreen();
  });
});

describe('logging', () => {
  it('logs the unread part of the portion in one tap', async () => {
    await renderPlan([createEntry('2027-01-09', 184), createEntry('2027-01-10', 5)]);
    await pressControl(/I read it/);
    expectPagesRead(204);
    expect(screen.getByText('Today’s portion is done')).toBeOnTheScreen();
  });

  it('keeps an entry across a restart', async () => {
    await renderPlan([]);
    await logPages('20');
    await restartApp('/khatma');
    expectPagesRead(20);
  });

  it('logs by end page', async () => {
    await renderPlan([createEntry('2027-01-09', 100)]);
    await pressControl('Log pages');
    await pressControl('By last page', 'radio');
    await submitPages('۱۲۰', 'Last page you read');
    expectPagesRead(120);
  });

  it.each([
    ['0', 'Enter a number above zero.'],
    ['2.5', 'Use a whole number, without a fraction.'],
    ['−3', 'Enter a number above zero.'],
    ['605', 'The mushaf has only 604 pages.'],
    ['505', 'That is more than the 504 pages left in this khatma.'],
    ['abc', 'Use digits only, such as 20.'],
  ])('refuses %s with "%s"', async (text, expected) => {
    const entries = [createEntry('2027-01-09', 100)];
    await renderPlan(entries);
    await logPages(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(getPageEntries('plan')).toEqual(entries);
  });

  it('refuses an end page behind the current one', async () => {
    const entries = [createEntry('2027-01-09', 100)];
    await renderPlan(entries);
    await pressControl('Log pages');
    await pressControl('By last page', 'radio');
    await submitPages('90', 'Last page you read');
    expect(screen.getByRole('alert')).toHaveTextContent(/already reached page 100/);
    expect(getPageEntries('plan')).toEqual(entries);
  });

  it('restores a deleted entry with Undo', async () => {
    await renderPlan([createEntry('2027-01-09', 100)]);
    await pressControl(/Yesterday/);
    await pressControl('Delete');
    expectPagesRead(0);
    await pressControl('Undo');
    expectPagesRead(100);
  });
});

describe('the end of a plan', () => {
  it('shows the completion at page 604', async () => {
    await renderPlan([createEntry('2027-01-09', 600)]);
    await logPages('4');
    expect(screen.getByText('You completed the Quran')).toBeOnTheScreen();
  });

  it('reopens a plan when the entry that completed it is corrected', async () => {
    const plan = createPlan({ state: 'completed', closedDate: '2027-01-10' });
    await renderPlan([createEntry('2027-01-09', 600), createEntry('2027-01-10', 4)], plan);
    await pressControl(/Pages 601–604/);
    await submitPages('3');
    expectPagesRead(603);
  });

  it('lets an entry be corrected when merged entries sum above 604', async () => {
    const plan = createPlan({ state: 'completed', closedDate: '2027-01-09' });
    await renderPlan([createEntry('2027-01-08', 500), createEntry('2027-01-09', 500)], plan);
    await pressControl(/Yesterday/);
    await submitPages('50');
    expectPagesRead(550);
  });

  it('extends an overdue plan from today', async () => {
    await renderPlan([createEntry('2027-01-02', 534)], createPlan({ days: 7 }));
    expect(screen.getByLabelText('3 days overdue')).toBeOnTheScreen();
    await pressControl('Extend the khatma');
    await pressControl('Extend');
    expect(screen.getByText('End date: 16 January 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 pages a day')).toBeOnTheScreen();
  });

  it('is on track after an overdue plan is extended', async () => {
    await renderPlan([createEntry('2027-01-02', 20)], createPlan({ days: 7 }));
    await pressControl('Extend the khatma');
    await pressControl('Extend');
    expect(screen.getByLabelText(/^On track/)).toBeOnTheScreen();
  });

  it('moves an abandoned plan to the past plans', async () => {
    await renderPlan([createEntry('2027-01-09', 100)]);
    await pressControl('Stop the khatma');
    await pressControl('Yes, stop it');
    await pressControl('Past khatmas');
    expect(screen.getByRole('button', { name: /Stopped khatma/ })).toBeOnTheScreen();
  });

  it('resumes an abandoned plan', async () => {
    await renderPlan([], createPlan({ state: 'abandoned', closedDate: '2027-01-09' }));
    await pressControl('Past khatmas');
    await pressControl(/Stopped khatma/);
    await pressControl('Resume this khatma');
    expect(screen.getByRole('button', { name: 'Log pages' })).toBeOnTheScreen();
  });

  it('explains a link to an unknown plan', async () => {
    await renderApp({ path: '/khatma/plans/unknown' });
    expect(screen.getByText('This khatma was not found')).toBeOnTheScreen();
  });
});

describe('the reading streak', () => {
  it('shows a skeleton until the older plans are loaded, then spans them', async () => {
    await prepareApp({ sample: 'one-year' });
    await launchApp('/khatma');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceTime();
    expect(screen.getByLabelText('342 days reading streak')).toBeOnTheScreen();
  });

  it('recalculates only the dates of the active plan after a new entry', async () => {
    await renderApp({ path: '/khatma', sample: 'one-year' });
    calculateReadingStreak.mockClear();
    await pressControl(/I read it/);
    const firstDates = calculateReadingStreak.mock.calls.map(([{ firstDate }]) => firstDate);
    expect(firstDates).toEqual([findActivePlan(getKhatmaPlans()).startDate]);
  });

  it('includes a plan that was read while the active one was abandoned', async () => {
    const otherPlan = createPlan({
      id: 'other',
      startDate: '2027-01-08',
      state: 'abandoned',
      closedDate: '2027-01-08',
    });
    await renderApp({
      path: '/khatma',
      prepare: () => {
        khatmaPlanStore.merge([createPlan(), otherPlan]);
        pageEntryStore.merge([
          createEntry('2027-01-07', 5),
          createEntry('2027-01-08', 5, 'other'),
          createEntry('2027-01-09', 5),
        ]);
      },
    });
    expect(screen.getByLabelText('3 days reading streak')).toBeOnTheScreen();
  });

  it('shows no number when an older plan cannot be read', async () => {
    await prepareApp({ sample: 'one-year' });
    await launchApp('/khatma');
    const readKeys = AsyncStorage.multiGet.getMockImplementation();
    AsyncStorage.multiGet.mockRejectedValue(new Error('I/O error'));
    await advanceTime();
    AsyncStorage.multiGet.mockImplementation(readKeys);
    expect(screen.getByLabelText('Not available reading streak')).toBeOnTheScreen();
  });
});

it('turns the catch-up reminder off', async () => {
  await renderPlan([]);
  await pressControl(/Catch-up reminder/, 'switch');
  expect(useSettingsStore.getState().reminders.khatmaCatchUp).toBe(false);
});

it("gives the catch-up reminder's time in the phone's clock format", async () => {
  await renderApp({
    path: '/khatma',
    prepare: ({ system }) => {
      system.is24HourClock = true;
      khatmaPlanStore.merge([createPlan()]);
    },
  });
  expect(screen.getByText(/^At 20:00, if you are behind/)).toBeOnTheScreen();
});

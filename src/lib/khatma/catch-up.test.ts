import { createEntry, createExcusedPeriod, createPlan } from '@test-support/khatma-fixtures';

import { listCatchUpDates } from './catch-up';

function listReminderDates(overrides) {
  return listCatchUpDates({
    plan: createPlan(),
    entries: [],
    excusedPeriods: [],
    today: '2027-01-05',
    dayCount: 3,
    ...overrides,
  });
}

it('starts on the first date on which the plan will be behind', () => {
  expect(listReminderDates({ entries: [createEntry('2027-01-04', 80)] })).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});

it('omits today once a page is logged, even when the plan is still behind', () => {
  expect(listReminderDates({ entries: [createEntry('2027-01-05', 1)] })).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});

it('omits dates with an excused prayer', () => {
  const excusedPeriods = [createExcusedPeriod('2027-01-05', '2027-01-06')];
  expect(listReminderDates({ excusedPeriods })).toEqual(['2027-01-07']);
});

it('includes overdue dates when less than a day of reading is left', () => {
  const entries = [createEntry('2027-01-04', 603)];
  expect(listReminderDates({ entries, today: '2027-01-29' })).toEqual(['2027-01-31']);
});

it('omits the date on which the plan was extended', () => {
  const plan = createPlan({ baselineDate: '2027-01-05' });
  expect(listReminderDates({ plan })).toEqual(['2027-01-06', '2027-01-07']);
});

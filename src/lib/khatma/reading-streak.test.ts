import { createExcusedPeriod } from '@test-support/khatma-fixtures';

import { calculateReadingStreak } from './reading-streak';

/** `readDays` are days of January 2027, and today is the 10th. */
function calculateStreak(readDays, overrides = {}) {
  return calculateReadingStreak({
    readDates: new Set(readDays.map((day) => `2027-01-${String(day).padStart(2, '0')}`)),
    firstDate: '2027-01-01',
    lastDate: '2027-01-10',
    earlierDayCount: 0,
    today: '2027-01-10',
    lastUnloadedDate: null,
    excusedPeriods: [],
    skippedDates: [],
    ...overrides,
  });
}

it('counts consecutive days through today', () => {
  expect(calculateStreak([6, 8, 9, 10])).toBe(3);
});

it('is not broken by today', () => {
  expect(calculateStreak([8, 9])).toBe(2);
});

it('is 0 when yesterday and today have no entry', () => {
  expect(calculateStreak([7, 8])).toBe(0);
});

it('neither counts nor breaks on excused dates', () => {
  const excusedPeriods = [createExcusedPeriod('2027-01-06', '2027-01-08')];
  expect(calculateStreak([5, 9], { excusedPeriods })).toBe(2);
});

it('neither counts nor breaks on a skipped date', () => {
  expect(calculateStreak([7, 9], { skippedDates: ['2027-01-08'] })).toBe(2);
});

it('is null when the run reaches a plan that is not loaded', () => {
  expect(calculateStreak([8, 9], { lastUnloadedDate: '2027-01-07' })).toBeNull();
});

it('needs no older plan when the run breaks before reaching it', () => {
  expect(calculateStreak([8, 9], { lastUnloadedDate: '2027-01-06' })).toBe(2);
});

it.each([
  [[8, 9, 10], 40, 43],
  [[9, 10], 40, 2],
  [[8, 9, 10], null, null],
  [[9, 10], null, 2],
])('from the 8th, with days %j and earlierDayCount=%s, is %s', (readDays, earlierDayCount, expected) => {
  expect(calculateStreak(readDays, { firstDate: '2027-01-08', earlierDayCount })).toBe(expected);
});

it('is broken by a lastDate before today that has no entry', () => {
  expect(calculateStreak([5, 6], { lastDate: '2027-01-07' })).toBe(0);
});

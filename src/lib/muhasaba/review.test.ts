import { RIYADH } from '@test-support/locations';

import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS } from '@/lib/prayer-times';

import { getEditableWeekStart, getReviewStatus, parseWeekStart } from './review';

const schedule = createPrayerSchedule(RIYADH, DEFAULT_PRAYER_SETTINGS);
const fridayFajr = schedule.getTimes('2027-01-15').fajr;

it.each([
  ['on Thursday', Date.parse('2027-01-14T12:00+03:00'), '2027-01-02'],
  ['at the start of Friday', Date.parse('2027-01-15T00:00+03:00'), '2027-01-02'],
  ['1 ms before Friday Fajr', fridayFajr - 1, '2027-01-02'],
  ['at Friday Fajr', fridayFajr, '2027-01-09'],
  ['at the start of Saturday', Date.parse('2027-01-16T00:00+03:00'), '2027-01-09'],
  ['1 ms before the next Friday Fajr', schedule.getTimes('2027-01-22').fajr - 1, '2027-01-09'],
])('selects the editable week %s', (_, now, expectedWeekStart) => {
  expect(getEditableWeekStart(schedule, now)).toBe(expectedWeekStart);
});

it.each([
  ['2027-01-09', 'locked'],
  ['2027-01-02', 'editable'],
  ['2026-12-26', 'readOnly'],
])('while the week of 2027-01-02 is editable, that of %s is %s', (weekStart, expectedStatus) => {
  expect(getReviewStatus(weekStart, '2027-01-02')).toBe(expectedStatus);
});

describe('parseWeekStart', () => {
  it('accepts the Saturday of the current week', () => {
    expect(parseWeekStart('2027-01-09', '2027-01-09')).toBe('2027-01-09');
  });

  it.each([['2027-01-08'], ['2027-01-16'], ['2026-02-30'], ['text'], [['2027-01-09']]])(
    'rejects %j',
    (value) => {
      expect(parseWeekStart(value, '2027-01-10')).toBeNull();
    },
  );
});

import { RIYADH, TROMSO } from '@test-support/locations';

import { getSkyInstant, getSkyPeriod, getSkyPoint } from '.';
import { calculatePrayerTimes, DEFAULT_PRAYER_SETTINGS } from '../prayer-times';
import { listDates } from '../time';

const times = calculatePrayerTimes('2027-01-10', RIYADH, DEFAULT_PRAYER_SETTINGS);

it.each([
  ['fajr', 'dawn'],
  ['sunrise', 'morning'],
  ['dhuhr', 'midday'],
  ['asr', 'afternoon'],
  ['maghrib', 'dusk'],
  ['isha', 'night'],
])('changes the sky at %s to %s', (timeName, expectedPeriod) => {
  expect(getSkyPeriod(times, times[timeName])).toBe(expectedPeriod);
});

it.each(['sunrise', 'maghrib'])('puts the sun on the horizon at %s', (timeName) => {
  expect(getSkyPoint(times, times[timeName]).height).toBeCloseTo(0);
});

it('keeps the path within its bounds through a year in Tromsø', () => {
  const heights = listDates('2027-01-01', '2027-12-31').flatMap((date) => {
    const dayTimes = calculatePrayerTimes(date, TROMSO, DEFAULT_PRAYER_SETTINGS);
    return [0, 0.05, 0.5, 0.95, 1].map((x) => getSkyPoint(dayTimes, getSkyInstant(dayTimes, x)).height);
  });
  expect(heights.filter((height) => !(Math.abs(height) <= 1))).toEqual([]);
});

import { RIYADH } from '@test-support/locations';

import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS } from '@/lib/prayer-times';
import { MINUTE_MS } from '@/lib/time';

import { getCurrentSet, hasSetExpired, listAdhkar, parseCategory, suggestCategory } from './sets';

const schedule = createPrayerSchedule(RIYADH, DEFAULT_PRAYER_SETTINGS);
const parseLocalTime = (localTime) => Date.parse(`${localTime}:00+03:00`);

describe('getCurrentSet', () => {
  it.each([
    ['sleep', '2027-01-31T23:55', '2027-01-31'],
    ['sleep', '2027-02-01T00:05', '2027-01-31'],
    ['evening', '2027-02-01T04:00', '2027-01-31'],
    ['evening', '2027-02-01T06:00', '2027-02-01'],
    ['morning', '2027-01-31T23:55', '2027-01-31'],
    ['morning', '2027-02-01T04:00', '2027-02-01'],
    ['morning', '2027-02-01T06:00', '2027-02-01'],
  ])('assigns %s adhkar at %s to %s', (category, localTime, date) => {
    expect(getCurrentSet(category, schedule, parseLocalTime(localTime))).toEqual({ date, category });
  });

  it.each([
    ['2027-01-10T13:00', 'dhuhr'],
    ['2027-01-10T16:00', 'asr'],
    ['2027-01-11T00:30', 'isha'],
  ])('assigns after-prayer adhkar at %s to %s of 2027-01-10', (localTime, prayer) => {
    expect(getCurrentSet('afterPrayer', schedule, parseLocalTime(localTime))).toEqual({
      date: '2027-01-10',
      category: 'afterPrayer',
      prayer,
    });
  });
});

it.each([
  ['03:00', 'sleep'],
  ['06:00', 'morning'],
  ['13:00', 'afterPrayer'],
  ['16:00', 'evening'],
  ['18:00', 'evening'],
  ['21:00', 'sleep'],
])('suggests at %s the category %s', (time, category) => {
  expect(suggestCategory(schedule, parseLocalTime(`2027-01-10T${time}`))).toBe(category);
});

it.each([
  ['fajr', ['after-prayer-tahlil-after-fajr', 'after-prayer-beneficial-knowledge']],
  ['dhuhr', []],
  ['maghrib', ['after-prayer-tahlil-after-maghrib']],
])('lists after %s only the limited adhkar %j', (prayer, expectedIds) => {
  const adhkar = listAdhkar({ date: '2027-01-10', category: 'afterPrayer', prayer });
  expect(adhkar.filter(({ onlyAfter }) => onlyAfter).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ['asr', 59, false],
  ['asr', 60, true],
  ['dhuhr', 120, false],
])('reports a Dhuhr set during %s after %i idle minutes as expired=%s', (prayer, idleMinutes, isExpired) => {
  const openSet = { date: '2027-01-10', category: 'afterPrayer', prayer: 'dhuhr' };
  expect(hasSetExpired(openSet, { ...openSet, prayer }, idleMinutes * MINUTE_MS)).toBe(isExpired);
});

it.each([['constructor'], [''], [undefined], [['morning']]])('parses no category from %j', (value) => {
  expect(parseCategory(value)).toBeUndefined();
});

import { CHICAGO } from '@test-support/locations';
import { BEFORE_ASR, createLocalizer, createTimeline, RIYADH_SCHEDULE } from '@test-support/widget-fixtures';
import fc from 'fast-check';

import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS } from '@/lib/prayer-times';
import { DAY_MS } from '@/lib/time';

import { createWidgetTimeline } from '.';

function findEntry(timeline, isoInstant) {
  const instant = Date.parse(isoInstant);
  return timeline.entries.find(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt);
}

it('starts with the interval from the current prayer to the next', () => {
  const { dhuhr, asr } = RIYADH_SCHEDULE.getTimes('2027-01-10');

  expect(createTimeline().entries[0]).toMatchObject({
    startsAt: dhuhr,
    endsAt: asr,
    title: 'Asr in',
    nextCellIndex: 2,
  });
});

it('shows today at 05:00 when it was created at 21:00 the day before', () => {
  const timeline = createTimeline('en', Date.parse('2027-01-10T21:00:00+03:00'));

  expect(findEntry(timeline, '2027-01-11T05:00:00+03:00')).toMatchObject({
    prayerName: 'Fajr',
    endsAt: RIYADH_SCHEDULE.getTimes('2027-01-11').fajr,
    dateLabel: '3\u00a0Sha‘ban 1448',
  });
});

it('names Dhuhr Jumu‘ah on a Friday', () => {
  const entry = findEntry(createTimeline(), '2027-01-15T09:00:00+03:00');

  expect(entry.title).toBe('Jumu‘ah in');
  expect(entry.cells.map(({ name }) => name)).toEqual(['Fajr', 'Jumu‘ah', 'Asr', 'Maghrib', 'Isha']);
});

it('is right to left with Arabic-Indic digits in Arabic', () => {
  const timeline = createTimeline('ar');

  expect(timeline).toMatchObject({ direction: 'rtl', timerLocale: 'ar_EG', city: 'الرياض' });
  expect(timeline.entries[0].summary).toMatch(/^العصر عند ١٥:[٠-٩]{2}$/);
});

it('follows a daylight saving change', () => {
  const schedule = createPrayerSchedule(CHICAGO, DEFAULT_PRAYER_SETTINGS);
  const timeline = createWidgetTimeline(
    schedule,
    Date.parse('2022-11-04T12:00:00Z'),
    createLocalizer('en', CHICAGO.tz),
  );

  expect(findEntry(timeline, '2022-11-05T15:00:00Z').summary).toMatch(/^Dhuhr at 12:3\d$/);
  expect(findEntry(timeline, '2022-11-06T15:00:00Z').summary).toMatch(/^Dhuhr at 11:3\d$/);
});

it('has no entries without a schedule', () => {
  expect(createWidgetTimeline(null, BEFORE_ASR, createLocalizer())).toMatchObject({
    entries: [],
    placeholder: 'Open Deemah to see prayer times',
  });
});

it('covers seven days without a gap at any latitude and instant', () => {
  const localizer = createLocalizer('en', 'Europe/Oslo');
  const latitudes = fc.integer({ min: -89, max: 89 });
  const instants = fc.integer({ min: BEFORE_ASR, max: BEFORE_ASR + 365 * DAY_MS });

  fc.assert(
    fc.property(latitudes, instants, (lat, now) => {
      const schedule = createPrayerSchedule(
        { lat, lng: 18.9553, tz: 'Europe/Oslo' },
        DEFAULT_PRAYER_SETTINGS,
      );
      const { entries } = createWidgetTimeline(schedule, now, localizer);

      expect(entries[0].startsAt).toBeLessThanOrEqual(now);
      expect(entries.at(-1).endsAt).toBeGreaterThanOrEqual(now + 7 * DAY_MS);
      expect(entries.every(({ startsAt, endsAt }) => startsAt < endsAt)).toBe(true);
      expect(entries.slice(1).map(({ startsAt }) => startsAt)).toEqual(
        entries.slice(0, -1).map(({ endsAt }) => endsAt),
      );
    }),
    { seed: 1448, numRuns: 200 },
  );
});

import {
  BEFORE_ASR,
  createCountdowns,
  createLocalizer,
  RIYADH,
  RIYADH_SCHEDULE,
} from '@test-support/widget-fixtures';

import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS } from '@/lib/prayer-times';
import { HOUR_MS } from '@/lib/time';

import { listLiveCountdowns } from '.';

it('starts 60 minutes before a prayer and ends when it begins', () => {
  const { asr } = RIYADH_SCHEDULE.getTimes('2027-01-10');

  expect(createCountdowns()[0]).toMatchObject({
    startsAt: asr - HOUR_MS,
    endsAt: asr,
    begunTitle: 'Asr has begun',
  });
});

it('omits a prayer from the instant that it begins', () => {
  const { asr } = RIYADH_SCHEDULE.getTimes('2027-01-10');

  expect(createCountdowns('en', asr)[0].prayerName).toBe('Maghrib');
});

it('starts at the previous prayer when that is less than 60 minutes earlier', () => {
  const offsets = { ...DEFAULT_PRAYER_SETTINGS.offsets, maghrib: 30, isha: -30 };
  const schedule = createPrayerSchedule(RIYADH, { ...DEFAULT_PRAYER_SETTINGS, offsets });

  const countdowns = listLiveCountdowns(schedule, BEFORE_ASR, [], createLocalizer());

  expect(countdowns[2]).toMatchObject({
    prayerName: 'Isha',
    startsAt: schedule.getTimes('2027-01-10').maghrib,
  });
});

it('omits the prayers of an excused period', () => {
  const period = {
    id: 'a',
    start: { date: '2027-01-10', prayer: 'maghrib' },
    end: { date: '2027-01-11', prayer: 'fajr' },
    updatedAt: 0,
  };

  const countdowns = listLiveCountdowns(RIYADH_SCHEDULE, BEFORE_ASR, [period], createLocalizer());

  expect(countdowns.slice(0, 2).map(({ prayerName }) => prayerName)).toEqual(['Asr', 'Dhuhr']);
});

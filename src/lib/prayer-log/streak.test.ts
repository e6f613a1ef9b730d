import { MAKKAH } from '@test-support/locations';

import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS, PRAYERS } from '@/lib/prayer-times';
import { addDays, countDaysBetween } from '@/lib/time';

import { calculateLongestStreak, calculateStreak } from './streak';

const TODAY = '2027-01-15';
const YESTERDAY = '2027-01-14';
const schedule = createPrayerSchedule(MAKKAH, DEFAULT_PRAYER_SETTINGS);
const ISHA_TODAY = schedule.getTimes(TODAY).isha;
const BEFORE_ISHA_TODAY = ISHA_TODAY - 1;

const COMPLETE = ['mosque', 'home', 'home', 'mosque', 'home'];
const MISSED = ['mosque', 'missed', 'home', 'mosque', 'home'];
const PARTIAL = ['mosque', 'home'];
const UNLOGGED = [];

/** `days` holds the statuses of consecutive dates; the last is `TODAY`. */
function createInput(days, overrides = {}) {
  const firstDate = addDays(TODAY, 1 - days.length);
  return {
    getStatus: (date, prayer) => days[countDaysBetween(firstDate, date)]?.[PRAYERS.indexOf(prayer)],
    schedule,
    now: ISHA_TODAY,
    firstDate,
    isDateLoaded: () => true,
    skippedDates: [],
    excusedPeriods: [],
    ...overrides,
  };
}

const getDayCount = (days, overrides) => calculateStreak(createInput(days, overrides)).dayCount;

function excuseYesterday(firstPrayer, lastPrayer) {
  const start = { date: YESTERDAY, prayer: firstPrayer };
  const end = { date: YESTERDAY, prayer: lastPrayer };
  return { excusedPeriods: [{ id: 'period', start, end, updatedAt: 0 }] };
}

describe('complete days', () => {
  it('is 0 with no logs', () => {
    expect(calculateStreak(createInput([UNLOGGED]))).toEqual({ dayCount: 0, startsTomorrow: false });
  });

  it('does not count today while it is incomplete', () => {
    expect(getDayCount([COMPLETE, PARTIAL])).toBe(1);
  });

  it('counts today once it is complete', () => {
    expect(getDayCount([COMPLETE, COMPLETE])).toBe(2);
  });

  it('calculates prayer times only for the newest days', () => {
    const getTimes = jest.fn(schedule.getTimes);
    expect(getDayCount(Array(3650).fill(COMPLETE), { schedule: { ...schedule, getTimes } })).toBe(3650);
    expect(getTimes.mock.calls).toEqual([[TODAY]]);
  });
});

describe('incomplete days', () => {
  it("keeps yesterday pending until today's Isha", () => {
    expect(getDayCount([COMPLETE, PARTIAL, UNLOGGED], { now: BEFORE_ISHA_TODAY })).toBe(1);
  });

  it("breaks at yesterday when today's Isha begins", () => {
    expect(getDayCount([COMPLETE, PARTIAL, UNLOGGED])).toBe(0);
  });

  it('breaks at the day before yesterday', () => {
    expect(getDayCount([COMPLETE, UNLOGGED, COMPLETE, UNLOGGED], { now: BEFORE_ISHA_TODAY })).toBe(1);
  });

  it('is repaired by backfilling', () => {
    expect(getDayCount([COMPLETE, PARTIAL, COMPLETE, COMPLETE])).toBe(2);
    expect(getDayCount([COMPLETE, COMPLETE, COMPLETE, COMPLETE])).toBe(4);
  });

  it("keeps the day before yesterday pending while yesterday's Isha is still to come", () => {
    const lateIshaSchedule = {
      ...schedule,
      getTimes: (date) => ({ isha: Date.parse(`${addDays(date, 1)}T00:50+03:00`) }),
    };
    const overrides = { schedule: lateIshaSchedule, now: Date.parse(`${TODAY}T00:30+03:00`) };
    expect(getDayCount([COMPLETE, PARTIAL, PARTIAL, UNLOGGED], overrides)).toBe(1);
  });
});

describe('missed prayers', () => {
  it('is 0 when today holds one', () => {
    expect(calculateStreak(createInput([COMPLETE, MISSED]))).toEqual({ dayCount: 0, startsTomorrow: false });
  });

  it('breaks at once, without waiting for Isha', () => {
    expect(getDayCount([COMPLETE, ['missed']], { now: BEFORE_ISHA_TODAY })).toBe(0);
  });

  it('is 0 when yesterday holds one', () => {
    expect(calculateStreak(createInput([COMPLETE, MISSED, PARTIAL]))).toEqual({
      dayCount: 0,
      startsTomorrow: false,
    });
  });

  it('starts tomorrow when yesterday holds one and today is complete', () => {
    expect(calculateStreak(createInput([MISSED, COMPLETE]))).toEqual({ dayCount: 0, startsTomorrow: true });
  });

  it('is 1 from the following midnight', () => {
    expect(getDayCount([MISSED, COMPLETE], { now: Date.parse('2027-01-16T00:00+03:00') })).toBe(1);
  });

  it('counts the complete days since an older one', () => {
    expect(getDayCount([COMPLETE, MISSED, COMPLETE, COMPLETE])).toBe(2);
  });
});

describe('skipped dates', () => {
  it('continues across a skipped date', () => {
    expect(getDayCount([COMPLETE, UNLOGGED, COMPLETE], { skippedDates: [YESTERDAY] })).toBe(2);
  });

  it('counts a skipped date that was completed all the same', () => {
    expect(getDayCount([COMPLETE, COMPLETE, COMPLETE], { skippedDates: [YESTERDAY] })).toBe(3);
  });

  it('keeps the date before it pending until Isha of the date after it', () => {
    const overrides = { skippedDates: [YESTERDAY], now: BEFORE_ISHA_TODAY };
    expect(getDayCount([COMPLETE, PARTIAL, UNLOGGED, UNLOGGED], overrides)).toBe(1);
  });
});

describe('excused periods', () => {
  it.each([
    ['unlogged', UNLOGGED],
    ['complete', COMPLETE],
  ])('treats a fully excused day that is %s as neutral', (_description, statuses) => {
    expect(getDayCount([COMPLETE, statuses, COMPLETE], excuseYesterday('fajr', 'isha'))).toBe(2);
  });

  it('counts a partly excused day whose other prayers were prayed', () => {
    expect(getDayCount([COMPLETE, PARTIAL, COMPLETE], excuseYesterday('asr', 'isha'))).toBe(3);
  });

  it('breaks at a partly excused day with another prayer unlogged', () => {
    expect(getDayCount([COMPLETE, PARTIAL, COMPLETE], excuseYesterday('maghrib', 'isha'))).toBe(1);
  });

  it('ignores a missed log on an excused prayer', () => {
    expect(getDayCount([COMPLETE, MISSED, COMPLETE], excuseYesterday('dhuhr', 'dhuhr'))).toBe(3);
  });
});

describe('dates that are not loaded', () => {
  const overrides = { isDateLoaded: (date) => date >= YESTERDAY };

  it('is null when the run reaches one', () => {
    expect(calculateStreak(createInput([COMPLETE, COMPLETE, COMPLETE], overrides))).toBeNull();
  });

  it('has a value when the run ends before one', () => {
    expect(getDayCount([COMPLETE, UNLOGGED, COMPLETE], overrides)).toBe(1);
  });

  it('has a value when they all precede firstDate', () => {
    expect(getDayCount([COMPLETE, COMPLETE], overrides)).toBe(2);
  });
});

describe('calculateLongestStreak', () => {
  it('returns the longest of the runs', async () => {
    const days = [COMPLETE, UNLOGGED, COMPLETE, COMPLETE, COMPLETE, MISSED, COMPLETE, COMPLETE];
    expect(await calculateLongestStreak(createInput(days))).toBe(3);
  });

  it('continues across an excused day', async () => {
    expect(
      await calculateLongestStreak(
        createInput([COMPLETE, UNLOGGED, COMPLETE], excuseYesterday('fajr', 'isha')),
      ),
    ).toBe(2);
  });

  it('is null when any date is not loaded', async () => {
    const input = createInput([COMPLETE, UNLOGGED, COMPLETE], { isDateLoaded: (date) => date >= YESTERDAY });
    expect(await calculateLongestStreak(input)).toBeNull();
  });
});

import { MAKKAH } from '@test-support/locations';

import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS } from '@/lib/prayer-times';

import { canLogPrayer, getPrayerLogKey, prayerLogSchema } from './prayer-log';

const schedule = createPrayerSchedule(MAKKAH, DEFAULT_PRAYER_SETTINGS);
const { asr } = schedule.getTimes('2027-01-15');

describe('canLogPrayer', () => {
  it('refuses a prayer before its time', () => {
    expect(canLogPrayer(schedule, { date: '2027-01-15', prayer: 'asr' }, asr - 1)).toBe(false);
  });

  it('allows a prayer from the instant it begins', () => {
    expect(canLogPrayer(schedule, { date: '2027-01-15', prayer: 'asr' }, asr)).toBe(true);
  });

  it('allows a prayer seven days ago', () => {
    expect(canLogPrayer(schedule, { date: '2027-01-08', prayer: 'fajr' }, asr)).toBe(true);
  });

  it('refuses a prayer eight days ago', () => {
    expect(canLogPrayer(schedule, { date: '2027-01-07', prayer: 'isha' }, asr)).toBe(false);
  });

  it("allows last night's Isha after midnight", () => {
    expect(
      canLogPrayer(schedule, { date: '2027-01-15', prayer: 'isha' }, Date.parse('2027-01-16T01:00+03:00')),
    ).toBe(true);
  });
});

describe('getPrayerLogKey', () => {
  it('joins the date and the prayer', () => {
    expect(getPrayerLogKey({ date: '2027-01-15', prayer: 'asr' })).toBe('2027-01-15_asr');
  });
});

describe('prayerLogSchema', () => {
  const log = { date: '2027-01-15', prayer: 'asr', status: 'missed', loggedAt: asr, updatedAt: asr };

  it('keeps the optional fields', () => {
    const tombstone = { ...log, madeUpAt: asr, isDeleted: true };
    expect(prayerLogSchema.parse(tombstone)).toEqual(tombstone);
  });

  it.each([{ status: 'late' }, { prayer: 'sunrise' }, { date: '2027-02-30' }])('rejects %j', (overrides) => {
    expect(prayerLogSchema.safeParse({ ...log, ...overrides }).success).toBe(false);
  });
});

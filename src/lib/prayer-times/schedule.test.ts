import { LONDON } from '@test-support/locations';

import { createPrayerSchedule, findCurrentPrayer, findNextPrayer, listUpcomingPrayers } from './schedule';
import { DEFAULT_PRAYER_SETTINGS as MWL } from './settings';

const london = createPrayerSchedule(LONDON, MWL);
const reykjavik = createPrayerSchedule({ lat: 64.1466, lng: -21.9426, tz: 'Atlantic/Reykjavik' }, MWL);

describe('createPrayerSchedule', () => {
  it('returns the same object for the same date', () => {
    expect(london.getTimes('2027-01-15')).toBe(london.getTimes('2027-01-15'));
  });
});

describe('findNextPrayer', () => {
  it("returns tomorrow's Fajr after Isha", () => {
    expect(findNextPrayer(london, Date.parse('2027-01-15T22:00Z'))).toMatchObject({
      date: '2027-01-16',
      prayer: 'fajr',
    });
  });

  it("returns yesterday's Maghrib when it falls after midnight", () => {
    expect(findNextPrayer(reykjavik, Date.parse('2027-06-22T00:01Z'))).toEqual({
      date: '2027-06-21',
      prayer: 'maghrib',
      instant: Date.parse('2027-06-22T00:04Z'),
    });
  });

  it('advances at the instant a prayer begins', () => {
    expect(findNextPrayer(london, london.getTimes('2027-01-15').fajr).prayer).toBe('dhuhr');
  });
});

describe('findCurrentPrayer', () => {
  it('returns a prayer from the instant it begins', () => {
    const { asr } = london.getTimes('2027-01-15');
    expect(findCurrentPrayer(london, asr)).toEqual({ date: '2027-01-15', prayer: 'asr', instant: asr });
  });

  it("returns yesterday's Isha before Fajr", () => {
    expect(findCurrentPrayer(london, Date.parse('2027-01-16T03:00Z'))).toMatchObject({
      date: '2027-01-15',
      prayer: 'isha',
    });
  });
});

describe('listUpcomingPrayers', () => {
  it('lists five prayers for each day, starting at the next one', () => {
    const occurrences = listUpcomingPrayers(london, Date.parse('2027-01-15T13:00Z'), 7);
    expect(occurrences).toHaveLength(35);
    expect(occurrences[0]).toMatchObject({ date: '2027-01-15', prayer: 'asr' });
    expect(occurrences[34]).toMatchObject({ date: '2027-01-22', prayer: 'dhuhr' });
  });
});

import { APIA, CHICAGO, LONDON, MAKKAH, TROMSO } from '@test-support/locations';

import { getLocalDate, getWallClock, listDates, MINUTE_MS } from '../time';
import { calculatePrayerTimes, listClampedPrayers } from './calculation';
import { TIME_NAMES } from './prayer';
import { DEFAULT_PRAYER_SETTINGS as MWL } from './settings';

const KARACHI = { ...MWL, methodId: 3 };
const ISNA = { ...MWL, methodId: 7 };
const UMM_AL_QURA = { ...MWL, methodId: 4 };

const addOffsets = (settings, offsets) => ({ ...settings, offsets: { ...settings.offsets, ...offsets } });

describe('methods', () => {
  it.each([
    ['2027-02-07', 90],
    ['2027-02-08', 120],
    ['2027-02-20', 120],
    ['2027-03-09', 90],
  ])('sets Umm al-Qura Isha on %s to %i minutes after Maghrib', (date, expectedMinutes) => {
    const { maghrib, isha } = calculatePrayerTimes(date, MAKKAH, UMM_AL_QURA);
    expect((isha - maghrib) / MINUTE_MS).toBe(expectedMinutes);
  });

  it('keeps the Qatar Isha interval in Ramadan', () => {
    const { maghrib, isha } = calculatePrayerTimes('2027-02-20', MAKKAH, { ...MWL, methodId: 9 });
    expect((isha - maghrib) / MINUTE_MS).toBe(90);
  });

  it('delays only Asr for the Hanafi school', () => {
    const standard = calculatePrayerTimes('2027-01-15', MAKKAH, MWL);
    const hanafi = calculatePrayerTimes('2027-01-15', MAKKAH, { ...MWL, asrSchool: 'hanafi' });
    expect(hanafi.asr).toBeGreaterThan(standard.asr);
    expect({ ...hanafi, asr: standard.asr }).toEqual(standard);
  });
});

describe('time zones', () => {
  it('keeps Dhuhr on the requested date in a zone across the date line', () => {
    const { dhuhr } = calculatePrayerTimes('2027-03-01', APIA, MWL);
    expect(getLocalDate(dhuhr, APIA.tz)).toBe('2027-03-01');
  });

  it.each([180, -180])('keeps Dhuhr on the requested date at longitude %i', (lng) => {
    const { dhuhr } = calculatePrayerTimes('2027-03-01', { lat: -16.8, lng, tz: 'Pacific/Fiji' }, MWL);
    expect(getLocalDate(dhuhr, 'Pacific/Fiji')).toBe('2027-03-01');
  });

  it.each([
    ['2022-11-05', { hour: 6, minute: 9 }],
    ['2022-11-06', { hour: 5, minute: 10 }],
  ])('follows the end of daylight saving time in Chicago on %s', (date, expected) => {
    expect(getWallClock(calculatePrayerTimes(date, CHICAGO, ISNA).fajr, CHICAGO.tz)).toEqual(expected);
  });
});

describe('high latitudes', () => {
  it('limits Fajr and Isha by the twilight angle by default', () => {
    expect(calculatePrayerTimes('2027-06-21', LONDON, MWL)).toMatchObject({
      fajr: Date.parse('2027-06-21T02:31+01:00'),
      isha: Date.parse('2027-06-21T23:27+01:00'),
      isEstimated: false,
    });
  });

  it('gives an earlier Isha with the seventh-of-night rule', () => {
    const { isha } = calculatePrayerTimes('2027-06-21', LONDON, {
      ...MWL,
      highLatitudeRule: 'seventhOfNight',
    });
    expect(isha).toBe(Date.parse('2027-06-21T22:25+01:00'));
  });

  it('gives 365 ordered days in Tromsø', () => {
    const instants = listDates('2027-01-01', '2027-12-31').flatMap((date) => {
      const times = calculatePrayerTimes(date, TROMSO, MWL);
      return TIME_NAMES.map((name) => times[name]);
    });
    expect(instants).toHaveLength(365 * 6);
    expect(instants.slice(1).every((instant, index) => instant > instants[index])).toBe(true);
  });

  it.each([
    ['2027-03-21', false],
    ['2027-06-21', true],
    ['2027-12-21', true],
  ])('sets isEstimated in Tromsø on %s to %s', (date, expected) => {
    expect(calculatePrayerTimes(date, TROMSO, MWL).isEstimated).toBe(expected);
  });

  it('throws when the latitude is NaN', () => {
    expect(() => calculatePrayerTimes('2027-06-21', { ...TROMSO, lat: NaN }, MWL)).toThrow('lat=NaN');
  });
});

describe('offsets', () => {
  it.each([
    ['fajr', 3],
    ['fajr', -30],
    ['maghrib', 30],
    ['isha', 30],
  ])('moves only %s by %i minutes', (prayer, minutes) => {
    const base = calculatePrayerTimes('2027-01-15', MAKKAH, UMM_AL_QURA);
    const times = calculatePrayerTimes('2027-01-15', MAKKAH, addOffsets(UMM_AL_QURA, { [prayer]: minutes }));
    expect(times).toEqual({ ...base, [prayer]: base[prayer] + minutes * MINUTE_MS });
  });

  it('clamps Asr to a minute after Dhuhr', () => {
    const base = calculatePrayerTimes('2027-12-21', TROMSO, MWL);
    const times = calculatePrayerTimes('2027-12-21', TROMSO, addOffsets(MWL, { asr: -30 }));
    expect(times).toEqual({ ...base, asr: base.dhuhr + MINUTE_MS });
  });

  it('clamps Dhuhr to a minute before Asr', () => {
    const base = calculatePrayerTimes('2027-12-21', TROMSO, MWL);
    const times = calculatePrayerTimes('2027-12-21', TROMSO, addOffsets(MWL, { dhuhr: 30 }));
    expect(times).toEqual({ ...base, dhuhr: base.asr - MINUTE_MS });
  });

  it('keeps Isha a minute before the next Fajr when their offsets conflict', () => {
    const settings = addOffsets({ ...KARACHI, highLatitudeRule: 'middleOfNight' }, { isha: 30, fajr: -30 });
    const location = { ...LONDON, lat: 48.4 };
    const { isha } = calculatePrayerTimes('2027-06-21', location, settings);
    const { fajr } = calculatePrayerTimes('2027-06-22', location, settings);
    expect(fajr - isha).toBe(MINUTE_MS);
  });

  it('lists the prayers whose offset was clamped', () => {
    expect(listClampedPrayers('2027-12-21', TROMSO, addOffsets(MWL, { asr: -30, isha: 5 }))).toEqual(['asr']);
  });

  it('clamps nothing when adjacent prayers move together', () => {
    const settings = addOffsets(MWL, { dhuhr: 30, asr: 30, maghrib: 30 });
    expect(listClampedPrayers('2027-12-21', TROMSO, settings)).toEqual([]);
  });
});

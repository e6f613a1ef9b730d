import { CalculationMethod, type CalculationParameters, HighLatitudeRule, Madhab, Rounding } from 'adhan';

import { toHijriDate } from '../hijri';
import type { LocalDate } from '../time';
import { type MethodId, type PrayerSettings, UMM_AL_QURA_METHOD_ID } from './settings';

type Method = {
  preset: keyof typeof CalculationMethod;
  /** Replaces parameters of the preset. The adjustments, in minutes, are fitted to the authority's timetables. */
  overrides?: Partial<
    Pick<CalculationParameters, 'fajrAngle' | 'ishaAngle' | 'rounding' | 'methodAdjustments'>
  >;
};

const METHODS: Record<MethodId, Method> = {
  1: { preset: 'MuslimWorldLeague' },
  2: { preset: 'Egyptian' },
  3: { preset: 'Karachi' },
  4: {
    preset: 'UmmAlQura',
    overrides: {
      rounding: Rounding.Up,
      methodAdjustments: { fajr: 0, sunrise: -1, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
    },
  },
  5: {
    preset: 'Dubai',
    overrides: { methodAdjustments: { fajr: 0, sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3, isha: 0 } },
  },
  6: { preset: 'MoonsightingCommittee' },
  7: { preset: 'NorthAmerica' },
  8: { preset: 'Kuwait' },
  9: { preset: 'Qatar' },
  10: { preset: 'Singapore' },
  11: { preset: 'Tehran' },
  12: { preset: 'Turkey' },
  // Indonesia (Kemenag)
  13: {
    preset: 'Other',
    overrides: {
      fajrAngle: 20,
      ishaAngle: 18,
      rounding: Rounding.Up,
      methodAdjustments: { fajr: 2, sunrise: -4, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
    },
  },
  // Malaysia (JAKIM)
  14: {
    preset: 'Other',
    overrides: {
      fajrAngle: 18,
      ishaAngle: 18,
      rounding: Rounding.Up,
      methodAdjustments: { fajr: 1, sunrise: -1, dhuhr: 2, asr: 1, maghrib: 1, isha: 1 },
    },
  },
  // Morocco (Ministry of Habous)
  15: {
    preset: 'Other',
    overrides: {
      fajrAngle: 19,
      ishaAngle: 17,
      methodAdjustments: { fajr: 0, sunrise: -4, dhuhr: 5, asr: 0, maghrib: 5, isha: 0 },
    },
  },
};

const ADHAN_HIGH_LATITUDE_RULES = {
  twilightAngle: HighLatitudeRule.TwilightAngle,
  middleOfNight: HighLatitudeRule.MiddleOfTheNight,
  seventhOfNight: HighLatitudeRule.SeventhOfTheNight,
} as const;

const RAMADAN_MONTH = 9;
const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

/** Returns adhan's parameters for `date`, without `settings.offsets`. */
export function createCalculationParameters(
  date: LocalDate,
  settings: PrayerSettings,
): CalculationParameters {
  const { preset, overrides } = METHODS[settings.methodId];
  const parameters: CalculationParameters = Object.assign(CalculationMethod[preset](), overrides);
  parameters.madhab = settings.asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = ADHAN_HIGH_LATITUDE_RULES[settings.highLatitudeRule];
  if (settings.methodId === UMM_AL_QURA_METHOD_ID && toHijriDate(date)?.month === RAMADAN_MONTH) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  return parameters;
}

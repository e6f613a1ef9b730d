import { LANGUAGES } from '@contract/enums';
import { z } from 'zod';

import { DEFAULT_PRAYER_SETTINGS, prayerSchema, prayerSettingsSchema } from '@/lib/prayer-times';
import { instantSchema } from '@/lib/records/record-fields';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const DIGIT_SYSTEMS = ['arabicIndic', 'western'] as const;
/** Minutes between a reminder and its prayer. 0 turns the reminder off. */
export const REMINDER_LEAD_MINUTES = [0, 5, 10, 15, 20, 30, 45] as const;
export const DHIKR_TEXT_SIZES = [26, 30, 34, 40] as const;
export const MAX_HIJRI_ADJUSTMENT_DAYS = 2;

const MAGHREB_COUNTRY_CODES = ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'];

export const settingsSchema = z.object({
  ...prayerSettingsSchema.shape,
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  /** Applies to Arabic only. */
  digits: z.enum(DIGIT_SYSTEMS),
  hijriAdjust: z.int().min(-MAX_HIJRI_ADJUSTMENT_DAYS).max(MAX_HIJRI_ADJUSTMENT_DAYS),
  adhanOn: z.record(prayerSchema, z.boolean()),
  reminderLeadMinutes: z.record(prayerSchema, z.literal(REMINDER_LEAD_MINUTES)),
  reminders: z.object({
    morningAdhkar: z.boolean(),
    eveningAdhkar: z.boolean(),
    khatmaCatchUp: z.boolean(),
    eveningLog: z.boolean(),
    fridayReview: z.boolean(),
  }),
  liveCountdown: z.boolean(),
  dhikrTextSize: z.literal(DHIKR_TEXT_SIZES),
  countsHomeInFull: z.boolean(),
  /** 0 until the user changes a setting after onboarding. */
  updatedAt: instantSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings['language'];
export type DigitSystem = Settings['digits'];

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PRAYER_SETTINGS,
  language: 'ar',
  theme: 'system',
  digits: 'arabicIndic',
  hijriAdjust: 0,
  adhanOn: { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true },
  reminderLeadMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  reminders: {
    morningAdhkar: false,
    eveningAdhkar: false,
    khatmaCatchUp: true,
    eveningLog: false,
    fridayReview: false,
  },
  liveCountdown: false,
  dhikrTextSize: 30,
  countsHomeInFull: false,
  updatedAt: 0,
};

/** Returns the digits that Arabic text customarily uses in `countryCode`. */
export function suggestDigitSystem(countryCode: string | null): DigitSystem {
  return countryCode !== null && MAGHREB_COUNTRY_CODES.includes(countryCode) ? 'western' : 'arabicIndic';
}

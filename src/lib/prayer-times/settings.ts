import { z } from 'zod';

import { prayerSchema } from './prayer';

export const METHOD_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15] as const;
export type MethodId = (typeof METHOD_IDS)[number];
const MUSLIM_WORLD_LEAGUE_METHOD_ID = 1;
export const UMM_AL_QURA_METHOD_ID = 4;

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = ['twilightAngle', 'middleOfNight', 'seventhOfNight'] as const;
export const MAX_OFFSET_MINUTES = 30;

export const prayerSettingsSchema = z.object({
  methodId: z.literal(METHOD_IDS),
  asrSchool: z.enum(ASR_SCHOOLS),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
  offsets: z.record(prayerSchema, z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES)),
});
export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  methodId: MUSLIM_WORLD_LEAGUE_METHOD_ID,
  asrSchool: 'standard',
  highLatitudeRule: 'twilightAngle',
  offsets: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
};

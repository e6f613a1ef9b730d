export { calculatePrayerTimes, listClampedPrayers } from './calculation';
export {
  comparePrayerRefs,
  type GeoLocation,
  type Prayer,
  type PrayerOccurrence,
  type PrayerRef,
  prayerRefSchema,
  PRAYERS,
  prayerSchema,
  type PrayerTimes,
  shiftPrayerRef,
  TIME_NAMES,
} from './prayer';
export {
  createPrayerSchedule,
  findCurrentPrayer,
  findNextPrayer,
  listUpcomingPrayers,
  type PrayerSchedule,
} from './schedule';
export {
  ASR_SCHOOLS,
  DEFAULT_PRAYER_SETTINGS,
  HIGH_LATITUDE_RULES,
  MAX_OFFSET_MINUTES,
  METHOD_IDS,
  type MethodId,
  type PrayerSettings,
  prayerSettingsSchema,
  UMM_AL_QURA_METHOD_ID,
} from './settings';
export { suggestPrayerSettings } from './suggestion';

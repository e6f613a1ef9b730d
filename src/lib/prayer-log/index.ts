export type { StreakInput } from './day-outcome';
export {
  BACKFILL_DAY_COUNT,
  canLogPrayer,
  getPrayerLogKey,
  type GetPrayerStatus,
  PRAYER_STATUSES,
  type PrayerLog,
  prayerLogSchema,
  type PrayerStatus,
} from './prayer-log';
export { calculateLongestStreak, calculateStreak, countRunBefore, type Streak } from './streak';
export { listPrayersToMakeUp } from './make-up';

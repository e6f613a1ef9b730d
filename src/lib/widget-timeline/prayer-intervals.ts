import {
  findCurrentPrayer,
  listUpcomingPrayers,
  type PrayerOccurrence,
  type PrayerSchedule,
} from '@/lib/prayer-times';

/** Eight days of prayers cover at least seven days from any instant. */
const TIMELINE_DAY_COUNT = 8;

type PrayerInterval = PrayerOccurrence & { previousInstant: number };

/** Lists the prayers after `now`, each with the instant of the prayer before it. */
export function listPrayerIntervals(schedule: PrayerSchedule, now: number): PrayerInterval[] {
  const currentPrayer = findCurrentPrayer(schedule, now);
  return listUpcomingPrayers(schedule, now, TIMELINE_DAY_COUNT).map((occurrence, index, occurrences) => ({
    ...occurrence,
    previousInstant: (occurrences[index - 1] ?? currentPrayer).instant,
  }));
}

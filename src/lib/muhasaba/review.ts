import type { PrayerSchedule } from '@/lib/prayer-times';
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekEnd,
  getWeekStart,
  type LocalDate,
  localDateSchema,
} from '@/lib/time';

type ReviewStatus = 'locked' | 'editable' | 'readOnly';

export function getReviewUnlockInstant(schedule: PrayerSchedule, weekStart: LocalDate): number {
  return schedule.getTimes(getWeekEnd(weekStart)).fajr;
}

/** Returns the start of the one week whose review can be edited at `now`: the latest whose Friday Fajr has begun. */
export function getEditableWeekStart(schedule: PrayerSchedule, now: number): LocalDate {
  const weekStart = getWeekStart(getLocalDate(now, schedule.tz));
  return now >= getReviewUnlockInstant(schedule, weekStart) ? weekStart : addDays(weekStart, -DAYS_PER_WEEK);
}

export function getReviewStatus(weekStart: LocalDate, editableWeekStart: LocalDate): ReviewStatus {
  if (weekStart === editableWeekStart) return 'editable';
  return weekStart > editableWeekStart ? 'locked' : 'readOnly';
}

/** Returns `value` if it is a Saturday on or before `today`, and null otherwise. */
export function parseWeekStart(value: unknown, today: LocalDate): LocalDate | null {
  const { data: date } = localDateSchema.safeParse(value);
  return date !== undefined && date <= today && getWeekStart(date) === date ? date : null;
}

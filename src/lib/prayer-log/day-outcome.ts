import { type ExcusedPeriod, groupPeriodsByDate, isPrayerExcused } from '@/lib/excused';
import { PRAYERS, type PrayerSchedule } from '@/lib/prayer-times';
import { addDays, type LocalDate } from '@/lib/time';

import type { GetPrayerStatus } from './prayer-log';

export type StreakInput = {
  getStatus: GetPrayerStatus;
  schedule: PrayerSchedule;
  now: number;
  /** The earliest date that can hold a log. */
  firstDate: LocalDate;
  isDateLoaded: (date: LocalDate) => boolean;
  /** Dates skipped at the date line. */
  skippedDates: readonly LocalDate[];
  /** Must not contain deleted periods. */
  excusedPeriods: readonly ExcusedPeriod[];
};

/**
 * What a date contributes to a streak. Excused prayers are ignored throughout.
 * - `complete`: every prayer was prayed.
 * - `missed`: a prayer is logged as missed.
 * - `incomplete`: a prayer is unlogged and the next day's Isha has begun.
 * - `neutral`: the date is fully excused, or has an unlogged prayer and is pending or skipped.
 */
type DayOutcome = 'complete' | 'missed' | 'incomplete' | 'neutral' | 'notLoaded';

/** A date is pending until the next day's Isha begins, so the oldest one is the latest whose own Isha has begun. */
export function findOldestPendingDate(
  { schedule, now, skippedDates }: StreakInput,
  today: LocalDate,
): LocalDate {
  let date = today;
  while (skippedDates.includes(date) || schedule.getTimes(date).isha > now) date = addDays(date, -1);
  return date;
}

/** Returns a function that gives the outcome of a date from `input.firstDate` to `lastDate`. */
export function createDayClassifier(
  input: StreakInput,
  lastDate: LocalDate,
  oldestPendingDate: LocalDate,
): (date: LocalDate) => DayOutcome {
  const { getStatus, isDateLoaded, skippedDates } = input;
  const periodsByDate = groupPeriodsByDate(input.excusedPeriods, input.firstDate, lastDate);

  return (date) => {
    if (!isDateLoaded(date)) return 'notLoaded';
    const periods = periodsByDate.get(date);
    const duePrayers = periods
      ? PRAYERS.filter((prayer) => !isPrayerExcused(periods, { date, prayer }))
      : PRAYERS;
    if (duePrayers.length === 0) return 'neutral';

    let isComplete = true;
    for (const prayer of duePrayers) {
      const status = getStatus(date, prayer);
      if (status === 'missed') return 'missed';
      if (status === undefined) isComplete = false;
    }
    if (isComplete) return 'complete';
    return date >= oldestPendingDate || skippedDates.includes(date) ? 'neutral' : 'incomplete';
  };
}

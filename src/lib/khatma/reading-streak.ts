import { groupPeriodsByDate, type ExcusedPeriod } from '@/lib/excused';
import { addDays, type LocalDate } from '@/lib/time';

type ReadingStreakInput = {
  /** The dates that have an entry in a loaded plan. */
  readDates: ReadonlySet<LocalDate>;
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** The streak that ends on the day before `firstDate`; null if it is unknown. */
  earlierDayCount: number | null;
  today: LocalDate;
  /** The latest date on which a plan that is not loaded can have an entry; null if all are loaded. */
  lastUnloadedDate: LocalDate | null;
  excusedPeriods: readonly ExcusedPeriod[];
  skippedDates: readonly LocalDate[];
};

/**
 * Returns the number of consecutive days with an entry that end at `lastDate`, or null if it depends on a
 * plan that is not loaded. Today, a skipped date and a date with an excused prayer do not break the streak.
 */
export function calculateReadingStreak(input: ReadingStreakInput): number | null {
  const { readDates, firstDate, lastDate, earlierDayCount, today, lastUnloadedDate, skippedDates } = input;
  const periodsByDate = groupPeriodsByDate(input.excusedPeriods, firstDate, lastDate);

  let dayCount = 0;
  for (let date = lastDate; date >= firstDate; date = addDays(date, -1)) {
    if (readDates.has(date)) dayCount += 1;
    else if (lastUnloadedDate !== null && date <= lastUnloadedDate) return null;
    else if (date !== today && !periodsByDate.has(date) && !skippedDates.includes(date)) return dayCount;
  }
  return earlierDayCount === null ? null : earlierDayCount + dayCount;
}

import { groupPeriodsByDate, type ExcusedPeriod } from '@/lib/excused';
import { addDays, listDates, type LocalDate } from '@/lib/time';

import { calculatePace } from './pace';
import type { KhatmaPlan, PageEntry } from './records';

type CatchUpInput = {
  plan: KhatmaPlan;
  entries: readonly PageEntry[];
  excusedPeriods: readonly ExcusedPeriod[];
  today: LocalDate;
  dayCount: number;
};

/** Returns those of the `dayCount` dates from `today` on which a reminder is due if no entry is added. */
export function listCatchUpDates(input: CatchUpInput): LocalDate[] {
  const { plan, entries, excusedPeriods, today, dayCount } = input;
  const lastDate = addDays(today, dayCount - 1);
  const periodsByDate = groupPeriodsByDate(excusedPeriods, today, lastDate);
  return listDates(today, lastDate).filter((date) => {
    if (periodsByDate.has(date) || entries.some((entry) => entry.date === date)) return false;
    const { daysBehind, overdueDayCount } = calculatePace(plan, entries, date);
    return daysBehind > 0 || overdueDayCount > 0;
  });
}

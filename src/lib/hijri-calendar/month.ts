import { fromHijriDate, type HijriDate } from '@/lib/hijri';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/lib/time';

import { findOccasion, type Occasion } from './occasions';

export type HijriMonth = Pick<HijriDate, 'year' | 'month'>;
export type CalendarDay = { date: LocalDate; hijriDate: HijriDate; occasion: Occasion | null };
export type DayRange = { firstDay: CalendarDay; lastDay: CalendarDay };
type OccasionRange = DayRange & { occasion: Occasion };

export type CalendarMonth = HijriMonth &
  DayRange & {
    days: CalendarDay[];
    /** Rows of seven cells from Saturday to Friday. A cell outside the month is null. */
    weeks: (CalendarDay | null)[][];
    occasions: OccasionRange[];
  };

const MONTHS_PER_YEAR = 12;
const MAX_MONTH_DAY_COUNT = 30;

export function addHijriMonths({ year, month }: HijriMonth, monthCount: number): HijriMonth {
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthCount;
  return { year: Math.floor(monthIndex / MONTHS_PER_YEAR), month: (monthIndex % MONTHS_PER_YEAR) + 1 };
}

function listDays({ year, month }: HijriMonth, adjustmentDays: number): CalendarDay[] {
  const hijriDates = Array.from({ length: MAX_MONTH_DAY_COUNT }, (_, index) => ({
    year,
    month,
    day: index + 1,
  }));
  return hijriDates.flatMap((hijriDate) => {
    const date = fromHijriDate(hijriDate, adjustmentDays);
    return date === null ? [] : { date, hijriDate, occasion: findOccasion(hijriDate) };
  });
}

function splitIntoWeeks(days: CalendarDay[], firstDate: LocalDate): CalendarMonth['weeks'] {
  const leadingCellCount = countDaysBetween(getWeekStart(firstDate), firstDate);
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}

function listOccasionRanges(days: CalendarDay[]): OccasionRange[] {
  const ranges: OccasionRange[] = [];
  for (const day of days) {
    if (day.occasion === null) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.occasion === day.occasion) lastRange.lastDay = day;
    else ranges.push({ occasion: day.occasion, firstDay: day, lastDay: day });
  }
  return ranges;
}

/** Returns the days of `hijriMonth` under `adjustmentDays`, or null outside the Umm al-Qura table. */
export function createCalendarMonth(hijriMonth: HijriMonth, adjustmentDays: number): CalendarMonth | null {
  const days = listDays(hijriMonth, adjustmentDays);
  const firstDay = days.at(0);
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) return null;
  return {
    year: hijriMonth.year,
    month: hijriMonth.month,
    firstDay,
    lastDay,
    days,
    weeks: splitIntoWeeks(days, firstDay.date),
    occasions: listOccasionRanges(days),
  };
}

import { PRAYERS } from '@/lib/prayer-times';
import { addDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart, listDates, type LocalDate } from '@/lib/time';

import { type StatsInput, summarizeDays } from './day-summary';
import { calculatePercent, countOutcomes, type OutcomeCounts } from './outcome-counts';

export const WEEK_PRAYER_COUNT = DAYS_PER_WEEK * PRAYERS.length;

/** Scores are integers, in tenths of a point, so that no floating-point error moves a week across a boundary. */
export const SCORE_PER_POINT = 10;
export const WEIGHTED_HOME_SCORE = 9;

export const GRADES = ['A', 'B', 'C', 'D', 'E'] as const;
export type Grade = (typeof GRADES)[number];
export const MIN_PERCENT_BY_GRADE: Record<Grade, number> = { A: 95, B: 85, C: 70, D: 50, E: 0 };

export type WeekSummary = {
  startDate: LocalDate;
  endDate: LocalDate;
  isCurrent: boolean;
  counts: OutcomeCounts;
  /** The score of one prayer at home. */
  homeScore: number;
  score: number;
  /** Null when no prayer of the week is due. */
  result: { grade: Grade; percent: number } | null;
};

function calculateResult(score: number, dueCount: number): WeekSummary['result'] {
  if (dueCount === 0) return null;
  const percent = calculatePercent(score, dueCount * SCORE_PER_POINT);
  return { percent, grade: GRADES.find((grade) => percent >= MIN_PERCENT_BY_GRADE[grade]) ?? 'E' };
}

/** Grades the week, Saturday to Friday, that contains `date`. */
export function summarizeWeek(input: StatsInput, date: LocalDate, countsHomeInFull: boolean): WeekSummary {
  const startDate = getWeekStart(date);
  const endDate = getWeekEnd(startDate);
  const isCurrent = endDate >= input.today;
  const counts = countOutcomes(summarizeDays(input, startDate, isCurrent ? input.today : endDate));
  const homeScore = countsHomeInFull ? SCORE_PER_POINT : WEIGHTED_HOME_SCORE;
  const score = counts.mosque * SCORE_PER_POINT + counts.home * homeScore;
  return {
    startDate,
    endDate,
    isCurrent,
    counts,
    homeScore,
    score,
    result: calculateResult(score, counts.due),
  };
}

/**
 * Lists the first date of each finished week, newest first, back to first use or to an earlier backfilled log.
 * `earliestLogDate` is the earliest date that can hold a log.
 */
export function listEarlierWeeks(input: StatsInput, earliestLogDate: LocalDate): LocalDate[] {
  const hasLog = (date: LocalDate): boolean => PRAYERS.some((prayer) => input.getStatus(date, prayer));
  const firstDate = listDates(earliestLogDate, input.firstUseDate).find(hasLog) ?? input.firstUseDate;
  const firstStartDate = getWeekStart(firstDate);
  const startDates: LocalDate[] = [];
  let startDate = getWeekStart(input.today);
  while (startDate > firstStartDate) {
    startDate = addDays(startDate, -DAYS_PER_WEEK);
    startDates.push(startDate);
  }
  return startDates;
}

import { addDays, getLocalDate, getMonth, type LocalDate } from '@/lib/time';

import { createDayClassifier, findOldestPendingDate, type StreakInput } from './day-outcome';

export type Streak = {
  dayCount: number;
  /** True when today is complete but yesterday holds a missed prayer: `dayCount` is 0 now and 1 tomorrow. */
  startsTomorrow: boolean;
};

/** Exceeds the days that can be logged or still be pending. */
const RECENT_DAY_COUNT = 10;

/** `endDate` and `endOutcome` are those of the day that ended the run, and undefined if none did. */
type Run = { dayCount: number; endDate?: LocalDate; endOutcome?: 'missed' | 'incomplete' | 'notLoaded' };

/** Counts the complete days from `lastDate` back to `input.firstDate`, or to the first day that ends the run. */
function scanRun(input: StreakInput, lastDate: LocalDate, oldestPendingDate: LocalDate): Run {
  const classifyDay = createDayClassifier(input, lastDate, oldestPendingDate);
  let dayCount = 0;
  for (let date = lastDate; date >= input.firstDate; date = addDays(date, -1)) {
    const outcome = classifyDay(date);
    if (outcome === 'complete') dayCount += 1;
    else if (outcome !== 'neutral') return { dayCount, endDate: date, endOutcome: outcome };
  }
  return { dayCount };
}

/**
 * Returns the length of the run that ends on the day before `date`, or null when it reaches an unloaded date.
 * No day before `date` may be pending.
 */
export function countRunBefore(input: StreakInput, date: LocalDate): number | null {
  const { dayCount, endOutcome } = scanRun(input, addDays(date, -1), date);
  return endOutcome === 'notLoaded' ? null : dayCount;
}

/**
 * Returns the current run of complete days, or null when the run reaches a date that is not loaded.
 * `countEarlierRun` covers the months that can no longer be logged, so a caller can pass a cached version.
 */
export function calculateStreak(
  input: StreakInput,
  countEarlierRun: typeof countRunBefore = countRunBefore,
): Streak | null {
  const today = getLocalDate(input.now, input.schedule.tz);
  const monthStart = `${getMonth(addDays(today, -RECENT_DAY_COUNT))}-01`;
  const firstDate = monthStart > input.firstDate ? monthStart : input.firstDate;
  const { dayCount, endDate, endOutcome } = scanRun(
    { ...input, firstDate },
    today,
    findOldestPendingDate(input, today),
  );
  if (endOutcome === 'notLoaded') return null;
  if (endOutcome === 'missed' && endDate === addDays(today, -1))
    return { dayCount: 0, startsTomorrow: dayCount > 0 };

  const earlierDayCount = endOutcome ? 0 : countEarlierRun(input, monthStart);
  return earlierDayCount === null ? null : { dayCount: dayCount + earlierDayCount, startsTomorrow: false };
}

/**
 * Resolves to the length in days of the longest run, or to null when any date since `firstDate` is not loaded.
 * `onMonthStart` is awaited before each month, so that the caller can yield to the event loop.
 */
export async function calculateLongestStreak(
  input: StreakInput,
  onMonthStart?: () => Promise<void>,
): Promise<number | null> {
  const today = getLocalDate(input.now, input.schedule.tz);
  const classifyDay = createDayClassifier(input, today, findOldestPendingDate(input, today));

  let dayCount = 0;
  let longestDayCount = 0;
  for (let date = input.firstDate; date <= today; date = addDays(date, 1)) {
    if (date.endsWith('-01')) await onMonthStart?.();
    const outcome = classifyDay(date);
    if (outcome === 'notLoaded') return null;
    if (outcome === 'missed' || outcome === 'incomplete') dayCount = 0;
    if (outcome === 'complete') dayCount += 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
  }
  return longestDayCount;
}

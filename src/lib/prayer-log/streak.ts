import { addDays, getLocalDate, listDates } from '@/lib/time';

import { createDayClassifier, type StreakInput } from './day-outcome';

type Streak = {
  dayCount: number;
  /** True when today is complete but yesterday holds a missed prayer: `dayCount` is 0 now and 1 tomorrow. */
  startsTomorrow: boolean;
};

/** Returns the current run of complete days, or null when the run reaches a date that is not loaded. */
export function calculateStreak(input: StreakInput): Streak | null {
  const today = getLocalDate(input.now, input.schedule.tz);
  const yesterday = addDays(today, -1);
  const classifyDay = createDayClassifier(input, today);

  let dayCount = 0;
  for (let date = today; date >= input.firstDate; date = addDays(date, -1)) {
    const outcome = classifyDay(date);
    if (outcome === 'notLoaded') return null;
    if (outcome === 'missed' && date === yesterday) return { dayCount: 0, startsTomorrow: dayCount > 0 };
    if (outcome === 'missed' || outcome === 'incomplete') break;
    if (outcome === 'complete') dayCount += 1;
  }
  return { dayCount, startsTomorrow: false };
}

/** Returns the length in days of the longest run, or null when any date since `firstDate` is not loaded. */
export function calculateLongestStreak(input: StreakInput): number | null {
  const today = getLocalDate(input.now, input.schedule.tz);
  const classifyDay = createDayClassifier(input, today);

  let dayCount = 0;
  let longestDayCount = 0;
  for (const date of listDates(input.firstDate, today)) {
    const outcome = classifyDay(date);
    if (outcome === 'notLoaded') return null;
    if (outcome === 'missed' || outcome === 'incomplete') dayCount = 0;
    if (outcome === 'complete') dayCount += 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
  }
  return longestDayCount;
}

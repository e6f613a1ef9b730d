import { shallow } from 'zustand/shallow';

import { calculateStreak, countRunBefore, type Streak } from '@/lib/prayer-log';
import { getMonth } from '@/lib/time';
import { usePrayerLogStore } from '@/stores/prayer-log-store';

import { useStreakInput } from './use-streak-input';

let cache: { dependencies: unknown[]; dayCount: number | null } | undefined;

function getCachedDayCount(dependencies: unknown[], countDays: () => number | null): number | null {
  if (!cache || !shallow(cache.dependencies, dependencies)) cache = { dependencies, dayCount: countDays() };
  return cache.dayCount;
}

/** Returns the current streak. A new log rescans only the recent months, however long the streak is. */
export function useStreak(): Streak | null {
  const input = useStreakInput();
  const { partitions, loadStates, historyLoadState } = usePrayerLogStore();
  return calculateStreak(input, (_, monthStart) => {
    const earlierPartitions = Object.keys(partitions)
      .filter((month) => month < getMonth(monthStart))
      .map((month) => partitions[month]);
    return getCachedDayCount(
      [
        monthStart,
        loadStates,
        historyLoadState,
        input.skippedDates,
        input.excusedPeriods,
        ...earlierPartitions,
      ],
      () => countRunBefore(input, monthStart),
    );
  });
}

import { calculateStreak, countRunBefore, type Streak } from '@/lib/prayer-log';
import { getMonth } from '@/lib/time';
import { createLastResultCache } from '@/stores/last-result-cache';
import { usePrayerLogStore } from '@/stores/prayer-log-store';

import { useStreakInput } from './use-streak-input';

const getCachedDayCount = createLastResultCache<number | null>();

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
        // Each component has its own array of the same periods.
        ...input.excusedPeriods,
        ...earlierPartitions,
      ],
      () => countRunBefore(input, monthStart),
    );
  });
}

import type { StreakInput } from '@/lib/prayer-log';
import { addDays, getMonth } from '@/lib/time';
import { createStatusGetter, usePrayerLogStore } from '@/stores/prayer-log-store';
import { useUsageStore } from '@/stores/usage-store';

import { useNow, useToday } from './use-clock';
import { useExcusedPeriods } from './use-excused-periods';
import { usePrayerSchedule } from './use-saved-location';

/** Returns the arguments of `calculateStreak` and `calculateLongestStreak`. */
export function useStreakInput(): StreakInput {
  const { partitions, loadStates, historyLoadState } = usePrayerLogStore();
  const skippedDates = useUsageStore((usage) => usage.skippedDates);
  const today = useToday();
  const firstMonthStart = `${Object.keys(partitions).sort()[0] ?? getMonth(today)}-01`;
  return {
    getStatus: createStatusGetter(partitions),
    schedule: usePrayerSchedule(),
    now: useNow(),
    // Until the history is loaded, an earlier month may exist; a run that reaches it has no known length.
    firstDate: historyLoadState === 'loaded' ? firstMonthStart : addDays(firstMonthStart, -1),
    isDateLoaded: (date) => historyLoadState === 'loaded' || loadStates[getMonth(date)] === 'loaded',
    skippedDates,
    excusedPeriods: useExcusedPeriods(),
  };
}

import { useToday } from '@/hooks/use-clock';
import { useStreakInput } from '@/hooks/use-streak-input';
import type { StreakInput } from '@/lib/prayer-log';
import { findCurrentPrayer } from '@/lib/prayer-times';
import type { StatsInput } from '@/lib/stats';
import { usePrayerLogStore } from '@/stores/prayer-log-store';
import { useUsageStore } from '@/stores/usage-store';

export type StatsSource = {
  input: StatsInput;
  streakInput: StreakInput;
  /** The state to show in place of a figure whose dates are not all loaded. */
  fallbackState: 'loading' | 'failed';
};

export function useStatsSource(): StatsSource {
  const streakInput = useStreakInput();
  const today = useToday();
  const firstUseDate = useUsageStore((usage) => usage.firstUseDate) ?? today;
  const hasLoadFailed = usePrayerLogStore((logs) => logs.historyLoadState === 'failed');
  const { getStatus, schedule, now, skippedDates, excusedPeriods } = streakInput;
  const { date, prayer } = findCurrentPrayer(schedule, now);
  return {
    input: { getStatus, today, currentPrayer: { date, prayer }, firstUseDate, skippedDates, excusedPeriods },
    streakInput,
    fallbackState: hasLoadFailed ? 'failed' : 'loading',
  };
}

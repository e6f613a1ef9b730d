import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToday } from '@/hooks/use-clock';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useKhatmaPlans } from '@/hooks/use-khatma-plans';
import { calculateReadingStreak } from '@/lib/khatma';
import { listActiveRecords } from '@/lib/records';
import { pageEntryStore } from '@/stores/khatma-store';
import { getLoadState } from '@/stores/persistence';
import { useUsageStore } from '@/stores/usage-store';

/** Bounds the parsing done in one task, so that a streak of many years does not block input. */
const PLAN_BATCH_SIZE = 12;

/** Returns the streak in days. Older plans load in batches, only as far back as the streak reaches. */
export function useReadingStreak(): number | 'loading' | 'failed' {
  const today = useToday();
  const { plans } = useKhatmaPlans();
  const entryState = useStore(pageEntryStore.useStore);
  const unloadedPlans = plans.filter(({ id }) => getLoadState(entryState, [id]) !== 'loaded');
  const entries = plans.flatMap(({ id }) => listActiveRecords(entryState.partitions[id]));
  const dayCount = calculateReadingStreak({
    readDates: new Set(entries.map(({ date }) => date)),
    firstDate: plans[plans.length - 1]?.startDate ?? today,
    today,
    lastUnloadedDate:
      unloadedPlans
        .map(({ closedDate }) => closedDate ?? today)
        .sort()
        .pop() ?? null,
    excusedPeriods: useExcusedPeriods(),
    skippedDates: useUsageStore((usage) => usage.skippedDates),
  });
  const nextPlanIds = unloadedPlans.slice(0, PLAN_BATCH_SIZE).map(({ id }) => id);
  const streak = dayCount ?? (getLoadState(entryState, nextPlanIds) === 'failed' ? 'failed' : 'loading');

  useEffect(() => {
    if (streak !== 'loading') return undefined;
    // An effect can run before the frame is drawn; the timer defers the read until after it.
    const timer = setTimeout(() => void pageEntryStore.load(nextPlanIds));
    return () => clearTimeout(timer);
  }, [streak, nextPlanIds]);

  return streak;
}

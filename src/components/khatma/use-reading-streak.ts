import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useToday } from '@/hooks/use-clock';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useKhatmaPlans } from '@/hooks/use-khatma-plans';
import { calculateReadingStreak, findActivePlan, overlapsDateRange, type KhatmaPlan } from '@/lib/khatma';
import { listActiveRecords } from '@/lib/records';
import { addDays, type LocalDate } from '@/lib/time';
import { pageEntryStore, usePageEntryStore } from '@/stores/khatma-store';
import { getLoadState } from '@/stores/persistence';
import { useUsageStore } from '@/stores/usage-store';

/** Bounds the parsing done in one task, so that a streak of many years does not block input. */
const PLAN_BATCH_SIZE = 12;

type StreakRange = { firstDate: LocalDate; lastDate: LocalDate; earlierDayCount: number | null };

function useUnloadedPlans(plans: readonly KhatmaPlan[]): KhatmaPlan[] {
  return usePageEntryStore(
    useShallow((state) => plans.filter(({ id }) => getLoadState(state, [id]) !== 'loaded')),
  );
}

/** Subscribes only to the entries of the plans that overlap the range. */
function useStreakInRange(
  plans: readonly KhatmaPlan[],
  { firstDate, lastDate, earlierDayCount }: StreakRange,
): number | null {
  const today = useToday();
  const excusedPeriods = useExcusedPeriods();
  const skippedDates = useUsageStore((usage) => usage.skippedDates);
  const rangePlans = plans.filter((plan) => overlapsDateRange(plan, firstDate, lastDate));
  const unloadedPlans = useUnloadedPlans(rangePlans);
  const partitions = usePageEntryStore(
    useShallow((state) => rangePlans.map(({ id }) => state.partitions[id])),
  );

  const unloadedDates = unloadedPlans.map(({ closedDate }) => closedDate ?? today);
  return calculateReadingStreak({
    readDates: new Set(partitions.flatMap(listActiveRecords).map(({ date }) => date)),
    firstDate,
    lastDate,
    earlierDayCount,
    today,
    lastUnloadedDate: unloadedDates.sort().pop() ?? null,
    excusedPeriods,
    skippedDates,
  });
}

/** Returns the streak in days. Older plans load in batches, only as far back as the streak reaches. */
export function useReadingStreak(): number | 'loading' | 'failed' {
  const today = useToday();
  const { plans } = useKhatmaPlans();
  // Split at the active plan's start, so that a new entry does not recalculate the years before it.
  const startDate = findActivePlan(plans)?.startDate ?? today;
  const splitDate = startDate < today ? startDate : today;
  const earlierDayCount = useStreakInRange(plans, {
    firstDate: plans.at(-1)?.startDate ?? today,
    lastDate: addDays(splitDate, -1),
    earlierDayCount: 0,
  });
  const dayCount = useStreakInRange(plans, { firstDate: splitDate, lastDate: today, earlierDayCount });

  const nextPlanIds = useUnloadedPlans(plans)
    .slice(0, PLAN_BATCH_SIZE)
    .map(({ id }) => id);
  const hasReadFailed = usePageEntryStore((state) => getLoadState(state, nextPlanIds) === 'failed');
  const streak = dayCount ?? (hasReadFailed ? 'failed' : 'loading');

  useEffect(() => {
    if (streak !== 'loading') return undefined;
    // An effect can run before the frame is drawn; the timer defers the read until after it.
    const timer = setTimeout(() => void pageEntryStore.load(nextPlanIds));
    return () => clearTimeout(timer);
  }, [streak, nextPlanIds]);

  return streak;
}

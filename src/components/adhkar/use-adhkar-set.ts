import { useShallow } from 'zustand/react/shallow';

import type { Dhikr } from '@/content/adhkar';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import {
  calculateSetProgress,
  getCurrentSet,
  getDhikrCount,
  type AdhkarCategory,
  type AdhkarSet,
  type DhikrCounts,
  type SetProgress,
} from '@/lib/adhkar';
import { useClockStore } from '@/stores/clock-store';
import { selectCounts, useDhikrSessionStore } from '@/stores/dhikr-session-store';

/** The set keeps its identity from one minute to the next, so that the clock does not re-render its rows. */
export function useCurrentSet(category: AdhkarCategory): AdhkarSet {
  const schedule = usePrayerSchedule();
  return useClockStore(useShallow(({ now }) => getCurrentSet(category, schedule, now)));
}

/** Subscribes to a value derived from the counts of `set`, so that a tap re-renders only what it changes. */
export function useCountsSelector<Value>(set: AdhkarSet, selectValue: (counts: DhikrCounts) => Value): Value {
  return useDhikrSessionStore(useShallow((state) => selectValue(selectCounts(state, set))));
}

export function useSetProgress(set: AdhkarSet): SetProgress {
  return useCountsSelector(set, (counts) => calculateSetProgress(set, counts));
}

export function useDhikrCount(set: AdhkarSet, dhikr: Dhikr): number {
  return useCountsSelector(set, (counts) => getDhikrCount(counts, dhikr));
}

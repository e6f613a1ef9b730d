import { useShallow } from 'zustand/react/shallow';

import type { Dhikr } from '@/content/adhkar';
import { useNow } from '@/hooks/use-clock';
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
import { selectCounts, useDhikrSessionStore } from '@/stores/dhikr-session-store';

export function useCurrentSet(category: AdhkarCategory): AdhkarSet {
  return getCurrentSet(category, usePrayerSchedule(), useNow());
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

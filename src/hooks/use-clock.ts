import { getLocalDate, type LocalDate } from '@/lib/time';
import { useClockStore } from '@/stores/clock-store';
import { createLastResultCache } from '@/stores/last-result-cache';

import { useSavedLocation } from './use-saved-location';

// The conversion calls `Intl`, and a selector runs in every render of every subscriber.
const getCachedDate = createLastResultCache<LocalDate>();

/** Returns the current instant, updated each minute. Prayer times and midnight fall on whole minutes. */
export function useNow(): number {
  return useClockStore((clock) => clock.now);
}

/** Returns the date at the saved location. */
export function useToday(): LocalDate {
  const { tz } = useSavedLocation();
  return useClockStore(({ now }) => getCachedDate([now, tz], () => getLocalDate(now, tz)));
}

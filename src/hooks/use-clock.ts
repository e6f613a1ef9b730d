import { getLocalDate, type LocalDate } from '@/lib/time';
import { useClockStore } from '@/stores/clock-store';

import { useSavedLocation } from './use-saved-location';

/** Returns the current instant, updated each minute. Prayer times and midnight fall on whole minutes. */
export function useNow(): number {
  return useClockStore((clock) => clock.now);
}

/** Returns the date at the saved location. */
export function useToday(): LocalDate {
  const { tz } = useSavedLocation();
  return useClockStore((clock) => getLocalDate(clock.now, tz));
}

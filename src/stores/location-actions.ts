import type { LocationDraft } from '@/lib/location';
import { BACKFILL_DAY_COUNT } from '@/lib/prayer-log';
import { PRAYERS } from '@/lib/prayer-times';
import { getNextUpdatedAt } from '@/lib/records';
import { addDays, listDates, listSkippedDates, type LocalDate } from '@/lib/time';

import { locationStore, useLocationStore } from './location-store';
import { createStatusGetter, usePrayerLogStore } from './prayer-log-store';
import { usageStore, useUsageStore } from './usage-store';

/**
 * Returns the day after the last logged day in the week before `latestDate`, or `latestDate` if none is logged.
 * The location can be updated days after the flight, and the skipped date is where the logs stop.
 */
function findSkippedDate(latestDate: LocalDate): LocalDate {
  const getStatus = createStatusGetter(usePrayerLogStore.getState().partitions);
  const lastLoggedDate = listDates(addDays(latestDate, -BACKFILL_DAY_COUNT), addDays(latestDate, -1))
    .filter((date) => PRAYERS.some((prayer) => getStatus(date, prayer)))
    .at(-1);
  return lastLoggedDate ? addDays(lastLoggedDate, 1) : latestDate;
}

/** Saves the location and records any date that its time zone jumps over. */
export function changeLocation(draft: LocationDraft): void {
  const now = Date.now();
  const previousLocation = useLocationStore.getState().location;
  const newSkippedDates = previousLocation
    ? listSkippedDates(now, previousLocation.tz, draft.tz).map(findSkippedDate)
    : [];
  if (newSkippedDates.length > 0) {
    const { skippedDates } = useUsageStore.getState();
    usageStore.save({ skippedDates: [...new Set([...skippedDates, ...newSkippedDates])] });
  }
  locationStore.save({ location: { ...draft, updatedAt: getNextUpdatedAt(previousLocation, now) } });
}

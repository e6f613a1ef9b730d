import { shallow } from 'zustand/shallow';

import type { LocationDraft } from '@/lib/location';
import { getNextUpdatedAt } from '@/lib/records';
import { updateSkippedDates } from '@/lib/usage/skipped-dates';
import { getServices } from '@/services';

import { locationStore, useLocationStore } from './location-store';
import { createStatusGetter, usePrayerLogStore } from './prayer-log-store';
import { usageStore, useUsageStore } from './usage-store';

/** Saves the location and updates the dates skipped at the date line. */
export function changeLocation(draft: LocationDraft): void {
  const now = Date.now();
  const previousLocation = useLocationStore.getState().location;
  if (previousLocation) {
    const previousDates = useUsageStore.getState().skippedDates;
    const skippedDates = updateSkippedDates(previousDates, {
      from: previousLocation,
      to: draft,
      now,
      deviceTimeZone: getServices().system.getTimeZone(),
      getStatus: createStatusGetter(usePrayerLogStore.getState().partitions),
    });
    if (!shallow(skippedDates, previousDates)) usageStore.save({ skippedDates });
  }
  locationStore.save({ location: { ...draft, updatedAt: getNextUpdatedAt(previousLocation, now) } });
}

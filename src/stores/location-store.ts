import { z } from 'zod';

import { savedLocationSchema, type LocationDraft, type SavedLocation } from '@/lib/location';
import { getNextUpdatedAt } from '@/lib/records';
import { listSkippedDates } from '@/lib/time';

import { createValueStore } from './persistence';
import { usageStore, useUsageStore } from './usage-store';

export const locationStore = createValueStore<{ location: SavedLocation | null }>({
  key: 'location',
  schema: z.object({ location: savedLocationSchema.nullable() }),
  defaultValue: { location: null },
});

export const useLocationStore = locationStore.useStore;

/** Returns the saved location's time zone, or UTC before onboarding. */
export function getSavedTimeZone(): string {
  return useLocationStore.getState().location?.tz ?? 'UTC';
}

/** Saves the location and records any date that its time zone jumps over. */
export function changeLocation(draft: LocationDraft): void {
  const now = Date.now();
  const previousLocation = useLocationStore.getState().location;
  const newSkippedDates = previousLocation ? listSkippedDates(now, previousLocation.tz, draft.tz) : [];
  if (newSkippedDates.length > 0) {
    const { skippedDates } = useUsageStore.getState();
    usageStore.save({ skippedDates: [...new Set([...skippedDates, ...newSkippedDates])] });
  }
  locationStore.save({ location: { ...draft, updatedAt: getNextUpdatedAt(previousLocation, now) } });
}

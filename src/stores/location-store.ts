import { z } from 'zod';

import { savedLocationSchema, type SavedLocation } from '@/lib/location';

import { createValueStore } from './persistence';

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

import { create } from 'zustand';

import { addMonths, getLocalDate, getMonth } from '@/lib/time';

import { refreshClock } from './clock-store';
import { excusedPeriodStore } from './excused-period-store';
import { locationStore, useLocationStore } from './location-store';
import { SINGLE_PARTITION_ID, type LoadState } from './persistence';
import { prayerLogStore } from './prayer-log-store';
import { settingsStore } from './settings-store';
import { usageStore } from './usage-store';

export const useLaunchStore = create<{ loadState: LoadState }>(() => ({ loadState: 'loading' }));

async function loadRecentPrayerLogs(): Promise<void> {
  const timeZone = useLocationStore.getState().location?.tz ?? 'UTC';
  const month = getMonth(getLocalDate(Date.now(), timeZone));
  await prayerLogStore.load([addMonths(month, -1), month]);
}

/**
 * Loads what the first render and a background run need; keys already in memory are not read again.
 * Resolves to false if a key that every screen depends on could not be read.
 */
export async function hydrateStores(): Promise<boolean> {
  const results = await Promise.all([
    settingsStore.load(),
    locationStore.load(),
    usageStore.load(),
    excusedPeriodStore.load([SINGLE_PARTITION_ID]),
  ]);
  await loadRecentPrayerLogs();
  refreshClock();
  const isLoaded = results.every(Boolean);
  useLaunchStore.setState({ loadState: isLoaded ? 'loaded' : 'failed' });
  return isLoaded;
}

import { create } from 'zustand';

import { addMonths, getLocalDate, getMonth } from '@/lib/time';

import { refreshClock } from './clock-store';
import { excusedPeriodStore } from './excused-period-store';
import { getSavedTimeZone, locationStore } from './location-store';
import { SINGLE_PARTITION_ID, type LoadState } from './persistence';
import { prayerLogStore } from './prayer-log-store';
import { settingsStore } from './settings-store';
import { usageStore } from './usage-store';

export const useLaunchStore = create<{ loadState: LoadState }>(() => ({ loadState: 'loading' }));

/** Loads the current and the previous month, which hold every date that can be logged. */
export async function loadRecentPrayerLogs(): Promise<void> {
  const month = getMonth(getLocalDate(Date.now(), getSavedTimeZone()));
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

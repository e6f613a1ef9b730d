import { AppState } from 'react-native';

import { getServices } from '@/services';
import { useClockStore } from '@/stores/clock-store';
import { loadRecentPrayerLogs } from '@/stores/launch-store';
import { retryStorageOperations } from '@/stores/persistence';
import { prayerLogStore } from '@/stores/prayer-log-store';

const RETRY_INTERVAL_MS = 10_000;

/**
 * Loads the older prayer months, deletes an export left by the previous run, and retries failed reads and
 * writes periodically and on each app state change.
 */
export function startStorageSync(): () => void {
  void prayerLogStore.loadAll();
  getServices().files.deleteTemporaryFiles();
  const timer = setInterval(retryStorageOperations, RETRY_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', retryStorageOperations);
  // While an older month is unreadable, `loadAll` does not cover a month that begins after launch.
  const unsubscribeFromClock = useClockStore.subscribe(() => void loadRecentPrayerLogs());
  return () => {
    unsubscribeFromClock();
    clearInterval(timer);
    subscription.remove();
  };
}

import { hydrateCompanionsStores } from '@/stores/account-store';
import { useCompanionsStatusStore } from '@/stores/companions-status-store';
import { subscribeToExcusedPeriodEdits } from '@/stores/excused-period-store';
import { subscribeToPrayerLogging } from '@/stores/prayer-log-store';
import { enqueueExcusedDates, enqueueLoggedPrayer } from '@/stores/prayer-sharing';

import { combineStopFunctions } from './stop-functions';

/**
 * Queues the changes that companions may see. It also runs without a screen, since a notification action
 * can log a prayer, and it makes no request: `startCompanionsSync` sends the queue.
 */
export function startOutboxSync(): () => void {
  useCompanionsStatusStore.setState({ loadState: 'loading' });
  void hydrateCompanionsStores();
  return combineStopFunctions([
    subscribeToPrayerLogging((ref) => void enqueueLoggedPrayer(ref)),
    subscribeToExcusedPeriodEdits((dates) => void enqueueExcusedDates(dates)),
  ]);
}

import { useCompanionsStatusStore } from '@/stores/companions-status-store';

import { subscribeToForeground } from '../app-state';
import { combineStopFunctions } from '../stop-functions';
import type { Session } from './session';

/** Reconnects stale listeners when the network or the app returns, which Firestore detects only in a browser. */
export function startConnectionRecovery({ backend }: Session): () => void {
  function reconnectIfStale(): void {
    const { isOnline, listenerState } = useCompanionsStatusStore.getState();
    // After a failure Firestore still reconnects when its backoff ends.
    if (isOnline && listenerState === 'stale') backend.resetConnection().catch(() => undefined);
  }

  return combineStopFunctions([
    subscribeToForeground(reconnectIfStale),
    useCompanionsStatusStore.subscribe((status, previous) => {
      if (status.isOnline && !previous.isOnline) reconnectIfStale();
    }),
  ]);
}

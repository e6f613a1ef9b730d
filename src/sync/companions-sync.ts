import { useAccountStore } from '@/stores/account-store';
import {
  isCompanionsAvailable,
  reconnectCompanions,
  useCompanionsStatusStore,
} from '@/stores/companions-status-store';

import { subscribeToForeground } from './app-state';
import { startSession } from './companions/start-session';
import { combineStopFunctions } from './stop-functions';

/** Keeps one session running while a user is signed in. Without an account it never loads the backend. */
export function startCompanionsSync(): () => void {
  if (!isCompanionsAvailable()) return () => undefined;
  let currentKey: string | undefined;
  let stopSession: (() => void) | undefined;

  function updateSession(): void {
    const { loadState, reconnectCount } = useCompanionsStatusStore.getState();
    const userId = loadState === 'loaded' ? useAccountStore.getState().account?.userId : undefined;
    const key = userId && `${userId}/${reconnectCount}`;
    if (key === currentKey) return;
    currentKey = key;
    stopSession?.();
    stopSession = userId === undefined ? undefined : startSession(userId);
  }

  updateSession();
  return combineStopFunctions([
    useAccountStore.subscribe(updateSession),
    useCompanionsStatusStore.subscribe(updateSession),
    subscribeToForeground(() => {
      if (useCompanionsStatusStore.getState().listenerState === 'failed') reconnectCompanions();
    }),
    () => stopSession?.(),
  ]);
}

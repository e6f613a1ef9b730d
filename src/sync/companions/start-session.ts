import { getServices } from '@/services';
import type { CompanionsBackend } from '@/services/companions/companions-backend';
import type { Profile } from '@/services/companions/companions-types';
import { accountStore, clearAccount, signOut, useAccountStore } from '@/stores/account-store';
import { loadBackend } from '@/stores/backend-requests';
import { INITIAL_CONNECTION_STATUS, useCompanionsStatusStore } from '@/stores/companions-status-store';
import { deleteOutbox } from '@/stores/outbox-store';

import { combineStopFunctions } from '../stop-functions';
import { startConnectionRecovery } from './connection-recovery';
import { startSenders } from './senders';
import type { Session } from './session';
import { observeConfirmed, startSnapshotListeners } from './snapshot-listeners';

function handleMissingProfile(userId: string): void {
  if (!useAccountStore.getState().profile) {
    accountStore.save({ needsProfile: true });
    return;
  }
  // A profile that existed is gone only if the account was deleted, possibly on another phone.
  deleteOutbox(userId);
  signOut().catch(clearAccount);
}

/** Connects the stored account `userId` to the backend. Returns the function that disconnects it. */
export function startSession(userId: string): () => void {
  const stopFunctions: (() => void)[] = [];
  let isActive = true;

  /** A backend may report synchronously, and so end the session before its unsubscribe function exists. */
  function addStopFunction(stop: () => void): void {
    if (isActive) stopFunctions.push(stop);
    else stop();
  }

  function watchUserData(session: Session): void {
    addStopFunction(startConnectionRecovery(session));
    let isSending = false;
    // With a stored profile the listeners start at once, so that they also report being offline.
    const hadProfile = useAccountStore.getState().profile !== null;
    if (hadProfile) addStopFunction(startSnapshotListeners(session));

    function handleProfile(profile: Profile): void {
      const { username, pairCode, visibility } = profile;
      accountStore.save({ profile: { username, pairCode, visibility }, needsProfile: false });
      if (isSending) return;
      isSending = true;
      if (!hadProfile) addStopFunction(startSnapshotListeners(session));
      addStopFunction(startSenders(session, profile));
    }

    addStopFunction(
      session.backend.watchProfile(
        observeConfirmed((profile) => (profile ? handleProfile(profile) : handleMissingProfile(userId))),
      ),
    );
  }

  function watchAccount(backend: CompanionsBackend): void {
    if (!isActive) return;
    addStopFunction(
      backend.watchAccount((account) => {
        if (account?.userId === userId) watchUserData({ backend, userId, isActive: () => isActive });
        else clearAccount();
      }),
    );
  }

  addStopFunction(
    getServices().connectivity.watch((isOnline) => useCompanionsStatusStore.setState({ isOnline })),
  );
  loadBackend().then(watchAccount, () => useCompanionsStatusStore.setState({ listenerState: 'failed' }));

  return () => {
    isActive = false;
    combineStopFunctions(stopFunctions)();
    useCompanionsStatusStore.setState(INITIAL_CONNECTION_STATUS);
  };
}

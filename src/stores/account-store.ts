import type { Visibility } from '@contract/enums';

import { isVisibilityRaised, type StoredAccount, storedAccountSchema } from '@/lib/companions';
import { getServices } from '@/services';
import type { Account } from '@/services/companions/companions-types';

import { callBackend, loadBackend } from './backend-requests';
import { EMPTY_SNAPSHOT, snapshotStore } from './companions-snapshot-store';
import { isCompanionsAvailable, useCompanionsStatusStore } from './companions-status-store';
import { deleteOutbox, getOutbox, outboxStore, updateOutbox } from './outbox-store';
import { createValueStore } from './persistence';
import { useSettingsStore } from './settings-store';

const SIGNED_OUT: StoredAccount = { account: null, profile: null, needsProfile: false };

/** Records who is signed in, so that a launch can tell without evaluating Firebase. */
export const accountStore = createValueStore({
  key: 'account',
  schema: storedAccountSchema,
  defaultValue: SIGNED_OUT,
});

export const useAccountStore = accountStore.useStore;

/** Reads the account, the snapshot and the outboxes once. Resolves to whether all of them are loaded. */
export async function hydrateCompanionsStores(): Promise<boolean> {
  const results = await Promise.all([accountStore.load(), snapshotStore.load(), outboxStore.load()]);
  const isLoaded = results.every(Boolean);
  useCompanionsStatusStore.setState({ loadState: isLoaded ? 'loaded' : 'failed' });
  return isLoaded;
}

function saveAccount({ userId, email }: Account, needsProfile: boolean = false): void {
  // The session continues when the same user signs in again, so its listeners would not refill the stores.
  if (useAccountStore.getState().account?.userId === userId) return;
  snapshotStore.save(EMPTY_SNAPSHOT);
  accountStore.save({ account: { userId, email }, profile: null, needsProfile });
}

/** Sent at a later sign-in, a raise would override a visibility that was lowered on another phone meanwhile. */
function discardUnsentVisibilityRaise(userId: string, confirmedVisibility: Visibility): void {
  const { visibility } = getOutbox(userId);
  if (visibility !== null && isVisibilityRaised(confirmedVisibility, visibility)) {
    updateOutbox(userId, { visibility: null });
  }
}

/** Ends the session on this device. The outbox is kept for the same user's next sign-in. */
export function clearAccount(): void {
  const { account, profile } = useAccountStore.getState();
  if (!account) return;
  accountStore.save(SIGNED_OUT);
  snapshotStore.save(EMPTY_SNAPSHOT);
  if (profile) discardUnsentVisibilityRaise(account.userId, profile.visibility);
  // This rejects in a build without push credentials, which has no token to invalidate.
  getServices()
    .push.unregister()
    .catch(() => undefined);
}

export async function signUp(email: string, password: string): Promise<void> {
  saveAccount(await callBackend((backend) => backend.signUp(email, password)), true);
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  saveAccount(await callBackend((backend) => backend.signInWithPassword(email, password)));
}

export function requestSignInCode(email: string): Promise<void> {
  const { language } = useSettingsStore.getState();
  return callBackend((backend) => backend.requestSignInCode({ email, language }));
}

export async function signInWithCode(email: string, code: string): Promise<{ wasPasswordReplaced: boolean }> {
  const result = await callBackend((backend) => backend.signInWithCode({ email, code }));
  saveAccount(result);
  return result;
}

/** Works offline. */
export async function signOut(): Promise<void> {
  if (isCompanionsAvailable()) await (await loadBackend()).signOut();
  clearAccount();
}

/** Signs out before all local data is erased. For a user without an account it loads no Firebase module. */
export async function signOutForErasure(): Promise<void> {
  await accountStore.load();
  if (useAccountStore.getState().account) await signOut();
}

/** Deletes everything on the server and signs out. The user's own records stay on the device. */
export async function deleteAccount(userId: string): Promise<void> {
  await callBackend((backend) => backend.deleteAccount());
  clearAccount();
  deleteOutbox(userId);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { invalidateReads } from './storage-reader';
import { useStorageStatusStore } from './storage-status-store';
import { discardWrites, flushWrites, runWithWritesSuspended, waitForActiveWrites } from './storage-writer';

type RegisteredStore = {
  /** Repeats the store's failed reads. */
  retryReads: () => Promise<unknown>;
  /** Returns the store to its state before any read. */
  reset: () => void;
};

const stores: RegisteredStore[] = [];

export function registerStore(store: RegisteredStore): void {
  stores.push(store);
}

/** Repeats every failed read and write. */
export async function retryStorageOperations(): Promise<void> {
  await Promise.all(stores.map((store) => store.retryReads()));
  // A write in progress can still fail, and `flushWrites` starts no second attempt beside it.
  await waitForActiveWrites();
  await flushWrites();
}

/** Drops everything in memory, as a process restart does. */
export async function resetStores(): Promise<void> {
  invalidateReads();
  await discardWrites();
  for (const store of stores) store.reset();
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
}

/** Removes every stored key and resets the stores. Rejects, with the stores unchanged, if the removal fails. */
export async function eraseStorage(): Promise<void> {
  await runWithWritesSuspended(async () => {
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    await resetStores();
  });
}

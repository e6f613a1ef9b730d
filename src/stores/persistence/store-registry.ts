import AsyncStorage from '@react-native-async-storage/async-storage';

import { useStorageStatusStore } from './storage-status-store';
import { discardWrites, flushWrites } from './storage-writer';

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
  await flushWrites();
}

/** Drops everything in memory, as a process restart does. */
export async function resetStores(): Promise<void> {
  await discardWrites();
  for (const store of stores) store.reset();
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
}

/** Removes every stored key and resets the stores. Rejects, with the stores unchanged, if the removal fails. */
export async function eraseStorage(): Promise<void> {
  await flushWrites();
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await resetStores();
}

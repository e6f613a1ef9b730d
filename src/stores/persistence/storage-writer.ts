import AsyncStorage from '@react-native-async-storage/async-storage';

import { setKeyStatus, useStorageStatusStore } from './storage-status-store';
import { serializeValue } from './stored-value';

export type WriteSource = {
  /** Resolves to whether the key's stored value has been merged into memory. */
  load: () => Promise<boolean>;
  getValue: () => unknown;
};

/** Keys with changes that have not been handed to AsyncStorage, or whose write failed. */
const dirtySources = new Map<string, WriteSource>();
const activeWrites = new Map<string, Promise<void>>();
let areWritesSuspended = false;

async function writeValue(key: string, source: WriteSource): Promise<boolean> {
  if (!(await source.load())) return false;
  dirtySources.delete(key);
  try {
    await AsyncStorage.setItem(key, serializeValue(source.getValue()));
    return true;
  } catch {
    dirtySources.set(key, source);
    return false;
  }
}

async function writeUntilClean(key: string): Promise<void> {
  for (let source = dirtySources.get(key); source; source = dirtySources.get(key)) {
    const isSaved = await writeValue(key, source);
    setKeyStatus('unsavedKeys', key, !isSaved);
    if (!isSaved) break;
  }
  activeWrites.delete(key);
}

/** Writes the latest value of `key`. Writes to one key are serialized, and changes made meanwhile share one write. */
export function scheduleWrite(key: string, source: WriteSource): void {
  dirtySources.set(key, source);
  if (!areWritesSuspended && !activeWrites.has(key)) activeWrites.set(key, writeUntilClean(key));
}

export async function waitForActiveWrites(): Promise<void> {
  await Promise.all(activeWrites.values());
}

/** Retries failed writes and waits for all writes. Resolves to whether every change is stored. */
export async function flushWrites(): Promise<boolean> {
  for (const [key, source] of dirtySources) scheduleWrite(key, source);
  await waitForActiveWrites();
  return useStorageStatusStore.getState().unsavedKeys.length === 0;
}

/** Waits for the writes in progress and drops the changes that could not be written. */
export async function discardWrites(): Promise<void> {
  await waitForActiveWrites();
  dirtySources.clear();
}

/** Runs `action` with no write in progress. Changes made meanwhile stay in memory until it has settled. */
export async function runWithWritesSuspended(action: () => Promise<void>): Promise<void> {
  areWritesSuspended = true;
  try {
    await waitForActiveWrites();
    await action();
  } finally {
    areWritesSuspended = false;
    await flushWrites();
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { createTimeSlicer } from '../time-slice';
import { setKeyStatus } from './storage-status-store';
import { parseValue } from './stored-value';

type Row = readonly [key: string, text: string | null];

let readGeneration = 0;

/** Makes each read in progress start again, so that it cannot return values that have since been removed. */
export function invalidateReads(): void {
  readGeneration += 1;
}

/** Returns the rows that could be read. One unreadable row fails a whole `multiGet`, so the rest are then read singly. */
async function readRows(keys: readonly string[]): Promise<readonly Row[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    if (keys.length === 1) return [];
    return (await Promise.all(keys.map((key) => readRows([key])))).flat();
  }
}

/** Moves `text` from `key` to a new quarantine key. Returns false, leaving `key` as it was, if that fails. */
async function quarantineValue(key: string, text: string): Promise<boolean> {
  try {
    await AsyncStorage.setItem(`quarantine/${Date.now()}/${key}`, text);
    await AsyncStorage.removeItem(key);
  } catch {
    return false;
  }
  setKeyStatus('quarantinedKeys', key, true);
  return true;
}

/**
 * Reads and validates `keys`. A key without a value, or whose value was quarantined, maps to undefined.
 * A key whose read failed is absent from the result and is listed in `unreadKeys`.
 */
export async function readValues<T>(
  keys: readonly string[],
  schema: ZodType<T>,
): Promise<Map<string, T | undefined>> {
  const values = new Map<string, T | undefined>();
  const generation = readGeneration;
  const rows = await readRows(keys);
  const yieldIfDue = createTimeSlicer();
  for (const [key, text] of rows) {
    await yieldIfDue();
    if (generation !== readGeneration) break;
    const value = text === null ? undefined : parseValue(text, schema);
    const isCorrupt = text !== null && value === undefined;
    if (!isCorrupt || (await quarantineValue(key, text))) values.set(key, value);
  }
  if (generation !== readGeneration) return readValues(keys, schema);
  for (const key of keys) setKeyStatus('unreadKeys', key, !values.has(key));
  return values;
}

/** Returns the stored keys that start with `prefix`, or null if the read failed. */
export async function listKeys(prefix: string): Promise<string[] | null> {
  const keys = await AsyncStorage.getAllKeys().catch(() => null);
  setKeyStatus('unreadKeys', prefix, keys === null);
  return keys?.filter((key) => key.startsWith(prefix)) ?? null;
}

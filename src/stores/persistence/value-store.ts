import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readValues } from './storage-reader';
import { scheduleWrite } from './storage-writer';
import { registerStore } from './store-registry';

type ValueStoreOptions<T> = { key: string; schema: ZodType<T>; defaultValue: T };

export type ValueStore<T> = {
  useStore: UseBoundStore<StoreApi<T>>;
  /** Reads the key once. Resolves to false if the read failed; the next call reads again. */
  load: () => Promise<boolean>;
  /**
   * Applies `changes` at once and persists them. Fields set before the read has finished replace the
   * stored fields, so await `load` before deriving `changes` from the current state.
   */
  save: (changes: Partial<T>) => void;
};

/** Creates a zustand store for one object that is persisted under `key`. */
export function createValueStore<T extends object>({
  key,
  schema,
  defaultValue,
}: ValueStoreOptions<T>): ValueStore<T> {
  const useStore = create<T>(() => defaultValue);
  let loadPromise: Promise<boolean> | undefined;
  let hasFailedRead = false;
  let sessionChanges: Partial<T> = {};

  async function readStoredValue(): Promise<boolean> {
    const values = await readValues([key], schema);
    hasFailedRead = !values.has(key);
    if (hasFailedRead) loadPromise = undefined;
    else useStore.setState({ ...values.get(key), ...sessionChanges });
    return !hasFailedRead;
  }

  function load(): Promise<boolean> {
    loadPromise ??= readStoredValue();
    return loadPromise;
  }

  function save(changes: Partial<T>): void {
    sessionChanges = { ...sessionChanges, ...changes };
    scheduleWrite(key, { load, getValue: useStore.getState });
    useStore.setState(changes);
  }

  registerStore({
    retryReads: async () => hasFailedRead && load(),
    reset: () => {
      loadPromise = undefined;
      hasFailedRead = false;
      sessionChanges = {};
      useStore.setState(defaultValue, true);
    },
  });

  return { useStore, load, save };
}

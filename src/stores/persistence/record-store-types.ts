import type { ZodType } from 'zod';
import type { StoreApi, UseBoundStore } from 'zustand';

import type { Partition, StoredRecord } from '@/lib/records';

/** The partition id of a record type that is stored under one key. */
export const SINGLE_PARTITION_ID = 'all';

export type LoadState = 'loading' | 'loaded' | 'failed';

export type RecordDraft<T> = Omit<T, 'updatedAt'>;

export type RecordStoreOptions<T> = {
  /** A partition's storage key is `<name>/<partition id>`. */
  name: string;
  schema: ZodType<T>;
  /** Returns the record's identity within its partition. */
  getKey: (record: RecordDraft<T>) => string;
  /** Must not change during a record's life. */
  getPartitionId: (record: RecordDraft<T>) => string;
};

export type RecordStoreState<T> = {
  /** A partition that is not loaded holds only the records saved since launch. */
  partitions: Readonly<Record<string, Partition<T>>>;
  loadStates: Readonly<Record<string, LoadState>>;
  /** The state of `loadAll`, undefined before its first call. */
  historyLoadState: LoadState | undefined;
};

export type RecordStore<T extends StoredRecord> = RecordStoreOptions<T> & {
  useStore: UseBoundStore<StoreApi<RecordStoreState<T>>>;
  /** The same store, for hooks that take it as an argument. React Compiler skips a function that passes a hook. */
  api: StoreApi<RecordStoreState<T>>;
  /** Reads the partitions that are not in memory. Resolves to whether all of them are loaded. */
  load: (partitionIds: readonly string[]) => Promise<boolean>;
  /** Reads every stored partition. Resolves to whether all of them are loaded. */
  loadAll: () => Promise<boolean>;
  /** Returns the ids of all partitions, stored or in memory, in ascending order; null if the read failed. */
  listPartitionIds: () => Promise<string[] | null>;
  /** Inserts or replaces a record at once, sets its `updatedAt` and persists its partition. */
  save: (draft: RecordDraft<T>) => void;
  /** Stores each of `records` that is newer than the one with its key. Call after `loadAll`. */
  merge: (records: readonly T[]) => void;
};

/** Returns the combined state of `partitionIds`. A partition that was never requested counts as loading. */
export function getLoadState<T>(state: RecordStoreState<T>, partitionIds: readonly string[]): LoadState {
  if (state.historyLoadState === 'loaded') return 'loaded';
  if (partitionIds.some((id) => state.loadStates[id] === 'failed')) return 'failed';
  return partitionIds.every((id) => state.loadStates[id] === 'loaded') ? 'loaded' : 'loading';
}

import { z, type ZodType } from 'zod';
import { create } from 'zustand';

import { getNextUpdatedAt, isNewerRecord, type Partition, type StoredRecord } from '@/lib/records';

import {
  getLoadState,
  type RecordDraft,
  type RecordStore,
  type RecordStoreOptions,
  type RecordStoreState,
} from './record-store-types';
import { listKeys, readValues } from './storage-reader';
import { scheduleWrite } from './storage-writer';
import { registerStore } from './store-registry';

/** Creates a zustand store for one record type, persisted under one key per partition. */
export function createRecordStore<T extends StoredRecord>(options: RecordStoreOptions<T>): RecordStore<T> {
  const { name, schema, getKey, getPartitionId } = options;
  const keyPrefix = `${name}/`;
  let partitionSchema: ZodType<T[]> | undefined;
  const useStore = create<RecordStoreState<T>>(() => ({
    partitions: {},
    loadStates: {},
    historyLoadState: undefined,
  }));
  const { getState, setState } = useStore;
  const activeReads = new Map<string, Promise<void>>();

  async function readPartitions(ids: readonly string[]): Promise<void> {
    // Compiled at the first read, so that a launch pays only for the record types that it loads.
    partitionSchema ??= z.compile(z.array(schema));
    const values = await readValues(
      ids.map((id) => keyPrefix + id),
      partitionSchema,
    );
    const partitions = { ...getState().partitions };
    const loadStates = { ...getState().loadStates };
    for (const id of ids) {
      const storedPartition: Record<string, T> = {};
      for (const record of values.get(keyPrefix + id) ?? []) storedPartition[getKey(record)] = record;
      // Records saved while the read was in progress take precedence over the stored ones.
      partitions[id] = Object.assign(storedPartition, partitions[id]);
      loadStates[id] = values.has(keyPrefix + id) ? 'loaded' : 'failed';
      activeReads.delete(id);
    }
    setState({ partitions, loadStates });
  }

  async function load(ids: readonly string[]): Promise<boolean> {
    const isLoaded = (id: string): boolean => getLoadState(getState(), [id]) === 'loaded';
    const unreadIds = [...new Set(ids)].filter((id) => !isLoaded(id) && !activeReads.has(id));
    if (unreadIds.length > 0) {
      const read = readPartitions(unreadIds);
      for (const id of unreadIds) activeReads.set(id, read);
    }
    await Promise.all(ids.map((id) => activeReads.get(id)));
    return ids.every(isLoaded);
  }

  async function listPartitionIds(): Promise<string[] | null> {
    const storedIds = (await listKeys(keyPrefix))?.map((key) => key.slice(keyPrefix.length));
    return storedIds ? [...new Set([...storedIds, ...Object.keys(getState().partitions)])].sort() : null;
  }

  async function loadAll(): Promise<boolean> {
    if (getState().historyLoadState === 'loaded') return true;
    const ids = await listPartitionIds();
    const isLoaded = ids !== null && (await load(ids));
    setState({ historyLoadState: isLoaded ? 'loaded' : 'failed' });
    return isLoaded;
  }

  function storePartitions(changedPartitions: Record<string, Partition<T>>): void {
    for (const id of Object.keys(changedPartitions)) {
      scheduleWrite(keyPrefix + id, {
        load: () => load([id]),
        getValue: () => Object.values(getState().partitions[id] ?? {}),
      });
    }
    setState(({ partitions }) => ({ partitions: { ...partitions, ...changedPartitions } }));
  }

  function save(draft: RecordDraft<T>): void {
    const id = getPartitionId(draft);
    const key = getKey(draft);
    const partition = getState().partitions[id];
    const updatedAt = getNextUpdatedAt(partition?.[key], Date.now());
    // Validating here keeps one invalid record from making its whole partition unreadable.
    storePartitions({ [id]: { ...partition, [key]: schema.parse({ ...draft, updatedAt }) } });
  }

  function merge(records: readonly T[]): void {
    const { partitions } = getState();
    const changedPartitions: Record<string, Record<string, T>> = {};
    for (const record of records) {
      const id = getPartitionId(record);
      const key = getKey(record);
      if (!isNewerRecord(record, (changedPartitions[id] ?? partitions[id])?.[key])) continue;
      changedPartitions[id] ??= { ...partitions[id] };
      changedPartitions[id][key] = record;
    }
    storePartitions(changedPartitions);
  }

  registerStore({
    retryReads: async () => {
      const { loadStates, historyLoadState } = getState();
      await load(Object.keys(loadStates));
      if (historyLoadState === 'failed') await loadAll();
    },
    reset: () => setState(useStore.getInitialState()),
  });

  return { ...options, useStore, api: useStore, load, loadAll, listPartitionIds, save, merge };
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Partition, StoredRecord } from '@/lib/records';
import { getLoadState, type LoadState, type RecordStore } from '@/stores/persistence';

type LoadedPartitions<T> = { loadState: LoadState; partitions: Record<string, Partition<T>> };

/** Loads `partitionIds` of `store` and subscribes to those partitions only. */
export function usePartitions<T extends StoredRecord>(
  store: RecordStore<T>,
  partitionIds: readonly string[],
): LoadedPartitions<T> {
  const loadState = useStore(store.useStore, (state) => getLoadState(state, partitionIds));
  const partitions = useStore(
    store.useStore,
    useShallow((state) => {
      const selectedPartitions: Record<string, Partition<T>> = {};
      for (const id of partitionIds) {
        const partition = state.partitions[id];
        if (partition) selectedPartitions[id] = partition;
      }
      return selectedPartitions;
    }),
  );

  useEffect(() => {
    if (loadState === 'loading') void store.load(partitionIds);
  }, [store, partitionIds, loadState]);

  return { loadState, partitions };
}

export function combineLoadStates(...loadStates: LoadState[]): LoadState {
  if (loadStates.includes('failed')) return 'failed';
  return loadStates.includes('loading') ? 'loading' : 'loaded';
}

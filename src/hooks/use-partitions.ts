import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Partition, StoredRecord } from '@/lib/records';
import { getLoadState, type LoadState, type RecordStore } from '@/stores/persistence';

type LoadedPartitions<T> = { loadState: LoadState; partitions: Record<string, Partition<T>> };

/** Loads `partitionIds` of `store`, without subscribing to their records. */
export function useLoadState<T extends StoredRecord>(
  store: RecordStore<T>,
  partitionIds: readonly string[],
): LoadState {
  const loadState = useStore(store.api, (state) => getLoadState(state, partitionIds));

  useEffect(() => {
    if (loadState === 'loading') void store.load(partitionIds);
  }, [store, partitionIds, loadState]);

  return loadState;
}

/** Loads `partitionIds` of `store` and subscribes to those partitions only. */
export function usePartitions<T extends StoredRecord>(
  store: RecordStore<T>,
  partitionIds: readonly string[],
): LoadedPartitions<T> {
  const loadState = useLoadState(store, partitionIds);
  const partitions = useStore(
    store.api,
    useShallow((state) => {
      const selectedPartitions: Record<string, Partition<T>> = {};
      for (const id of partitionIds) {
        const partition = state.partitions[id];
        if (partition) selectedPartitions[id] = partition;
      }
      return selectedPartitions;
    }),
  );
  return { loadState, partitions };
}

export function combineLoadStates(...loadStates: LoadState[]): LoadState {
  if (loadStates.includes('failed')) return 'failed';
  return loadStates.includes('loading') ? 'loading' : 'loaded';
}

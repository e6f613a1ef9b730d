import type { RecordStoreState } from '@/stores/persistence';

type LoadStatus = Pick<RecordStoreState<unknown>, 'loadStates'>;

type SubscribableStore = {
  useStore: { subscribe: (listener: (state: LoadStatus, previousState: LoadStatus) => void) => () => void };
};

/** Calls `listener` when `store` changes, except after a failed read: a listener that retries it would loop. */
export function subscribeToRecords(store: SubscribableStore, listener: () => void): () => void {
  return store.useStore.subscribe(({ loadStates }, previousState) => {
    const hasReadFailed =
      loadStates !== previousState.loadStates && Object.values(loadStates).includes('failed');
    if (!hasReadFailed) listener();
  });
}

export { createRecordStore } from './record-store';
export {
  getLoadState,
  SINGLE_PARTITION_ID,
  type LoadState,
  type RecordDraft,
  type RecordStore,
  type RecordStoreState,
} from './record-store-types';
export { acknowledgeQuarantinedKeys, useStorageStatusStore } from './storage-status-store';
export { flushWrites, waitForActiveWrites } from './storage-writer';
export { eraseStorage, resetStores, retryStorageOperations } from './store-registry';
export { createValueStore } from './value-store';

import { clearStorageFaults, failReads } from '@test-support/storage-faults';
import { z } from 'zod';

import { createValueStore, eraseStorage, flushWrites, resetStores, retryStorageOperations } from '.';

const store = createValueStore({
  key: 'options',
  schema: z.object({ first: z.number(), second: z.number() }),
  defaultValue: { first: 0, second: 0 },
});

async function reloadValue() {
  await flushWrites();
  await resetStores();
  await store.load();
  return store.useStore.getState();
}

beforeEach(async () => {
  await eraseStorage();
  store.save({ first: 1 });
  await flushWrites();
  await resetStores();
});

it('keeps the stored fields when another is saved before the read', async () => {
  store.save({ second: 2 });
  expect(await reloadValue()).toEqual({ first: 1, second: 2 });
});

it('does not replace the stored value with defaults after a failed read', async () => {
  failReads('options');
  store.save({ second: 2 });
  await flushWrites();
  clearStorageFaults();
  await retryStorageOperations();
  expect(await reloadValue()).toEqual({ first: 1, second: 2 });
});

it('returns to the default value when storage is erased', async () => {
  await store.load();
  await eraseStorage();
  expect(await reloadValue()).toEqual({ first: 0, second: 0 });
});

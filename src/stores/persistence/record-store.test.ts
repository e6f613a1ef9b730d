import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearStorageFaults, failReads, failWrites } from '@test-support/storage-faults';
import { z } from 'zod';

import { storedRecordFields } from '@/lib/records/record-fields';

import {
  createRecordStore,
  eraseStorage,
  flushWrites,
  resetStores,
  retryStorageOperations,
  useStorageStatusStore,
} from '.';

const store = createRecordStore({
  name: 'notes',
  schema: z.object({ id: z.string(), month: z.string(), text: z.string(), ...storedRecordFields }),
  getKey: (note) => note.id,
  getPartitionId: (note) => note.month,
});

async function restartStores() {
  await flushWrites();
  await resetStores();
}

async function readStoredTexts(month) {
  return JSON.parse(await AsyncStorage.getItem(`notes/${month}`)).data.map(({ text }) => text);
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

const getNote = (month, id) => store.useStore.getState().partitions[month]?.[id];

beforeEach(async () => {
  await eraseStorage();
  store.save({ id: 'a', month: '01', text: 'January' });
  store.save({ id: 'b', month: '02', text: 'February' });
  await restartStores();
  jest.clearAllMocks();
});

describe('saving', () => {
  it('writes only the key of the changed partition', async () => {
    await store.loadAll();
    store.save({ id: 'c', month: '02', text: 'new' });
    await flushWrites();
    expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['notes/02']);
  });

  it('keeps the stored records of a partition that was not loaded', async () => {
    store.save({ id: 'c', month: '01', text: 'new' });
    await flushWrites();
    expect(await readStoredTexts('01')).toEqual(['January', 'new']);
  });

  it('stores a change that is made during a write', async () => {
    await store.load(['01']);
    const writeItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockImplementationOnce((key, text) => {
      store.save({ id: 'a', month: '01', text: 'second' });
      return writeItem(key, text);
    });
    store.save({ id: 'a', month: '01', text: 'first' });
    await flushWrites();
    expect(await readStoredTexts('01')).toEqual(['second']);
  });

  it('raises updatedAt although the clock was set back', async () => {
    await store.load(['01']);
    const previousUpdatedAt = getNote('01', 'a').updatedAt;
    jest.spyOn(Date, 'now').mockReturnValueOnce(0);
    store.save({ id: 'a', month: '01', text: 'edited' });
    expect(getNote('01', 'a').updatedAt).toBeGreaterThan(previousUpdatedAt);
  });

  it('refuses a record that its schema would not read back', () => {
    expect(() => store.save({ id: 'a', month: '01', text: 5 })).toThrow();
  });
});

describe('loading', () => {
  it('reads all partitions in one multiGet', async () => {
    await store.loadAll();
    expect(AsyncStorage.multiGet.mock.calls).toEqual([[['notes/01', 'notes/02']]]);
  });

  it('shares one read between concurrent loads', async () => {
    await Promise.all([store.load(['01']), store.load(['01'])]);
    expect(AsyncStorage.multiGet).toHaveBeenCalledTimes(1);
  });
});

describe('merging', () => {
  it.each([
    ['newer', 1, 'merged'],
    ['equally old', 0, 'January'],
    ['older', -1, 'January'],
  ])('given a record that is %s', async (_, offset, expectedText) => {
    await store.loadAll();
    store.merge([{ id: 'a', month: '01', text: 'merged', updatedAt: getNote('01', 'a').updatedAt + offset }]);
    await flushWrites();
    expect(await readStoredTexts('01')).toEqual([expectedText]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id"'],
  ['a record of another shape', '{"version":1,"data":[{"id":1}]}'],
  ['a newer format version', '{"version":2,"data":[]}'],
])('a value that is %s', (_, text) => {
  beforeEach(() => AsyncStorage.setItem('notes/01', text));

  it('is moved to a quarantine key', async () => {
    await store.loadAll();
    const quarantineKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('quarantine/'));
    expect(await AsyncStorage.getItem(quarantineKey)).toBe(text);
  });

  it('does not keep other partitions from loading', async () => {
    await store.loadAll();
    expect(getNote('02', 'b').text).toBe('February');
  });

  it('stays in place if the quarantine key cannot be written', async () => {
    failWrites();
    await store.loadAll();
    expect(await AsyncStorage.getItem('notes/01')).toBe(text);
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    failReads('notes/01');
    await store.loadAll();
  });

  it('loads the other partitions', () => {
    expect(store.useStore.getState().loadStates).toEqual({ '01': 'failed', '02': 'loaded' });
  });

  it('does not write to the unread key', async () => {
    store.save({ id: 'c', month: '01', text: 'new' });
    await flushWrites();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  it('stores old and new records once the read succeeds', async () => {
    store.save({ id: 'c', month: '01', text: 'new' });
    await flushWrites();
    clearStorageFaults();
    await retryStorageOperations();
    expect(await readStoredTexts('01')).toEqual(['January', 'new']);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    failWrites();
    store.save({ id: 'a', month: '01', text: 'edited' });
    await flushWrites();
  });

  it('reports the key as unsaved', () => {
    expect(useStorageStatusStore.getState().unsavedKeys).toEqual(['notes/01']);
  });

  it('stores the change on a retry that overlaps another failing write', async () => {
    clearStorageFaults();
    const write = createDeferred();
    AsyncStorage.setItem.mockReturnValueOnce(write.promise);
    void flushWrites();
    const retry = retryStorageOperations();
    await new Promise(setImmediate);
    write.reject(new Error('disk full'));
    await retry;
    expect(await readStoredTexts('01')).toEqual(['edited']);
  });

  it('stores the change on retry', async () => {
    clearStorageFaults();
    await retryStorageOperations();
    expect(await readStoredTexts('01')).toEqual(['edited']);
  });
});

describe('erasing', () => {
  async function eraseDuringRead() {
    const rows = await AsyncStorage.multiGet(['notes/01']);
    const read = createDeferred();
    AsyncStorage.multiGet.mockReturnValueOnce(read.promise);
    const load = store.load(['01']);
    await eraseStorage();
    read.resolve(rows);
    await load;
  }

  it('is not undone by a read in progress', async () => {
    await eraseDuringRead();
    expect(getNote('01', 'a')).toBeUndefined();
  });

  it('keeps a read in progress from quarantining an erased value', async () => {
    await AsyncStorage.setItem('notes/01', 'corrupt');
    await eraseDuringRead();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('is not undone by a change made during the removal', async () => {
    await store.loadAll();
    const removeKeys = AsyncStorage.multiRemove.getMockImplementation();
    AsyncStorage.multiRemove.mockImplementationOnce(async (keys) => {
      await removeKeys(keys);
      store.save({ id: 'c', month: '01', text: 'new' });
    });
    await eraseStorage();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stores a change made during a removal that fails', async () => {
    AsyncStorage.multiRemove.mockImplementationOnce(async () => {
      store.save({ id: 'c', month: '01', text: 'new' });
      throw new Error('removal failed');
    });
    await expect(eraseStorage()).rejects.toThrow('removal failed');
    expect(await readStoredTexts('01')).toEqual(['January', 'new']);
  });
});

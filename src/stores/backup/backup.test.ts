import { createStandIns } from '@dev/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordDraftsArbitrary } from '@test-support/backup-arbitrary';
import backupV1 from '@test-support/fixtures/backup-v1.json';
import storageV1 from '@test-support/fixtures/storage-v1.json';
import { clearStorageFaults, failReads } from '@test-support/storage-faults';
import fc from 'fast-check';

import { parseBackup } from '@/lib/backup';
import { registerServices } from '@/services';

import { khatmaPlanStore } from '../khatma-store';
import { eraseStorage, flushWrites, resetStores } from '../persistence';
import { prayerLogStore } from '../prayer-log-store';
import { RECORD_STORES } from './backup-stores';
import { exportBackup } from './export-backup';
import { importBackup } from './import-backup';

const standIns = createStandIns();
const DHUHR = { date: '2027-01-07', prayer: 'dhuhr' };

/** Restarts and exports, so that the result holds only what is stored. */
async function exportStoredData(includesMuhasaba = true) {
  await flushWrites();
  await resetStores();
  await exportBackup({ includesMuhasaba });
  return JSON.parse(standIns.files.sharedFiles.at(-1).text);
}

const importData = (data) => importBackup(parseBackup(JSON.stringify(data)).backup);

beforeEach(async () => {
  jest.useFakeTimers({ now: backupV1.exportedAt });
  registerServices(standIns);
  await eraseStorage();
});

it('opens storage format 1 whole', async () => {
  await AsyncStorage.multiSet(Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]));
  expect(await exportStoredData()).toEqual(backupV1);
});

it('imports backup format 1 whole', async () => {
  await importData(backupV1);
  expect(await exportStoredData()).toEqual(backupV1);
});

it('restores identical records on a fresh install', async () => {
  await fc.assert(
    fc.asyncProperty(recordDraftsArbitrary, async (draftsBySection) => {
      await eraseStorage();
      for (const [name, drafts] of Object.entries(draftsBySection)) drafts.forEach(RECORD_STORES[name].save);
      const exported = await exportStoredData();
      await eraseStorage();
      await importData(exported);
      expect(await exportStoredData()).toEqual(exported);
    }),
    { seed: 1448, numRuns: 50 },
  );
});

it('leaves all muhasaba out of an export on request', async () => {
  await importData(backupV1);
  expect(await exportStoredData(false)).toEqual({
    ...backupV1,
    covenants: [],
    deedEntries: [],
    weeklyReviews: [],
    reviewDrafts: {},
  });
});

it('exports nothing if a key cannot be read', async () => {
  await importData(backupV1);
  await resetStores();
  failReads('prayer-logs/2026-12');
  expect(await exportBackup({ includesMuhasaba: true })).toBe('unread');
});

it('changes nothing on a second import', async () => {
  await importData(backupV1);
  jest.advanceTimersByTime(1000);
  await importData(backupV1);
  expect(await exportStoredData()).toEqual({ ...backupV1, exportedAt: Date.now() });
});

it.each([
  ['newer', 1000, 'home'],
  ['older', -1000, 'mosque'],
])('resolves a conflict with a %s local record', async (_, offsetMs, expectedStatus) => {
  jest.setSystemTime(backupV1.exportedAt + offsetMs);
  prayerLogStore.save({ ...DHUHR, status: 'home', loggedAt: 1 });
  await importData(backupV1);
  expect((await exportStoredData()).prayerLogs).toContainEqual(
    expect.objectContaining({ ...DHUHR, status: expectedStatus }),
  );
});

it('does not restore a record that was deleted after the export', async () => {
  await importData(backupV1);
  prayerLogStore.save({ ...DHUHR, status: 'mosque', loggedAt: 1, isDeleted: true });
  await importData(backupV1);
  expect((await exportStoredData()).prayerLogs).toContainEqual(
    expect.objectContaining({ ...DHUHR, isDeleted: true }),
  );
});

it('leaves one khatma active', async () => {
  khatmaPlanStore.save({ ...backupV1.khatmaPlans[1], id: 'local-plan' });
  await importData(backupV1);
  expect((await exportStoredData()).khatmaPlans.filter(({ state }) => state === 'active')).toHaveLength(1);
});

it.each([0, 3, 8, 12])(
  'completes an import that was interrupted after %i writes when it is repeated',
  async (writeCount) => {
    const writeItem = AsyncStorage.setItem.getMockImplementation();
    let remainingWriteCount = writeCount;
    AsyncStorage.setItem.mockImplementation((key, text) =>
      remainingWriteCount-- > 0 ? writeItem(key, text) : Promise.reject(new Error('process ended')),
    );
    expect(await importData(backupV1)).toBe('unsaved');
    await resetStores();
    clearStorageFaults();

    await importData(backupV1);
    expect(await exportStoredData()).toEqual(backupV1);
  },
);

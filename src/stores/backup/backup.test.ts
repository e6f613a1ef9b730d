import { createStandIns } from '@dev/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordDraftsArbitrary } from '@test-support/backup-arbitrary';
import backupV1 from '@test-support/fixtures/backup-v1.json';
import storageV1 from '@test-support/fixtures/storage-v1.json';
import { clearStorageFaults, failReads } from '@test-support/storage-faults';
import fc from 'fast-check';

import { parseBackup } from '@/lib/backup';
import { registerServices } from '@/services';

import { excusedPeriodStore, getExcusedPeriods } from '../excused-period-store';
import { khatmaPlanStore } from '../khatma-store';
import { changeLocation } from '../location-actions';
import { chooseInitialLocation, useOnboardingStore } from '../onboarding';
import { eraseStorage, flushWrites, resetStores } from '../persistence';
import { prayerLogStore } from '../prayer-log-store';
import { updateSettings } from '../settings-store';
import { showToast, useToastStore } from '../toast-store';
import { RECORD_STORES } from './backup-stores';
import { eraseLocalData } from './erase-local-data';
import { exportBackup } from './export-backup';
import { importBackup, pickBackup } from './import-backup';

const standIns = createStandIns();
const DHUHR = { date: '2027-01-07', prayer: 'dhuhr' };

/** Restarts and exports, so that the result holds only what is stored. */
async function exportStoredData(includesMuhasaba = true) {
  await flushWrites();
  await resetStores();
  await exportBackup({ includesMuhasaba });
  return JSON.parse(standIns.files.sharedFiles.at(-1).text);
}

const importData = async (data) => importBackup((await parseBackup(JSON.stringify(data))).backup);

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

it('keeps changes of settings and city made while the clock is behind the backup’s', async () => {
  jest.setSystemTime(backupV1.exportedAt - 1000);
  await importData(backupV1);
  updateSettings({ theme: 'light' });
  changeLocation({ ...backupV1.location, lat: 31 });
  await importData(backupV1);
  expect(await exportStoredData()).toMatchObject({ settings: { theme: 'light' }, location: { lat: 31 } });
});

it('does not reopen an excused period that the user entered again and ended', async () => {
  const [period] = backupV1.excusedPeriods;
  jest.advanceTimersByTime(1000);
  excusedPeriodStore.save({ ...period, id: 'local-period' });
  await importData({ ...backupV1, excusedPeriods: [{ ...period, end: null }] });
  expect(getExcusedPeriods()).toMatchObject([{ id: 'local-period' }]);
});

it('keeps page entries whose plan is missing', async () => {
  await importData({ ...backupV1, khatmaPlans: [] });
  expect((await exportStoredData()).pageEntries).toEqual(backupV1.pageEntries);
});

it('reports a file picker that fails', async () => {
  jest.spyOn(standIns.files, 'pickFile').mockRejectedValueOnce(new Error('provider failed'));
  expect(await pickBackup()).toEqual({ error: { cause: 'unreadable' } });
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

describe('eraseLocalData', () => {
  it('leaves nothing of an import that is in progress', async () => {
    let erasure;
    await importBackup(backupV1, () => (erasure ??= eraseLocalData()));
    await erasure;
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('removes the location chosen during onboarding', async () => {
    chooseInitialLocation(backupV1.location);
    await eraseLocalData();
    expect(useOnboardingStore.getState().location).toBeNull();
  });

  it('removes a toast whose undo action would save an erased record', async () => {
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });
    await eraseLocalData();
    expect(useToastStore.getState().toast).toBeNull();
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import backupV1 from '@test-support/fixtures/backup-v1.json';
import { advanceTime, pressControl, renderApp } from '@test-support/render-app';
import { act, screen } from 'expo-router/testing-library';

import { PRAYERS } from '@/lib/prayer-times';
import { listDates } from '@/lib/time';

const BACKUP_TEXT = JSON.stringify(backupV1);
const readStorage = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

async function pickFile(pickedText, pickedByteCount) {
  await renderApp({
    path: '/settings',
    prepare: ({ files }) => Object.assign(files, { pickedText, pickedByteCount }),
  });
  const storageBefore = await readStorage();
  await pressControl('Import a backup');
  return storageBefore;
}

/** Returns the function that lets the write finish. */
function delayNextWrite() {
  let finishWrite;
  const write = new Promise((resolve) => (finishWrite = resolve));
  jest.mocked(AsyncStorage.setItem).mockReturnValueOnce(write);
  return async () => finishWrite();
}

describe('export', () => {
  it('shares one dated file', async () => {
    const { files } = await renderApp({ path: '/settings' });
    await pressControl('Export a backup');
    await pressControl('Export');
    expect(files.sharedFiles.map(({ fileName }) => fileName)).toEqual(['deemah-backup-2027-01-10.json']);
  });

  it('includes muhasaba once the user turns it on', async () => {
    const { files } = await renderApp({ path: '/settings', sample: 'one-month' });
    await pressControl('Export a backup');
    await pressControl(/^Include muhasaba/, 'switch');
    await pressControl('Export');
    expect(JSON.parse(files.sharedFiles[0].text).covenants).toHaveLength(31);
  });

  it('reports a share sheet that fails', async () => {
    const { files } = await renderApp({ path: '/settings' });
    files.shareJsonFile = () => Promise.reject(new Error('disk full'));
    await pressControl('Export a backup');
    await pressControl('Export');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be created or shared/);
  });
});

describe('import', () => {
  it('shows what the file holds before it changes anything', async () => {
    const storageBefore = await pickFile(BACKUP_TEXT);
    expect(screen.getByText('Backup from 8 January 2027')).toBeOnTheScreen();
    expect(await readStorage()).toEqual(storageBefore);
  });

  it.each(['Export a backup', 'Erase all local data'])(
    'disables "%s" while a file is checked',
    async (name) => {
      const { files } = await renderApp({ path: '/settings' });
      files.pickFile = async () => ({ byteCount: 1, readText: () => new Promise(() => undefined) });
      await pressControl('Import a backup');
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('shows the merged logs on Today', async () => {
    await pickFile(BACKUP_TEXT);
    await pressControl('Merge records');
    await pressControl('Back');
    expect(screen.getByRole('radio', { name: 'Thursday: 1 of 5 prayed' })).toBeOnTheScreen();
  });

  it('shows the progress while a write is pending', async () => {
    await pickFile(BACKUP_TEXT);
    const finishWrite = delayNextWrite();
    await pressControl('Merge records');
    expect(screen.getByRole('progressbar', { name: /^Merging your records… \d+%$/ })).toBeOnTheScreen();
    await act(finishWrite);
  });

  it('keeps the sheet open until the merge ends', async () => {
    await pickFile(BACKUP_TEXT);
    const finishWrite = delayNextWrite();
    await pressControl('Merge records');
    await pressControl('Close');
    expect(screen.getByText('Backup from 8 January 2027')).toBeOnTheScreen();
    await act(finishWrite);
  });

  it('restores the streak on a phone that was onboarded today', async () => {
    const prayerLogs = listDates('2026-11-01', '2027-01-09').flatMap((date) =>
      PRAYERS.map((prayer) => ({ date, prayer, status: 'home', loggedAt: 1, updatedAt: 1 })),
    );
    await pickFile(JSON.stringify({ ...backupV1, prayerLogs, excusedPeriods: [] }));
    await pressControl('Merge records');
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Streak: 70 days' })).toBeOnTheScreen();
  });

  it.each([
    ['a truncated file', BACKUP_TEXT.slice(0, 500), undefined, /incomplete, damaged/],
    ['another app’s JSON', '{"notes":[]}', undefined, /not a Deemah backup/],
    ['a newer version', '{"app":"deemah","version":2}', undefined, /newer version/],
    ['an impossible date', BACKUP_TEXT.replace('2026-12-31', '2027-02-30'), undefined, /invalid date/],
    ['a file over 50 MB', BACKUP_TEXT, 50_000_001, /larger than 50 MB/],
  ])('refuses %s, names the cause and changes nothing', async (_, text, byteCount, expectedMessage) => {
    const storageBefore = await pickFile(text, byteCount);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readStorage()).toEqual(storageBefore);
  });
});

describe('erasing all local data', () => {
  let standIns;

  beforeEach(async () => {
    standIns = await renderApp({ path: '/settings', sample: 'one-month' });
    await advanceTime(2000);
    expect(standIns.notifications.pending.size).toBeGreaterThan(0);
    await pressControl('Erase all local data');
    await pressControl('Erase everything');
    await advanceTime(2000);
  });

  it('leaves no stored key', async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('cancels the alerts', () => {
    expect(standIns.notifications.pending.size).toBe(0);
  });

  it('clears the widgets', () => {
    expect(JSON.stringify(standIns.widgets.timeline)).not.toContain('Riyadh');
  });

  it('leads through onboarding to an empty Today', async () => {
    await pressControl('English', 'radio');
    for (const name of ['Continue', 'Use my location', 'Continue', 'Not now']) await pressControl(name);
    expect(screen.getByRole('button', { name: 'Streak: 0 days' })).toBeOnTheScreen();
  });
});

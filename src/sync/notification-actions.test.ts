import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOW, restartWithoutScreen, startSync } from '@test-support/notification-sync-harness';
import { clearStorageFaults, failReads, failWrites } from '@test-support/storage-faults';

import { DAY_MS, HOUR_MS } from '@/lib/time';
import { eraseStorage } from '@/stores/persistence';
import { logPrayer, subscribeToPrayerLogging } from '@/stores/prayer-log-store';
import { updateSettingsGroup } from '@/stores/settings-store';
import { useToastStore } from '@/stores/toast-store';

const DHUHR = { date: '2027-01-10', prayer: 'dhuhr' };
const DHUHR_ID = 'adhan/2027-01-10/dhuhr';
let notifications;

function sendAction(action, id = DHUHR_ID) {
  return notifications.handlers.onResponse({
    id,
    action,
    deliveredAt: NOW - HOUR_MS,
    opensApp: false,
    data: {},
  });
}

async function readStoredLogs() {
  return JSON.parse(await AsyncStorage.getItem('prayer-logs/2027-01'))?.data ?? [];
}

beforeEach(async () => {
  ({ notifications } = await startSync());
});

it('stores the log and dismisses the alert before the handler resolves, with no screen', async () => {
  await restartWithoutScreen();

  await sendAction('mosque');

  expect(await readStoredLogs()).toMatchObject([{ ...DHUHR, status: 'mosque' }]);
  expect(notifications.dismissedIds).toEqual([DHUHR_ID]);
});

it.each([1, 9, 70])('logs the alert’s own date when it is answered %i days later', async (dayCount) => {
  await restartWithoutScreen();
  jest.setSystemTime(NOW + dayCount * DAY_MS);

  await sendAction('home');

  expect(await readStoredLogs()).toMatchObject([{ ...DHUHR, status: 'home' }]);
});

it('logs a prayer that was moved later after its alert', async () => {
  jest.setSystemTime(notifications.pending.get('adhan/2027-01-10/asr').instant);
  updateSettingsGroup('offsets', { asr: 20 });

  await sendAction('home', 'adhan/2027-01-10/asr');

  expect(await readStoredLogs()).toMatchObject([{ prayer: 'asr', status: 'home' }]);
});

it('applies an action once when it is reported again, also after a restart', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToPrayerLogging(listener);

  await Promise.all([sendAction('mosque'), sendAction('mosque')]);
  await restartWithoutScreen();
  await sendAction('mosque');
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['changed', 'missed', { status: 'missed' }],
  ['cleared', null, { isDeleted: true }],
])('keeps a log that the user %s after the alert', async (_, status, expectedLog) => {
  logPrayer(DHUHR, 'home');
  logPrayer(DHUHR, status);

  await sendAction('mosque');

  expect(await readStoredLogs()).toMatchObject([expectedLog]);
});

it.each(['settings', 'prayer-logs/2027-01'])(
  'keeps the action and its alert until %s can be read',
  async (key) => {
    await restartWithoutScreen();
    failReads(key);
    await sendAction('mosque');
    expect(notifications.dismissedIds).toEqual([]);

    clearStorageFaults();
    await notifications.handlers.onBackgroundRefresh();

    expect(await readStoredLogs()).toMatchObject([{ ...DHUHR, status: 'mosque' }]);
  },
);

it('keeps the alert until the log is written', async () => {
  await restartWithoutScreen();
  failWrites();
  await sendAction('mosque');
  expect(notifications.dismissedIds).toEqual([]);

  clearStorageFaults();
  await notifications.handlers.onBackgroundRefresh();

  expect(await readStoredLogs()).toHaveLength(1);
  expect(notifications.dismissedIds).toEqual([DHUHR_ID]);
});

it.each(['test', 'adhan/2027-13-40/dhuhr', 'adhan/2027-01-10/sunrise'])(
  'ignores an action on %s',
  async (id) => {
    await sendAction('mosque', id);

    expect(await readStoredLogs()).toEqual([]);
  },
);

it('stores nothing after all data is erased', async () => {
  await eraseStorage();

  await sendAction('mosque');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('dismisses the alert of a prayer that is logged in the app', () => {
  logPrayer(DHUHR, 'home');

  expect(notifications.dismissedIds).toContain(DHUHR_ID);
});

it('confirms Friday’s noon prayer at home as Dhuhr', async () => {
  const id = 'adhan/2027-01-08/dhuhr';

  await notifications.handlers.onResponse({ id, action: 'home', deliveredAt: 0, opensApp: true, data: {} });

  expect(useToastStore.getState().toast.message).toBe('Dhuhr logged at home');
});

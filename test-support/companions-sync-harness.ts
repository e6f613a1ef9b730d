import { seedSampleData } from '@dev/sample-data';
import { createStandIns } from '@dev/stand-ins';

import { registerServices } from '@/services';
import { useCompanionsStatusStore } from '@/stores/companions-status-store';
import { hydrateStores } from '@/stores/launch-store';
import { resetStores } from '@/stores/persistence';
import { logPrayer } from '@/stores/prayer-log-store';
import { hideToast, useToastStore } from '@/stores/toast-store';
import { startCompanionsSync } from '@/sync/companions-sync';
import { startOutboxSync } from '@/sync/outbox-sync';
import { combineStopFunctions } from '@/sync/stop-functions';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

export const USER_ID = 'testMain';
export const FAJR = { date: '2027-01-10', prayer: 'fajr' } as const;
export const DHUHR = { date: '2027-01-10', prayer: 'dhuhr' } as const;

/** Both are replaced before each test. */
export let standIns;
export let backend;
let stopSync;

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
export const getToastMessage = () => useToastStore.getState().toast?.message;
export const listRequests = (name) =>
  backend.requests.filter((request) => request.name === name).map(({ args }) => args);
export const listOwnRows = () =>
  backend.store.getState().sharedPrayers.filter((row) => row.userId === USER_ID);

export async function launchSync({ hasScreen = true } = {}) {
  await advanceTime();
  stopSync?.();
  await resetStores();
  hideToast();
  await hydrateStores();
  stopSync = combineStopFunctions([startOutboxSync(), ...(hasScreen ? [startCompanionsSync()] : [])]);
  await advanceTime();
}

export async function signIn() {
  await standIns.signInSampleUser();
  await advanceTime();
  backend.requests.length = 0;
}

export async function logStatus(ref, status) {
  logPrayer(ref, status);
  await advanceTime();
}

export async function setBackendState(update) {
  backend.store.setState(update);
  await advanceTime();
}

export async function setOnline(isOnline) {
  standIns.connectivity.setOnline(isOnline);
  await advanceTime();
}

export async function setListenerState(listenerState) {
  useCompanionsStatusStore.setState({ listenerState });
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T13:38:00+03:00') });
  await seedSampleData({ sample: 'empty', language: 'en' });
  standIns = createStandIns();
  backend = standIns.companionsBackend;
  registerServices(standIns);
  await launchSync();
});

afterEach(() => {
  stopSync();
  stopSync = undefined;
});

import { TEST_PASSWORD } from '@dev/emulators/test-logins';
import { seedSampleData } from '@dev/sample-data';
import { createChallenge, createCompanionship } from '@dev/sample-data/companions';
import { createStandIns } from '@dev/stand-ins';

import { registerServices } from '@/services';
import {
  deleteAccount,
  signInWithPassword,
  signOut,
  signOutForErasure,
  signUp,
  useAccountStore,
} from '@/stores/account-store';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';
import { useCompanionsStatusStore } from '@/stores/companions-status-store';
import { saveExcusedPeriod } from '@/stores/excused-period-store';
import { hydrateStores } from '@/stores/launch-store';
import { addTap, getOutbox, useOutboxStore } from '@/stores/outbox-store';
import { resetStores } from '@/stores/persistence';
import { logPrayer, prayerLogStore } from '@/stores/prayer-log-store';
import { changeVisibility, createProfile } from '@/stores/prayer-sharing';
import { updateSettings } from '@/stores/settings-store';
import { hideToast, useToastStore } from '@/stores/toast-store';

import { combineStopFunctions } from './app-state';
import { startCompanionsSync } from './companions-sync';
import { startOutboxSync } from './outbox-sync';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const USER_ID = 'testMain';
const FAJR = { date: '2027-01-10', prayer: 'fajr' } as const;
const DHUHR = { date: '2027-01-10', prayer: 'dhuhr' } as const;

let standIns;
let backend;
let stopSync;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getToast = () => useToastStore.getState().toast?.message;
const listRequests = (name) =>
  backend.requests.filter((request) => request.name === name).map(({ args }) => args);
const listOwnRows = () => backend.store.getState().sharedPrayers.filter((row) => row.userId === USER_ID);

async function launchSync({ hasScreen = true } = {}) {
  await advanceTime();
  stopSync?.();
  await resetStores();
  hideToast();
  await hydrateStores();
  stopSync = combineStopFunctions([startOutboxSync(), ...(hasScreen ? [startCompanionsSync()] : [])]);
  await advanceTime();
}

async function signIn() {
  await standIns.signInSampleUser();
  await advanceTime();
  backend.requests.length = 0;
}

async function logStatus(ref, status) {
  logPrayer(ref, status);
  await advanceTime();
}

async function setBackendState(update) {
  backend.store.setState(update);
  await advanceTime();
}

async function setOnline(isOnline) {
  standIns.connectivity.setOnline(isOnline);
  await advanceTime();
}

async function setListenerState(listenerState) {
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

describe('without an account', () => {
  it('never loads the backend and queues nothing', async () => {
    const loadBackend = jest.spyOn(standIns, 'loadCompanionsBackend');
    await launchSync();
    await logStatus(FAJR, 'mosque');
    await signOutForErasure();
    await advanceTime(60_000);
    expect(loadBackend).not.toHaveBeenCalled();
    expect(useOutboxStore.getState().outboxesByUser).toEqual({});
  });

  it('uploads the last 7 days when a profile is created with sharing on', async () => {
    prayerLogStore.save({ date: '2027-01-03', prayer: 'isha', status: 'home', loggedAt: 0 });
    await logStatus({ date: '2027-01-04', prayer: 'isha' }, 'home');
    await signUp('test_main@example.test', 'password');
    await createProfile(USER_ID, 'name', 'all');
    await advanceTime();
    expect(listOwnRows().map(({ date }) => date)).toEqual(['2027-01-04']);
  });
});

describe('the outbox', () => {
  beforeEach(signIn);

  it('sends only the id, date, prayer and status of a log', async () => {
    await logStatus(FAJR, 'mosque');
    expect(backend.requests).toEqual([
      { name: 'setSharedPrayer', args: [{ userId: USER_ID, ...FAJR, status: 'mosque' }] },
    ]);
  });

  it.each([['missed'], [null]])(
    'deletes the row of a prayer changed to %s under prayedOnly',
    async (status) => {
      await logStatus(FAJR, 'mosque');
      await logStatus(FAJR, status);
      expect(listOwnRows()).toEqual([]);
    },
  );

  it('deletes the row of a prayer that becomes excused, and names no unlogged prayer', async () => {
    await logStatus(FAJR, 'mosque');
    saveExcusedPeriod({ start: { date: '2027-01-08', prayer: 'fajr' }, end: null });
    await advanceTime();
    expect(listRequests('deleteSharedPrayer')).toEqual([[{ userId: USER_ID, ...FAJR }]]);
  });

  it('makes no request for a log while the visibility is none', async () => {
    await changeVisibility('none');
    await logStatus(FAJR, 'mosque');
    expect(backend.requests.map(({ name }) => name)).toEqual(['updateProfile']);
  });

  it('sends a raised visibility before the prayers that it permits', async () => {
    await setOnline(false);
    await logStatus(FAJR, 'missed');
    await changeVisibility('all');
    await setOnline(true);
    expect(backend.requests.map(({ name }) => name)).toEqual(['updateProfile', 'setSharedPrayer']);
  });

  it('deletes nothing when a phone without logs raises the visibility', async () => {
    await changeVisibility('all');
    await advanceTime();
    expect(backend.requests.map(({ name }) => name)).toEqual(['updateProfile']);
  });

  it('uploads the earlier Fajr prayers of an open challenge when the visibility is raised', async () => {
    for (const prayer of ['fajr', 'isha'])
      prayerLogStore.save({ date: '2026-12-30', prayer, status: 'mosque', loggedAt: 0 });
    await changeVisibility('all');
    await advanceTime();
    expect(listOwnRows()).toEqual([
      { userId: USER_ID, date: '2026-12-30', prayer: 'fajr', status: 'mosque' },
    ]);
  });

  it('keeps offline logs across a restart and sends the latest status once', async () => {
    await setOnline(false);
    await logStatus(FAJR, 'home');
    await logStatus(FAJR, 'mosque');
    await launchSync();
    await setOnline(true);
    await advanceTime(60_000);
    expect(listRequests('setSharedPrayer')).toEqual([[{ userId: USER_ID, ...FAJR, status: 'mosque' }]]);
  });

  it('sends only the final state of a prayer changed while a network did not reach the server', async () => {
    await setListenerState('stale');
    await logStatus(FAJR, 'mosque');
    await advanceTime(90_000);
    saveExcusedPeriod({ start: FAJR, end: null });
    await advanceTime();
    await setListenerState('live');
    expect(backend.requests.map(({ name }) => name)).toEqual(['deleteSharedPrayer']);
  });

  it.each([
    ['discards a raised', 'all', null],
    ['keeps a lowered', 'none', 'none'],
  ])('%s visibility that is unsent at sign-out', async (_title, visibility, expected) => {
    await setOnline(false);
    await changeVisibility(visibility);
    await signOut();
    expect(getOutbox(USER_ID).visibility).toBe(expected);
  });

  it('queues a prayer logged without a screen and sends it at the next launch', async () => {
    await launchSync({ hasScreen: false });
    await logStatus(DHUHR, 'home');
    expect(backend.requests).toEqual([]);
    await launchSync();
    expect(listOwnRows()).toEqual([{ userId: USER_ID, ...DHUHR, status: 'home' }]);
  });

  it('sends a prayer again if it changed while its write was in flight', async () => {
    let finishWrite;
    backend.overrides.setSharedPrayer = new Promise((resolve) => (finishWrite = resolve));
    await logStatus(FAJR, 'home');
    await logStatus(FAJR, 'mosque');
    finishWrite();
    await advanceTime();
    expect(listOwnRows().map(({ status }) => status)).toEqual(['mosque']);
  });

  it('retries a write that timed out on a timer', async () => {
    backend.overrides.setSharedPrayer = 'timeout';
    await logStatus(FAJR, 'home');
    backend.overrides = {};
    await advanceTime(30_000);
    expect(listOwnRows()).toHaveLength(1);
  });

  it('drops a refused write with a message', async () => {
    backend.overrides.setSharedPrayer = 'refused';
    await logStatus(FAJR, 'home');
    await advanceTime(60_000);
    expect(listRequests('setSharedPrayer')).toHaveLength(1);
    expect(getToast()).toMatch(/did not accept one of your prayers/);
  });

  it('keeps the queue of a signed-out user from the next account, and sends it at their return', async () => {
    await setOnline(false);
    await logStatus(FAJR, 'home');
    await signOut();
    await setOnline(true);
    await signUp('other@example.test', 'password');
    await createProfile('other', 'other', 'none');
    await advanceTime(60_000);
    expect(listRequests('setSharedPrayer')).toEqual([]);

    await signOut();
    await signIn();
    expect(listOwnRows()).toHaveLength(1);
  });

  it('reports a burst of taps as one absolute count', async () => {
    for (let tapIndex = 0; tapIndex < 10; tapIndex += 1) addTap(USER_ID, 'istighfar');
    await advanceTime(60_000);
    expect(listRequests('reportChallengeCount')).toEqual([
      [{ challengeId: 'istighfar', installationId: expect.any(String), count: 10 }],
    ]);
  });

  it('drops the taps of a challenge that has ended', async () => {
    backend.overrides.reportChallengeCount = 'challengeClosed';
    addTap(USER_ID, 'istighfar');
    await advanceTime(60_000);
    expect(getOutbox(USER_ID).taps.istighfar).toEqual({ count: 0, reportedCount: 0 });
  });

  it('is deleted with the account', async () => {
    addTap(USER_ID, 'istighfar');
    await deleteAccount(USER_ID);
    expect(useOutboxStore.getState().outboxesByUser).toEqual({});
  });
});

describe('the session', () => {
  beforeEach(signIn);

  it('resets a stale connection when the network returns', async () => {
    const resetConnection = jest.spyOn(backend, 'resetConnection');
    await setOnline(false);
    await setListenerState('stale');
    await setOnline(true);
    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  it('keeps the profile when the same user signs in again', async () => {
    const { account, profile } = useAccountStore.getState();
    backend.signInWithPassword = async () => account;
    await signInWithPassword(account.email, TEST_PASSWORD);
    expect(useAccountStore.getState().profile).toEqual(profile);
  });

  it('stores the push token', () => {
    expect(backend.store.getState().profile.pushToken).toMatch(/^dev-push-token/);
  });

  it('invalidates the push token at sign-out', async () => {
    await signOut();
    expect(standIns.push.token).toBeNull();
  });

  it('requests no push token from a server without push', async () => {
    const register = jest.spyOn(standIns.push, 'register');
    backend.getCapabilities = async () => ({ isCodeSignInAvailable: true, isPushAvailable: false });
    await launchSync();
    expect(register).not.toHaveBeenCalled();
  });

  it('copies a changed language to the profile', async () => {
    updateSettings({ language: 'ar' });
    await advanceTime();
    expect(listRequests('updateProfile')).toEqual([[USER_ID, { language: 'ar', timeZone: 'Asia/Riyadh' }]]);
  });

  it('does not overwrite a language that another phone set', async () => {
    await setBackendState(({ profile }) => ({ profile: { ...profile, language: 'ar' } }));
    await advanceTime(60_000);
    expect(backend.requests).toEqual([]);
  });

  it('signs out and forgets the companions when the account is deleted elsewhere', async () => {
    await setBackendState({ profile: null });
    expect(useAccountStore.getState().account).toBeNull();
    expect(useSnapshotStore.getState().statusesByCompanion).toEqual({});
  });

  it('forgets the prayers of a removed companion', async () => {
    await setBackendState({ companionships: [createCompanionship('prayed_only', 'accepted')] });
    expect(Object.keys(useSnapshotStore.getState().statusesByCompanion)).toEqual(['prayedOnly']);
  });

  it('keeps the snapshot and its time when a listener reports from its cache', async () => {
    const snapshot = useSnapshotStore.getState();
    for (const name of ['watchCompanionships', 'watchMessages', 'watchChallenges']) {
      backend[name] = (observer) => {
        observer.onValue([], { isFromCache: true });
        return () => undefined;
      };
    }
    await advanceTime(60_000);
    await launchSync();
    expect(useSnapshotStore.getState()).toEqual(snapshot);
  });
});

describe('an arrival', () => {
  beforeEach(signIn);

  const createMessage = () => ({
    id: 'new',
    senderId: 'sharesAll',
    type: 'dua',
    presetId: 'acceptance',
    note: '',
    sentAt: Date.now(),
  });

  it('is not announced for what existed at sign-in', () => {
    expect(getToast()).toBeUndefined();
  });

  it.each([
    ['messages', createMessage, 'A du‘a from shares_all: May Allah accept your prayer'],
    ['companionships', () => createCompanionship('newcomer', 'incoming'), 'would like to be your companion'],
    [
      'challenges',
      () => createChallenge({ id: 'new', title: 'New', membership: 'invited' }),
      'invited you to a challenge',
    ],
  ])('in %s is announced once, also across a restart', async (listName, createItem, expected) => {
    await setBackendState((state) => ({ [listName]: [createItem(), ...state[listName]] }));
    expect(getToast()).toContain(expected);
    await launchSync();
    expect(getToast()).toBeUndefined();
  });

  it('is announced at the next launch if the app was closed', async () => {
    await launchSync({ hasScreen: false });
    await setBackendState(({ messages }) => ({ messages: [createMessage(), ...messages] }));
    await launchSync();
    expect(getToast()).toContain('A du‘a from shares_all');
  });
});

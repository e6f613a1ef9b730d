import { TEST_PASSWORD } from '@dev/emulators/test-logins';
import { createCompanionship } from '@dev/sample-data/companions';
import {
  advanceTime,
  backend,
  FAJR,
  launchSync,
  listOwnRows,
  listRequests,
  logStatus,
  setBackendState,
  setListenerState,
  setOnline,
  signIn,
  standIns,
  USER_ID,
} from '@test-support/companions-sync-harness';

import {
  signInWithPassword,
  signOut,
  signOutForErasure,
  signUp,
  useAccountStore,
} from '@/stores/account-store';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';
import { useOutboxStore } from '@/stores/outbox-store';
import { prayerLogStore } from '@/stores/prayer-log-store';
import { createProfile } from '@/stores/prayer-sharing';
import { updateSettings } from '@/stores/settings-store';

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

  it('signs out and clears the companions when the account is deleted elsewhere', async () => {
    await setBackendState({ profile: null });
    expect(useAccountStore.getState().account).toBeNull();
    expect(useSnapshotStore.getState().statusesByCompanion).toEqual({});
  });

  it('removes the stored prayers of a removed companion', async () => {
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

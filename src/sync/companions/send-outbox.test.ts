import {
  advanceTime,
  backend,
  DHUHR,
  FAJR,
  getToastMessage,
  launchSync,
  listOwnRows,
  listRequests,
  logStatus,
  setListenerState,
  setOnline,
  signIn,
  USER_ID,
} from '@test-support/companions-sync-harness';

import { deleteAccount, signOut, signUp } from '@/stores/account-store';
import { saveExcusedPeriod } from '@/stores/excused-period-store';
import { addTap, getOutbox, useOutboxStore } from '@/stores/outbox-store';
import { prayerLogStore } from '@/stores/prayer-log-store';
import { changeVisibility, createProfile } from '@/stores/prayer-sharing';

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
  expect(listOwnRows()).toEqual([{ userId: USER_ID, date: '2026-12-30', prayer: 'fajr', status: 'mosque' }]);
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
  expect(getToastMessage()).toMatch(/did not accept one of your prayers/);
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

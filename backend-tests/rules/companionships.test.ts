import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  buildCompanionship,
  expectAllowedOnlyFor,
  getClient,
  getCompanionshipPath,
  setUpRulesFixture,
  storeUnpurgedCompanionship,
} from '../support/rules-fixture';

setUpRulesFixture();

function answerRequest(firestore, otherUserId: string, changes: object) {
  return updateDoc(doc(firestore, getCompanionshipPath(otherUserId)), {
    stateChangedAt: serverTimestamp(),
    ...changes,
  });
}

it.each(['accepted', 'pending', 'declined', 'removed'])(
  'lets only its two users get a companionship that is %s',
  (state) =>
    expectAllowedOnlyFor(['owner', state], (firestore) =>
      getDoc(doc(firestore, getCompanionshipPath(state))),
    ),
);

it("lets only the owner list the owner's companionships", () =>
  expectAllowedOnlyFor(['owner'], (firestore) =>
    getDocs(query(collection(firestore, 'companionships'), where('userIds', 'array-contains', 'owner'))),
  ));

it.each(['pending', 'accepted'])('lets nobody create a companionship that is %s', (state) =>
  expectAllowedOnlyFor([], (firestore) =>
    setDoc(doc(firestore, getCompanionshipPath('stranger')), buildCompanionship('stranger', 'owner', state)),
  ),
);

it.each(['accepted', 'declined'])('lets only the addressee change a pending request to %s', (state) =>
  expectAllowedOnlyFor(['owner'], (firestore) => answerRequest(firestore, 'pending', { state })),
);

it.each([
  ['declined', 'accepted'],
  ['removed', 'accepted'],
  ['accepted', 'declined'],
  ['accepted', 'removed'],
  ['pending', 'removed'],
  ['declined', 'pending'],
])('lets nobody change %s to %s', (fromState, state) =>
  expectAllowedOnlyFor([], (firestore) => answerRequest(firestore, fromState, { state })),
);

it('lets nobody delete a companionship', () =>
  expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, getCompanionshipPath('accepted')))));

it('denies a deleted addressee whose request is not purged yet', async () => {
  await storeUnpurgedCompanionship('pending');

  await assertFails(answerRequest(getClient('deleted'), 'deleted', { state: 'accepted' }));
});

it.each([
  ['a role', { role: 'admin' }],
  ['a paid flag', { isPaid: true }],
  ['a third user', { userIds: ['owner', 'pending', 'stranger'] }],
  ['a time zone', { timeZones: { owner: 'UTC' } }],
  ["the client's clock", { stateChangedAt: Timestamp.fromMillis(1) }],
])('denies an answer with %s', (_name, changes) =>
  assertFails(answerRequest(getClient('owner'), 'pending', { state: 'accepted', ...changes })),
);

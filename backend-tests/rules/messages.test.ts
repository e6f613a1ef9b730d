import { noteSchema } from '@contract/fields';
import { NOTE_MAX_LENGTH } from '@contract/limits';
import { DUA_PRESET_IDS } from '@contract/presets';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  expectAllowedOnlyFor,
  getClient,
  setUpRulesFixture,
  storeUnpurgedCompanionship,
} from '../support/rules-fixture';

setUpRulesFixture();

function addDua(firestore, overrides = {}) {
  const dua = {
    from: 'accepted',
    to: 'owner',
    type: 'dua',
    presetId: 'ease',
    note: '',
    sentAt: serverTimestamp(),
  };
  return addDoc(collection(firestore, 'messages'), { ...dua, ...overrides });
}

it('lets only the recipient get a message', () =>
  expectAllowedOnlyFor(['owner'], (firestore) => getDoc(doc(firestore, 'messages/received'))));

it('lets only the recipient list their messages', () =>
  expectAllowedOnlyFor(['owner'], (firestore) =>
    getDocs(query(collection(firestore, 'messages'), where('to', '==', 'owner'))),
  ));

it("lets only an accepted companion send a du'a", () =>
  expectAllowedOnlyFor(['accepted'], (firestore, actor) => addDua(firestore, { from: actor })));

it("lets nobody send a du'a in another user's name", () =>
  expectAllowedOnlyFor(['accepted'], (firestore) => addDua(firestore)));

it('lets nobody update a message', () =>
  expectAllowedOnlyFor([], (firestore) =>
    updateDoc(doc(firestore, 'messages/received'), { note: 'Changed' }),
  ));

it('lets nobody delete a message', () =>
  expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, 'messages/received'))));

describe('while the companionship of a deleted user is not purged yet', () => {
  beforeEach(() => storeUnpurgedCompanionship('accepted'));

  it("denies a du'a from them", () => assertFails(addDua(getClient('deleted'), { from: 'deleted' })));

  it("denies a du'a to them", () =>
    assertFails(addDua(getClient('owner'), { from: 'owner', to: 'deleted' })));
});

it.each(DUA_PRESET_IDS)('accepts the preset %s', (presetId) =>
  assertSucceeds(addDua(getClient('accepted'), { presetId })),
);

it.each([
  ['the most Arabic letters', 'د'.repeat(NOTE_MAX_LENGTH)],
  ['one Arabic letter too many', 'د'.repeat(NOTE_MAX_LENGTH + 1)],
  ['the most emoji', '🤲'.repeat(NOTE_MAX_LENGTH)],
  ['one emoji too many', '🤲'.repeat(NOTE_MAX_LENGTH + 1)],
  ['two lines', 'First\nSecond'],
])('agrees with noteSchema about a note of %s', async (_name, note) => {
  const assertOutcome = noteSchema.safeParse(note).success ? assertSucceeds : assertFails;

  await assertOutcome(addDua(getClient('accepted'), { note }));
});

it.each([
  ['a role', { role: 'admin' }],
  ['a paid flag', { isPaid: true }],
  ['the type "reminder"', { type: 'reminder' }],
  ['a reminder preset', { presetId: 'fajr' }],
  ['a note that is not a string', { note: ['text'] }],
  ["the client's clock", { sentAt: Timestamp.fromMillis(1) }],
])("denies a du'a with %s", (_name, overrides) => assertFails(addDua(getClient('accepted'), overrides)));

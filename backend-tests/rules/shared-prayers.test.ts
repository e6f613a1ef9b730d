import { getSharedPrayerId } from '@contract/documents';
import { VISIBILITIES } from '@contract/enums';
import { isStatusShared } from '@contract/visibility';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  buildProfile,
  expectAllowedOnlyFor,
  getClient,
  OWNER_ROW,
  setUpRulesFixture,
  storeDocument,
} from '../support/rules-fixture';

setUpRulesFixture();

function getRowReference(firestore, row = OWNER_ROW) {
  return doc(firestore, 'sharedPrayers', getSharedPrayerId(row));
}

function setRow(firestore, overrides: object) {
  const row = { ...OWNER_ROW, ...overrides };
  return setDoc(getRowReference(firestore, row), row);
}

it('lets only the owner and an accepted companion get a row', () =>
  expectAllowedOnlyFor(['owner', 'accepted'], (firestore) => getDoc(getRowReference(firestore))));

it('lets only the owner and an accepted companion list the rows of the owner', () =>
  expectAllowedOnlyFor(['owner', 'accepted'], (firestore) =>
    getDocs(query(collection(firestore, 'sharedPrayers'), where('userId', '==', 'owner'))),
  ));

it('lets nobody list all rows', () =>
  expectAllowedOnlyFor([], (firestore) => getDocs(collection(firestore, 'sharedPrayers'))));

it('lets only the owner create a row', () =>
  expectAllowedOnlyFor(['owner'], (firestore) => setRow(firestore, { prayer: 'asr' })));

it('lets only the owner update a row', () =>
  expectAllowedOnlyFor(['owner'], (firestore) => updateDoc(getRowReference(firestore), { status: 'home' })));

it("lets nobody else overwrite the owner's row with a row of their own", () =>
  expectAllowedOnlyFor(['owner'], (firestore, actor) =>
    setDoc(getRowReference(firestore), { ...OWNER_ROW, userId: actor }),
  ));

it('lets only the owner delete a row', () =>
  expectAllowedOnlyFor(['owner'], (firestore) => deleteDoc(getRowReference(firestore))));

it('lets only the owner delete a row that does not exist', () =>
  expectAllowedOnlyFor(['owner'], (firestore) =>
    deleteDoc(getRowReference(firestore, { ...OWNER_ROW, prayer: 'isha' })),
  ));

it('denies a deleted user a row of their own', () =>
  assertFails(setRow(getClient('deleted'), { userId: 'deleted' })));

it('denies a deleted user the deletion of a row of their own', () =>
  assertFails(deleteDoc(getRowReference(getClient('deleted'), { ...OWNER_ROW, userId: 'deleted' }))));

describe.each(VISIBILITIES)('with visibility %s', (visibility) => {
  beforeEach(() => storeDocument('profiles/owner', { ...buildProfile('owner'), visibility }));

  it.each(['mosque', 'home', 'missed'] as const)(
    'agrees with isStatusShared about status %s',
    async (status) => {
      const assertOutcome = isStatusShared(status, visibility) ? assertSucceeds : assertFails;

      await assertOutcome(setRow(getClient('owner'), { status }));
    },
  );

  it('allows deleting a row', async () => {
    await assertSucceeds(deleteDoc(getRowReference(getClient('owner'))));
  });
});

it.each([
  ['a role', { role: 'admin' }],
  ['a paid flag', { isPaid: true }],
  ['a city', { city: 'Makkah' }],
  ['the status "excused"', { status: 'excused' }],
  ['an unknown prayer', { prayer: 'witr' }],
  ['month 13', { date: '2027-13-01' }],
  ['a date in Arabic digits', { date: '٢٠٢٧-٠١-١٠' }],
])('denies a row with %s', (_name, overrides) => assertFails(setRow(getClient('owner'), overrides)));

it('denies a row whose id does not match its fields', () =>
  assertFails(setDoc(getRowReference(getClient('owner')), { ...OWNER_ROW, date: '2027-01-09' })));

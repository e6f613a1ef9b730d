import { CHALLENGE_TITLE_MAX_LENGTH } from '@contract/limits';
import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { expectAllowedOnlyFor, getClient, setUpRulesFixture, storeDocument } from '../support/rules-fixture';

setUpRulesFixture();

describe('a challenge', () => {
  it('can be read only by its members', () =>
    expectAllowedOnlyFor(['owner', 'accepted'], (firestore) => getDoc(doc(firestore, 'challenges/group'))));

  it("can be listed only by the caller's own membership", () =>
    expectAllowedOnlyFor(['owner'], (firestore) =>
      getDocs(query(collection(firestore, 'challenges'), where('memberIds', 'array-contains', 'owner'))),
    ));

  it('can be created by nobody', () =>
    expectAllowedOnlyFor([], (firestore, actor) =>
      setDoc(doc(firestore, 'challenges/new'), { title: 'Title', createdBy: actor, memberIds: [actor] }),
    ));

  it('can be renamed only by its creator', () =>
    expectAllowedOnlyFor(['owner'], (firestore) =>
      updateDoc(doc(firestore, 'challenges/group'), { title: 'ت'.repeat(CHALLENGE_TITLE_MAX_LENGTH) }),
    ));

  it('can be deleted by nobody', () =>
    expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, 'challenges/group'))));

  it('cannot be renamed by a deleted creator before the purge', async () => {
    await storeDocument('challenges/orphan', {
      title: 'Title',
      createdBy: 'deleted',
      memberIds: ['deleted'],
    });

    await assertFails(updateDoc(doc(getClient('deleted'), 'challenges/orphan'), { title: 'New' }));
  });

  it.each([
    ['a role', { title: 'New', role: 'admin' }],
    ['a paid flag', { isPaid: true }],
    ['a total', { total: 40 }],
    ['a state', { state: 'done' }],
    ['a new member', { memberIds: ['owner', 'accepted', 'stranger'] }],
    ['an empty title', { title: '' }],
    ['an overlong title', { title: 'ت'.repeat(CHALLENGE_TITLE_MAX_LENGTH + 1) }],
  ])('denies its creator an update with %s', (_name, changes) =>
    assertFails(updateDoc(doc(getClient('owner'), 'challenges/group'), changes)),
  );
});

describe('a member document', () => {
  const MEMBER_PATH = 'challenges/group/members/owner';

  it('can be read only by joined members', () =>
    expectAllowedOnlyFor(['owner', 'accepted'], (firestore) => getDoc(doc(firestore, MEMBER_PATH))));

  it('can be listed only by joined members', () =>
    expectAllowedOnlyFor(['owner', 'accepted'], (firestore) =>
      getDocs(collection(firestore, 'challenges/group/members')),
    ));

  it('can be listed across challenges by nobody', () =>
    expectAllowedOnlyFor([], (firestore) => getDocs(collectionGroup(firestore, 'members'))));

  it('can be created by nobody', () =>
    expectAllowedOnlyFor([], (firestore) =>
      setDoc(doc(firestore, 'challenges/group/members/stranger'), { userId: 'stranger', count: 0 }),
    ));

  it('can be updated by nobody', () =>
    expectAllowedOnlyFor([], (firestore) => updateDoc(doc(firestore, MEMBER_PATH), { count: 40 })));

  it('can be deleted by nobody', () =>
    expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, MEMBER_PATH))));
});

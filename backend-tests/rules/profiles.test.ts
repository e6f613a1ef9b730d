import { LANGUAGES, VISIBILITIES } from '@contract/enums';
import { PUSH_TOKEN_MAX_LENGTH } from '@contract/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, deleteField, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { buildProfile, expectAllowedOnlyFor, getClient, setUpRulesFixture } from '../support/rules-fixture';

setUpRulesFixture();

function mergeOwnProfile(changes: object) {
  return setDoc(doc(getClient('owner'), 'profiles/owner'), changes, { merge: true });
}

it('lets only the owner get a profile', () =>
  expectAllowedOnlyFor(['owner'], (firestore) => getDoc(doc(firestore, 'profiles/owner'))));

it('lets nobody list profiles', () =>
  expectAllowedOnlyFor([], (firestore) => getDocs(collection(firestore, 'profiles'))));

it('lets only the owner update a profile', () =>
  expectAllowedOnlyFor(['owner'], (firestore) =>
    setDoc(doc(firestore, 'profiles/owner'), { visibility: 'none' }, { merge: true }),
  ));

it('lets nobody create a profile, including a deleted user their own', () =>
  expectAllowedOnlyFor([], (firestore) =>
    setDoc(doc(firestore, 'profiles/deleted'), buildProfile('deleted')),
  ));

it('lets nobody delete a profile', () =>
  expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, 'profiles/owner'))));

it.each([
  ...VISIBILITIES.map((visibility) => [`visibility ${visibility}`, { visibility }]),
  ...LANGUAGES.map((language) => [`language ${language}`, { language }]),
  ['a three-part time zone', { timeZone: 'America/Argentina/Buenos_Aires' }],
  ['the longest push token', { pushToken: 't'.repeat(PUSH_TOKEN_MAX_LENGTH) }],
  ['no push token', { pushToken: null }],
])('accepts %s', (_name, changes) => assertSucceeds(mergeOwnProfile(changes)));

it.each([
  ['a role', { role: 'admin' }],
  ['a paid flag beside a valid change', { visibility: 'none', isPaid: true }],
  ['coordinates', { lat: 21.4, lng: 39.8 }],
  ['a new username', { username: 'other' }],
  ['a new pair code', { pairCode: '22222222' }],
  ['a new userId', { userId: 'accepted' }],
  ['an unknown visibility', { visibility: 'public' }],
  ['a removed visibility', { visibility: deleteField() }],
  ['an unknown language', { language: 'fr' }],
  ['a malformed time zone', { timeZone: 'not a zone' }],
  ['an overlong push token', { pushToken: 't'.repeat(PUSH_TOKEN_MAX_LENGTH + 1) }],
  ['a push token that is not a string', { pushToken: { role: 'admin' } }],
])('denies %s', (_name, changes) => assertFails(mergeOwnProfile(changes)));

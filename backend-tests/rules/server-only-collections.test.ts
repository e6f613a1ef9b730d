import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { expectAllowedOnlyFor, setUpRulesFixture } from '../support/rules-fixture';

setUpRulesFixture();

describe.each(['usernames', 'pairCodes', 'rateLimits', 'signInCodes', 'deletions', 'devOutbox', 'unlisted'])(
  '%s',
  (name) => {
    it.each([
      ['get', (firestore) => getDoc(doc(firestore, name, 'owner'))],
      ['list', (firestore) => getDocs(collection(firestore, name))],
      ['create', (firestore, actor) => setDoc(doc(firestore, name, 'new'), { userId: actor })],
      ['update', (firestore) => updateDoc(doc(firestore, name, 'owner'), { count: 0 })],
      ['delete', (firestore) => deleteDoc(doc(firestore, name, 'owner'))],
    ])('lets nobody %s', (_operationName, operation) => expectAllowedOnlyFor([], operation));
  },
);

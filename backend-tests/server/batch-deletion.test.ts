import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DELETE_BATCH_SIZE, deleteMatchingDocuments } from '../../functions/src/common/database';
import { deleteDisallowedSharedPrayers } from '../../functions/src/sharing/delete-disallowed-shared-prayers';

// This project has no functions, so the rows do not queue hundreds of triggers ahead of other tests' calls.
const firestore = getFirestore(initializeApp({ projectId: 'demo-deemah-batches' }));
const rows = firestore.collection('sharedPrayers');
const ROW_COUNT = DELETE_BATCH_SIZE + 1;

async function countRows() {
  return (await rows.count().get()).data().count;
}

beforeEach(async () => {
  const batch = firestore.batch();
  for (let index = 0; index < ROW_COUNT; index += 1)
    batch.set(rows.doc(`row${index}`), { userId: 'owner', status: 'missed' });
  await batch.commit();
});

afterAll(() => firestore.terminate());

it('deletes more matching documents than fit in one batch', async () => {
  await deleteMatchingDocuments(rows.where('userId', '==', 'owner'));

  expect(await countRows()).toBe(0);
});

it('deletes more disallowed rows than fit in one batch', async () => {
  await firestore.doc('profiles/owner').set({ visibility: 'prayedOnly' });

  await deleteDisallowedSharedPrayers('owner');

  expect(await countRows()).toBe(0);
});

it('keeps the rows when visibility was raised again before the trigger ran', async () => {
  await firestore.doc('profiles/owner').set({ visibility: 'all' });

  await deleteDisallowedSharedPrayers('owner');

  expect(await countRows()).toBe(ROW_COUNT);
});

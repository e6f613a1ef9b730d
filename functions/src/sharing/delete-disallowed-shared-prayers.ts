import type { Transaction } from 'firebase-admin/firestore';

import { DELETE_BATCH_SIZE, getCollection, runTransaction } from '../common/database';
import { findProfile } from '../common/profiles';

/** Reads the visibility in `transaction`, so that rows uploaded after it is raised again are kept. */
async function deleteBatch(transaction: Transaction, userId: string): Promise<number> {
  const visibility = (await findProfile(transaction, userId))?.visibility;
  if (visibility === undefined || visibility === 'all') return 0;

  const allRows = getCollection('sharedPrayers').where('userId', '==', userId);
  const disallowedRows = visibility === 'none' ? allRows : allRows.where('status', '==', 'missed');
  const { docs } = await transaction.get(disallowedRows.limit(DELETE_BATCH_SIZE));
  docs.forEach((row) => transaction.delete(row.ref));
  return docs.length;
}

export async function deleteDisallowedSharedPrayers(userId: string): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await runTransaction((transaction) => deleteBatch(transaction, userId));
  } while (deletedCount === DELETE_BATCH_SIZE);
}

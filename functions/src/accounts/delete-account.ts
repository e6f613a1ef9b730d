import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { findChallenges, removeMember } from '../challenges/membership';
import { deleteMatchingDocuments, getCollection, runTransaction } from '../common/database';
import { findProfile } from '../common/profiles';
import { DAY_MS } from '../common/time';
import { ignoreUserNotFound } from './auth-errors';

/** Exceeds the lifetime of the user's last ID token (1 hour) and the retries of the purge trigger (24 hours). */
const DELETION_MARKER_LIFETIME_MS = 2 * DAY_MS;

/** Deletes everything that names `userId` except the deletion marker, and the auth user last. Idempotent. */
export async function purgeAccount(userId: string): Promise<void> {
  await deleteMatchingDocuments(getCollection('companionships').where('userIds', 'array-contains', userId));
  for (const challenge of await findChallenges(userId)) await removeMember(challenge.id, userId);
  await Promise.all(
    [
      getCollection('sharedPrayers').where('userId', '==', userId),
      getCollection('messages').where('from', '==', userId),
      getCollection('messages').where('to', '==', userId),
      getCollection('rateLimits').where('userIds', 'array-contains', userId),
      getCollection('signInCodes').where('userId', '==', userId),
    ].map(deleteMatchingDocuments),
  );
  await getAuth().deleteUser(userId).catch(ignoreUserNotFound);
}

/** Removing the profile blocks every further write. The marker's trigger finishes an interrupted purge. */
export async function deleteAccount(userId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const profile = await findProfile(transaction, userId);
    const expiresAt = Timestamp.fromMillis(Date.now() + DELETION_MARKER_LIFETIME_MS);
    transaction.set(getCollection('deletions').doc(userId), { expiresAt });
    if (!profile) return;
    transaction.delete(getCollection('profiles').doc(userId));
    transaction.delete(getCollection('usernames').doc(profile.username));
    transaction.delete(getCollection('pairCodes').doc(profile.pairCode));
  });
  await purgeAccount(userId);
}

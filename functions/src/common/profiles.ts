import type { Transaction } from 'firebase-admin/firestore';

import { getCompanionshipId, type ProfileDocument } from '../../../contract/documents';
import { getCollection } from './database';
import { createError } from './errors';

/** Reading a profile in `transaction` orders the transaction against the deletion of that account. */
export async function findProfile(
  transaction: Transaction,
  userId: string,
): Promise<ProfileDocument | undefined> {
  return (await transaction.get(getCollection('profiles').doc(userId))).data();
}

/** A deleted user's ID token stays valid for up to an hour, so a token alone authorizes nothing. */
export async function requireProfile(transaction: Transaction, userId: string): Promise<ProfileDocument> {
  const profile = await findProfile(transaction, userId);
  if (!profile) throw createError('profileRequired', `User ${userId} has no profile`);
  return profile;
}

/** Returns the profile of `companionId`, who must be an accepted companion of `userId`. */
export async function requireCompanion(
  transaction: Transaction,
  userId: string,
  companionId: string,
): Promise<ProfileDocument> {
  const [companionship, profile] = await Promise.all([
    transaction.get(getCollection('companionships').doc(getCompanionshipId(userId, companionId))),
    findProfile(transaction, companionId),
  ]);
  if (companionship.data()?.state !== 'accepted' || !profile) {
    throw createError('notCompanions', `User ${companionId} is not an accepted companion of ${userId}`);
  }
  return profile;
}

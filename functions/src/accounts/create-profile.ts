import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest } from '../../../contract/callables';
import { PAIR_CODE_ALPHABET, PAIR_CODE_LENGTH } from '../../../contract/limits';
import { getCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { findProfile } from '../common/profiles';

async function generateUnusedPairCode(transaction: Transaction): Promise<string> {
  const pairCode = Array.from({ length: PAIR_CODE_LENGTH }, () =>
    PAIR_CODE_ALPHABET.charAt(randomInt(PAIR_CODE_ALPHABET.length)),
  ).join('');
  const reservation = await transaction.get(getCollection('pairCodes').doc(pairCode));
  return reservation.exists ? generateUnusedPairCode(transaction) : pairCode;
}

/** Creates the profile and reserves its username and pair code. Does nothing if the profile exists. */
export function createProfile(userId: string, request: CallableRequest<'createProfile'>): Promise<void> {
  return runTransaction(async (transaction) => {
    const deletionMarker = await transaction.get(getCollection('deletions').doc(userId));
    if (deletionMarker.exists) throw createError('accountDeleted', `User ${userId} has been deleted`);
    if (await findProfile(transaction, userId)) return;

    const usernameReservation = await transaction.get(getCollection('usernames').doc(request.username));
    if (usernameReservation.exists)
      throw createError('usernameTaken', `Username "${request.username}" is taken`);
    const pairCode = await generateUnusedPairCode(transaction);

    transaction.create(usernameReservation.ref, { userId });
    transaction.create(getCollection('pairCodes').doc(pairCode), { userId });
    transaction.create(getCollection('profiles').doc(userId), {
      ...request,
      userId,
      pairCode,
      pushToken: null,
    });
  });
}

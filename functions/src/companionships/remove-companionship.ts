import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest } from '../../../contract/callables';
import { getCompanionshipId } from '../../../contract/documents';
import { findChallenges, removeMember } from '../challenges/membership';
import { deleteMatchingDocuments, getCollection, runTransaction } from '../common/database';
import { requireProfile } from '../common/profiles';

/** Removes `userId` from the challenges of `formerCompanionId`, and deletes the messages sent to them. */
async function detachUser(userId: string, formerCompanionId: string): Promise<void> {
  for (const challenge of await findChallenges(userId)) {
    if (challenge.data().createdBy === formerCompanionId) await removeMember(challenge.id, userId);
  }
  await deleteMatchingDocuments(
    getCollection('messages').where('from', '==', userId).where('to', '==', formerCompanionId),
  );
}

/** Ends a companionship or withdraws the caller's request. A repeated call finishes an interrupted cleanup. */
export async function removeCompanionship(
  userId: string,
  { companionId }: CallableRequest<'removeCompanionship'>,
): Promise<void> {
  const isRemoved = await runTransaction(async (transaction) => {
    await requireProfile(transaction, userId);
    const reference = getCollection('companionships').doc(getCompanionshipId(userId, companionId));
    const companionship = (await transaction.get(reference)).data();

    if (!companionship || companionship.state === 'declined') return false;
    if (companionship.state === 'removed') return true;
    if (companionship.state === 'pending' && companionship.requester === userId) {
      transaction.delete(reference);
      return false;
    }
    transaction.update(reference, {
      state: 'removed',
      removedBy: userId,
      timeZones: {},
      stateChangedAt: Timestamp.now(),
    });
    return true;
  });

  if (isRemoved) await Promise.all([detachUser(userId, companionId), detachUser(companionId, userId)]);
}

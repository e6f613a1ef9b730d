import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { CallableRequest } from '../../../contract/callables';
import type { ChallengeDocument } from '../../../contract/documents';
import { getCollection, getMembersCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { requireProfile } from '../common/profiles';
import { assertChallengeOpen, buildMember, findMembership, saveProgress } from './challenge-records';

/** Returns the challenges that `userId` is invited to or has joined. */
export async function findChallenges(userId: string): Promise<QueryDocumentSnapshot<ChallengeDocument>[]> {
  return (await getCollection('challenges').where('memberIds', 'array-contains', userId).get()).docs;
}

export function joinChallenge(
  userId: string,
  { challengeId }: CallableRequest<'joinChallenge'>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, userId);
    const membership = await findMembership(transaction, challengeId, userId);
    if (!membership)
      throw createError('challengeNotFound', `User ${userId} is not invited to ${challengeId}`);
    if (membership.member) return;

    assertChallengeOpen(membership);
    saveProgress(transaction, membership, await buildMember(transaction, profile, membership.challenge));
  });
}

/** Removes a member and their count; a done challenge keeps its total. Removing the creator deletes it. */
export function removeMember(challengeId: string, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const membership = await findMembership(transaction, challengeId, userId);
    if (!membership) return;

    const { challenge, member } = membership;
    const reference = getCollection('challenges').doc(challengeId);
    const members = getMembersCollection(challengeId);
    if (challenge.createdBy === userId) {
      challenge.memberIds.forEach((memberId) => transaction.delete(members.doc(memberId)));
      transaction.delete(reference);
      return;
    }
    transaction.delete(members.doc(userId));
    transaction.update(reference, {
      memberIds: FieldValue.arrayRemove(userId),
      invitedIds: FieldValue.arrayRemove(userId),
      total: challenge.state === 'done' ? challenge.total : challenge.total - (member?.count ?? 0),
    });
  });
}

export async function leaveChallenge(
  userId: string,
  { challengeId }: CallableRequest<'leaveChallenge'>,
): Promise<void> {
  await runTransaction((transaction) => requireProfile(transaction, userId));
  await removeMember(challengeId, userId);
}

import type { Transaction } from 'firebase-admin/firestore';

import { getChallengeState } from '../../../contract/challenge-state';
import type {
  ChallengeDocument,
  ChallengeMemberDocument,
  ProfileDocument,
} from '../../../contract/documents';
import { getCollection, getMembersCollection } from '../common/database';
import { createError } from '../common/errors';
import { getToday } from '../common/time';

export interface Membership {
  challengeId: string;
  challenge: ChallengeDocument;
  /** Undefined while the user is only invited. */
  member: ChallengeMemberDocument | undefined;
}

/** Returns undefined if the challenge does not exist or `userId` is neither invited nor joined. */
export async function findMembership(
  transaction: Transaction,
  challengeId: string,
  userId: string,
): Promise<Membership | undefined> {
  const challenge = (await transaction.get(getCollection('challenges').doc(challengeId))).data();
  if (!challenge?.memberIds.includes(userId)) return undefined;
  const member = (await transaction.get(getMembersCollection(challengeId).doc(userId))).data();
  return { challengeId, challenge, member };
}

export function isChallengeOpen(challenge: ChallengeDocument): boolean {
  return getChallengeState(challenge, getToday(challenge.timeZone)) === 'open';
}

export function assertChallengeOpen({ challengeId, challenge }: Membership): void {
  if (!isChallengeOpen(challenge))
    throw createError('challengeClosed', `Challenge ${challengeId} is done or expired`);
}

export async function countMosqueFajrs(
  transaction: Transaction,
  userId: string,
  { startDate, endDate }: ChallengeDocument,
): Promise<number> {
  const rows = getCollection('sharedPrayers')
    .where('userId', '==', userId)
    .where('prayer', '==', 'fajr')
    .where('status', '==', 'mosque')
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);
  return (await transaction.get(rows.count())).data().count;
}

/** Returns the member document of a user who joins now. Fajr prayers count from the challenge's start. */
export async function buildMember(
  transaction: Transaction,
  { userId, username }: ProfileDocument,
  challenge: ChallengeDocument,
): Promise<ChallengeMemberDocument> {
  const count =
    challenge.template === 'fajrJamaah' ? await countMosqueFajrs(transaction, userId, challenge) : 0;
  return { userId, username, count, countsByInstallation: {} };
}

/** Writes `member` and the open challenge with its new total, which completes it at the target. */
export function saveProgress(
  transaction: Transaction,
  membership: Membership,
  member: ChallengeMemberDocument,
): void {
  const { challengeId, challenge } = membership;
  const total = challenge.total - (membership.member?.count ?? 0) + member.count;
  transaction.set(getMembersCollection(challengeId).doc(member.userId), member);
  transaction.set(getCollection('challenges').doc(challengeId), {
    ...challenge,
    total,
    state: total >= challenge.target ? 'done' : 'open',
    invitedIds: challenge.invitedIds.filter((invitedId) => invitedId !== member.userId),
  });
}

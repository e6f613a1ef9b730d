import type { CallableRequest } from '../../../contract/callables';
import { INSTALLATIONS_PER_MEMBER } from '../../../contract/limits';
import { getCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { requireProfile } from '../common/profiles';
import {
  assertChallengeOpen,
  countMosqueFajrs,
  findMembership,
  isChallengeOpen,
  saveProgress,
} from './challenge-records';

/** Keeps the highest `count` of each installation, so that a repeated or late report changes nothing. */
export function reportChallengeCount(
  userId: string,
  { challengeId, installationId, count }: CallableRequest<'reportChallengeCount'>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    await requireProfile(transaction, userId);
    const membership = await findMembership(transaction, challengeId, userId);
    if (!membership?.member)
      throw createError('challengeNotFound', `User ${userId} has not joined ${challengeId}`);

    const { challenge, member } = membership;
    if (challenge.template === 'fajrJamaah') {
      throw createError('invalidInput', `Challenge ${challengeId} is counted from shared prayers`);
    }
    const countDelta = count - (member.countsByInstallation[installationId] ?? 0);
    if (countDelta <= 0) return;
    assertChallengeOpen(membership);

    const countsByInstallation = { ...member.countsByInstallation, [installationId]: count };
    if (Object.keys(countsByInstallation).length > INSTALLATIONS_PER_MEMBER) {
      throw createError('invalidInput', `The limit is ${INSTALLATIONS_PER_MEMBER} installations per member`);
    }
    saveProgress(transaction, membership, {
      ...member,
      count: member.count + countDelta,
      countsByInstallation,
    });
  });
}

function recountMember(challengeId: string, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const membership = await findMembership(transaction, challengeId, userId);
    if (!membership?.member || !isChallengeOpen(membership.challenge)) return;

    const count = await countMosqueFajrs(transaction, userId, membership.challenge);
    if (count !== membership.member.count)
      saveProgress(transaction, membership, { ...membership.member, count });
  });
}

/** Recounts the shared rows of `userId` in each of their open Fajr challenges that includes `date`. */
export async function recountFajrProgress(userId: string, date: string): Promise<void> {
  const { docs } = await getCollection('challenges')
    .where('memberIds', 'array-contains', userId)
    .where('template', '==', 'fajrJamaah')
    .where('state', '==', 'open')
    .where('endDate', '>=', date)
    .get();
  const affectedChallenges = docs.filter((challenge) => challenge.data().startDate <= date);
  await Promise.all(affectedChallenges.map((challenge) => recountMember(challenge.id, userId)));
}

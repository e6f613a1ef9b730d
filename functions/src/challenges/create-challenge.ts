import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest } from '../../../contract/callables';
import type { ChallengeDocument } from '../../../contract/documents';
import { CHALLENGE_MAX_DURATION_DAYS, CHALLENGES_PER_DAY } from '../../../contract/limits';
import { getCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { requireCompanion, requireProfile } from '../common/profiles';
import { consumeQuota } from '../common/rate-limit';
import { countDaysBetween, DAY_MS, getToday, resolveTimeZone } from '../common/time';
import { buildMember, saveProgress } from './challenge-records';

function assertEndDateInRange(startDate: string, endDate: string): void {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount < 0 || dayCount > CHALLENGE_MAX_DURATION_DAYS) {
    throw createError(
      'endDateOutOfRange',
      `endDate ${endDate} is not 0 to ${CHALLENGE_MAX_DURATION_DAYS} days after ${startDate}`,
    );
  }
}

/** Creates a challenge that starts on the creator's current date, with the creator joined. */
export function createChallenge(
  userId: string,
  { challengeId, inviteeIds, ...details }: CallableRequest<'createChallenge'>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const creator = await requireProfile(transaction, userId);
    const existing = (await transaction.get(getCollection('challenges').doc(challengeId))).data();
    if (existing?.createdBy === userId) return;
    if (existing) throw createError('invalidInput', `challengeId "${challengeId}" is in use`);

    const startDate = getToday(creator.timeZone);
    assertEndDateInRange(startDate, details.endDate);
    const invitedIds = [...new Set(inviteeIds)];
    await Promise.all(invitedIds.map((invitedId) => requireCompanion(transaction, userId, invitedId)));

    const challenge: ChallengeDocument = {
      ...details,
      total: 0,
      startDate,
      timeZone: resolveTimeZone(creator.timeZone),
      createdBy: userId,
      creatorUsername: creator.username,
      state: 'open',
      memberIds: [userId, ...invitedIds],
      invitedIds,
      createdAt: Timestamp.now(),
    };
    const member = await buildMember(transaction, creator, challenge);

    const quota = {
      id: `challenge_${userId}`,
      userIds: [userId],
      limit: CHALLENGES_PER_DAY,
      windowMs: DAY_MS,
    };
    if ((await consumeQuota(transaction, quota)) === null) {
      throw createError('challengeLimitReached', `The limit is ${CHALLENGES_PER_DAY} new challenges per day`);
    }
    saveProgress(transaction, { challengeId, challenge, member: undefined }, member);
  });
}

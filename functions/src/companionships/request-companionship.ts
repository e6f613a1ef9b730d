import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest, CompanionRequestResult } from '../../../contract/callables';
import { getCompanionshipId, type CompanionshipDocument } from '../../../contract/documents';
import { pairCodeSchema, usernameSchema } from '../../../contract/fields';
import { LOOKUPS_PER_HOUR, REQUEST_COOLDOWN_DAYS } from '../../../contract/limits';
import { getCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { findProfile, requireProfile } from '../common/profiles';
import { consumeQuota } from '../common/rate-limit';
import { DAY_MS, HOUR_MS } from '../common/time';

/** Has its own transaction, so that the count stays committed when the lookup then fails. */
function countLookup(userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    await requireProfile(transaction, userId);
    const quota = { id: `lookup_${userId}`, userIds: [userId], limit: LOOKUPS_PER_HOUR, windowMs: HOUR_MS };
    if ((await consumeQuota(transaction, quota)) === null) {
      throw createError('lookupLimitReached', `The limit is ${LOOKUPS_PER_HOUR} lookups per hour`);
    }
  });
}

/** A pair code takes precedence, so that registering it as a username cannot redirect its requests. */
async function findUserId(codeOrUsername: string): Promise<string | undefined> {
  const pairCode = pairCodeSchema.safeParse(codeOrUsername).data;
  const codeReservation = pairCode && (await getCollection('pairCodes').doc(pairCode).get()).data();
  if (codeReservation) return codeReservation.userId;

  const username = usernameSchema.safeParse(codeOrUsername).data;
  return username && (await getCollection('usernames').doc(username).get()).data()?.userId;
}

function isInCooldown(companionship: CompanionshipDocument, userId: string): boolean {
  const wasDeclined = companionship.state === 'declined' && companionship.requester === userId;
  const wasRemoved = companionship.state === 'removed' && companionship.removedBy !== userId;
  const elapsedMs = Date.now() - companionship.stateChangedAt.toMillis();
  return (wasDeclined || wasRemoved) && elapsedMs < REQUEST_COOLDOWN_DAYS * DAY_MS;
}

/** Sends a request. If the other user has a request pending to the caller, accepts that one instead. */
export async function requestCompanionship(
  userId: string,
  { codeOrUsername }: CallableRequest<'requestCompanionship'>,
): Promise<CompanionRequestResult> {
  await countLookup(userId);
  const companionId = await findUserId(codeOrUsername);
  if (companionId === userId) throw createError('selfRequest', `"${codeOrUsername}" identifies the caller`);

  return runTransaction(async (transaction) => {
    const requester = await requireProfile(transaction, userId);
    const addressee = companionId && (await findProfile(transaction, companionId));
    if (!addressee) throw createError('userNotFound', `No user has the code or username "${codeOrUsername}"`);

    const result = { companionId, username: addressee.username };
    const reference = getCollection('companionships').doc(getCompanionshipId(userId, companionId));
    const existing = (await transaction.get(reference)).data();
    const now = Timestamp.now();

    if (existing?.state === 'accepted') {
      throw createError('alreadyCompanions', `User ${companionId} is already a companion`);
    }
    if (existing && isInCooldown(existing, userId)) {
      throw createError('requestCooldown', `The cooldown of ${REQUEST_COOLDOWN_DAYS} days has not ended`);
    }
    if (existing?.state === 'pending') {
      if (existing.requester === userId) return { ...result, state: 'pending' };
      transaction.update(reference, { state: 'accepted', stateChangedAt: now });
      return { ...result, state: 'accepted' };
    }

    transaction.set(reference, {
      userIds: [userId, companionId],
      requester: userId,
      addressee: companionId,
      requesterUsername: requester.username,
      addresseeUsername: addressee.username,
      timeZones: {},
      state: 'pending',
      removedBy: null,
      createdAt: now,
      stateChangedAt: now,
    });
    return { ...result, state: 'pending' };
  });
}

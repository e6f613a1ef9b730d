import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODES_PER_DAY,
} from '../../../contract/limits';
import type { MailSender } from '../senders/senders';
import { getCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { findProfile } from '../common/profiles';
import { consumeQuota } from '../common/rate-limit';
import { DAY_MS, MINUTE_MS } from '../common/time';
import { ignoreUserNotFound } from './auth-errors';
import { composeSignInMail } from './sign-in-mail';

function computeHmac(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(parts.join('\n')).digest('hex');
}

/** Mails a code that replaces any earlier one. The response does not depend on whether `email` has an account. */
export async function requestSignInCode(
  { email, language }: CallableRequest<'requestSignInCode'>,
  hmacKey: string,
  mailSender: MailSender,
): Promise<void> {
  if (!mailSender.isConfigured()) throw createError('codeSignInUnavailable', 'No mail sender is configured');

  const emailHash = computeHmac(hmacKey, email);
  const quota = {
    id: `signInCode_${emailHash}`,
    userIds: [],
    limit: SIGN_IN_CODES_PER_DAY,
    windowMs: DAY_MS,
  };
  if ((await runTransaction((transaction) => consumeQuota(transaction, quota))) === null) {
    throw createError(
      'signInCodeLimitReached',
      `The limit is ${SIGN_IN_CODES_PER_DAY} codes per address and day`,
    );
  }

  const user = await getAuth().getUserByEmail(email).catch(ignoreUserNotFound);
  if (!user) return;

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCollection('signInCodes')
    .doc(emailHash)
    .set({
      userId: user.uid,
      codeHash: computeHmac(hmacKey, email, code),
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  // Reporting the failure to the caller would reveal that the address has an account.
  await mailSender
    .send(composeSignInMail(email, code, language))
    .catch((error: unknown) => logger.error('Sending a sign-in code failed', error));
}

/** Returns the code's user id, or undefined. It does not throw, so that a failed attempt is committed. */
function consumeCode(emailHash: string, codeHash: string): Promise<string | undefined> {
  return runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCollection('signInCodes').doc(emailHash));
    const stored = snapshot.data();
    if (
      !stored ||
      stored.expiresAt.toMillis() <= Date.now() ||
      stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS
    ) {
      return undefined;
    }
    if (!timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash))) {
      transaction.update(snapshot.ref, { attemptCount: stored.attemptCount + 1 });
      return undefined;
    }
    transaction.delete(snapshot.ref);
    return stored.userId;
  });
}

/** Another person may have registered the address, so their password, sessions and push token are revoked. */
async function claimUnverifiedAccount(userId: string): Promise<void> {
  await getAuth().updateUser(userId, { password: randomBytes(32).toString('base64'), emailVerified: true });
  await getAuth().revokeRefreshTokens(userId);
  await runTransaction(async (transaction) => {
    if (await findProfile(transaction, userId)) {
      transaction.update(getCollection('profiles').doc(userId), { pushToken: null });
    }
  });
}

export async function verifySignInCode(
  { email, code }: CallableRequest<'verifySignInCode'>,
  hmacKey: string,
): Promise<CallableResponse<'verifySignInCode'>> {
  const userId = await consumeCode(computeHmac(hmacKey, email), computeHmac(hmacKey, email, code));
  const user = userId === undefined ? undefined : await getAuth().getUser(userId).catch(ignoreUserNotFound);
  if (user?.email !== email) {
    throw createError('signInCodeRejected', 'The code is wrong, expired, used or out of attempts');
  }

  if (!user.emailVerified) await claimUnverifiedAccount(user.uid);
  return {
    customToken: await getAuth().createCustomToken(user.uid),
    wasPasswordReplaced: !user.emailVerified,
  };
}

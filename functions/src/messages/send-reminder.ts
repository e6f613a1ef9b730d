import { FieldValue } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../contract/callables';
import { getCollection, runTransaction } from '../common/database';
import { createError } from '../common/errors';
import { requireCompanion, requireProfile } from '../common/profiles';
import { consumeQuota, countRemainingUses } from '../common/rate-limit';
import { getDailyMessageQuota } from './daily-message-quota';

export function sendReminder(
  userId: string,
  { messageId, recipientId, presetId, note }: CallableRequest<'sendReminder'>,
): Promise<CallableResponse<'sendReminder'>> {
  return runTransaction(async (transaction) => {
    await requireProfile(transaction, userId);
    const recipient = await requireCompanion(transaction, userId, recipientId);
    const quota = getDailyMessageQuota('reminder', userId, recipient);

    const reference = getCollection('messages').doc(messageId);
    const existing = (await transaction.get(reference)).data();
    if (existing?.from === userId && existing.to === recipientId) {
      return { remainingCount: await countRemainingUses(quota) };
    }
    if (existing) throw createError('invalidInput', `messageId "${messageId}" is in use`);

    const remainingCount = await consumeQuota(transaction, quota);
    if (remainingCount === null) {
      throw createError(
        'reminderLimitReached',
        `The limit is ${quota.limit} reminders per recipient and day`,
      );
    }
    transaction.create(reference, {
      from: userId,
      to: recipientId,
      type: 'reminder',
      presetId,
      note,
      // The commit time, as for a du'a: a recipient announces only messages newer than the last one.
      sentAt: FieldValue.serverTimestamp(),
    });
    return { remainingCount };
  });
}

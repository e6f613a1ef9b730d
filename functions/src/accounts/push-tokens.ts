import { getCollection, runTransaction } from '../common/database';
import { findProfile } from '../common/profiles';

/**
 * Keeps the push token of `userId` only in the profile that was updated last, whatever the order of events.
 * An offline sign-out leaves the token in the profile, and a device can receive the same token again, which would
 * deliver one account's messages to the next.
 */
export function clearDuplicatePushTokens(userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const pushToken = (await findProfile(transaction, userId))?.pushToken;
    if (!pushToken) return;
    const { docs } = await transaction.get(getCollection('profiles').where('pushToken', '==', pushToken));
    const olderProfiles = docs
      .toSorted((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis())
      .slice(1);
    for (const { ref } of olderProfiles) transaction.update(ref, { pushToken: null });
  });
}

import { getCollection, runTransaction } from '../common/database';
import { findProfile } from '../common/profiles';
import { resolveTimeZone } from '../common/time';

/** Copies both users' current time zones to the companionship, if it is accepted. */
export function copyTimeZones(companionshipId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const reference = getCollection('companionships').doc(companionshipId);
    const companionship = (await transaction.get(reference)).data();
    if (companionship?.state !== 'accepted') return;

    const timeZones: Record<string, string> = {};
    for (const userId of companionship.userIds) {
      const profile = await findProfile(transaction, userId);
      if (profile) timeZones[userId] = resolveTimeZone(profile.timeZone);
    }
    transaction.update(reference, { timeZones });
  });
}

export async function copyUserTimeZone(userId: string): Promise<void> {
  const { docs } = await getCollection('companionships').where('userIds', 'array-contains', userId).get();
  await Promise.all(docs.map((companionship) => copyTimeZones(companionship.id)));
}

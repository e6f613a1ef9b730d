import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from './database';

export interface Quota {
  id: string;
  /** The users whose account deletion also deletes the counter. */
  userIds: string[];
  limit: number;
  /** The window starts at the first use. */
  windowMs: number;
}

interface Counter {
  count: number;
  expiresAt: Timestamp;
  /** Undefined if the document does not exist. */
  updateTime: Timestamp | undefined;
}

async function readCounter(quota: Quota): Promise<Counter> {
  const snapshot = await getCollection('rateLimits').doc(quota.id).get();
  const stored = snapshot.data();
  const { count, expiresAt } =
    stored && stored.expiresAt.toMillis() > Date.now()
      ? stored
      : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + quota.windowMs) };
  return { count, expiresAt, updateTime: snapshot.updateTime };
}

export async function countRemainingUses(quota: Quota): Promise<number> {
  return quota.limit - (await readCounter(quota)).count;
}

/**
 * Counts one use of `quota` and returns the number of uses left, or null if none was left. It writes, so it
 * must follow every read of `transaction`.
 *
 * The counter is read without a lock and written with a precondition, which `runTransaction` retries.
 * Concurrent callers that all held a read lock would deadlock for seconds.
 */
export async function consumeQuota(transaction: Transaction, quota: Quota): Promise<number | null> {
  const { count, expiresAt, updateTime } = await readCounter(quota);
  if (count >= quota.limit) return null;

  const reference = getCollection('rateLimits').doc(quota.id);
  const counter = { userIds: quota.userIds, count: count + 1, expiresAt };
  if (updateTime) transaction.update(reference, counter, { lastUpdateTime: updateTime });
  else transaction.create(reference, counter);
  return quota.limit - counter.count;
}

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

async function readWindow(
  transaction: Transaction,
  quota: Quota,
): Promise<{ count: number; expiresAt: Timestamp }> {
  const stored = (await transaction.get(getCollection('rateLimits').doc(quota.id))).data();
  if (stored && stored.expiresAt.toMillis() > Date.now()) return stored;
  return { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + quota.windowMs) };
}

export async function countRemainingUses(transaction: Transaction, quota: Quota): Promise<number> {
  return quota.limit - (await readWindow(transaction, quota)).count;
}

/**
 * Counts one use of `quota` and returns the number of uses left, or null if none was left.
 * It reads and then writes, so it must follow every other read of `transaction`.
 */
export async function consumeQuota(transaction: Transaction, quota: Quota): Promise<number | null> {
  const { count: previousCount, expiresAt } = await readWindow(transaction, quota);
  if (previousCount >= quota.limit) return null;

  const count = previousCount + 1;
  transaction.set(getCollection('rateLimits').doc(quota.id), { userIds: quota.userIds, count, expiresAt });
  return quota.limit - count;
}

import { storedOutboxesSchema, type Outbox, type StoredOutboxes } from '@/lib/companions';
import { getPrayerLogKey } from '@/lib/prayer-log';
import type { PrayerRef } from '@/lib/prayer-times';
import { getServices } from '@/services';

import { createValueStore } from './persistence';

const EMPTY_OUTBOX: Outbox = { visibility: null, prayers: {}, taps: {} };

/** The write queue. It is kept per user id, so that one account's changes are never sent as another's. */
export const outboxStore = createValueStore<StoredOutboxes>({
  key: 'companions-outbox',
  schema: storedOutboxesSchema,
  defaultValue: { installationId: null, outboxesByUser: {} },
});

export const useOutboxStore = outboxStore.useStore;

export function selectOutbox(state: StoredOutboxes, userId: string): Outbox {
  return state.outboxesByUser[userId] ?? EMPTY_OUTBOX;
}

export function getOutbox(userId: string): Outbox {
  return selectOutbox(useOutboxStore.getState(), userId);
}

export function updateOutbox(userId: string, changes: Partial<Outbox>): void {
  const { outboxesByUser } = useOutboxStore.getState();
  outboxStore.save({ outboxesByUser: { ...outboxesByUser, [userId]: { ...getOutbox(userId), ...changes } } });
}

export function deleteOutbox(userId: string): void {
  const outboxesByUser = { ...useOutboxStore.getState().outboxesByUser };
  delete outboxesByUser[userId];
  outboxStore.save({ outboxesByUser });
}

export function enqueuePrayers(userId: string, refs: readonly PrayerRef[]): void {
  const prayers = { ...getOutbox(userId).prayers };
  for (const { date, prayer } of refs) {
    const key = getPrayerLogKey({ date, prayer });
    prayers[key] = { date, prayer, revision: (prayers[key]?.revision ?? 0) + 1 };
  }
  updateOutbox(userId, { prayers });
}

/** Keeps the entry at `key` if it has changed since `revision` was read. */
export function dequeuePrayer(userId: string, key: string, revision: number): void {
  const { [key]: entry, ...prayers } = getOutbox(userId).prayers;
  if (entry?.revision === revision) updateOutbox(userId, { prayers });
}

/** Returns the random id under which the server keeps this installation's tap counts. */
export function ensureInstallationId(): string {
  const storedId = useOutboxStore.getState().installationId;
  if (storedId !== null) return storedId;
  const installationId = getServices().system.createId();
  outboxStore.save({ installationId });
  return installationId;
}

export function updateTaps(
  userId: string,
  challengeId: string,
  changes: Partial<Outbox['taps'][string]>,
): void {
  const { taps } = getOutbox(userId);
  const entry = { count: 0, reportedCount: 0, ...taps[challengeId], ...changes };
  updateOutbox(userId, { taps: { ...taps, [challengeId]: entry } });
}

export function addTap(userId: string, challengeId: string): void {
  ensureInstallationId();
  updateTaps(userId, challengeId, { count: (getOutbox(userId).taps[challengeId]?.count ?? 0) + 1 });
}

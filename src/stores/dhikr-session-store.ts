import type { Dhikr } from '@/content/adhkar';
import {
  calculateSetProgress,
  getDhikrCount,
  getSetKey,
  type AdhkarCategory,
  type AdhkarSet,
  type DhikrCounts,
} from '@/lib/adhkar';
import { dhikrSessionSchema, type DhikrSession } from '@/lib/adhkar/records';
import { getActiveRecord } from '@/lib/records';
import { getMonth, type LocalDate } from '@/lib/time';

import { createRecordStore, getLoadState, type RecordStoreState } from './persistence';

export const dhikrSessionStore = createRecordStore<DhikrSession>({
  name: 'dhikr-sessions',
  schema: dhikrSessionSchema,
  getKey: getSetKey,
  getPartitionId: (session) => getMonth(session.date),
});

export const useDhikrSessionStore = dhikrSessionStore.useStore;

const EMPTY_COUNTS: DhikrCounts = {};

type SessionState = RecordStoreState<DhikrSession>;

export function selectSession({ partitions }: SessionState, set: AdhkarSet): DhikrSession | undefined {
  return getActiveRecord(partitions[getMonth(set.date)], getSetKey(set));
}

export function selectCounts(state: SessionState, set: AdhkarSet): DhikrCounts {
  return selectSession(state, set)?.counts ?? EMPTY_COUNTS;
}

/** Reads the sessions of the month of `date`. Resolves to false if the read failed. */
export function loadAdhkarSessions(date: LocalDate): Promise<boolean> {
  return dhikrSessionStore.load([getMonth(date)]);
}

/** Returns false until `loadAdhkarSessions(date)` has succeeded. */
export function isAdhkarSetComplete(
  date: LocalDate,
  category: Exclude<AdhkarCategory, 'afterPrayer'>,
): boolean {
  const set = { date, category };
  return calculateSetProgress(set, selectCounts(useDhikrSessionStore.getState(), set)).isComplete;
}

/**
 * Adds `delta` to the count of `dhikr`, within 0 and its target. Returns the new count, or null if nothing
 * changed. A set whose month is not loaded is left unchanged, since a save would replace its stored counts.
 */
export function changeDhikrCount(set: AdhkarSet, dhikr: Dhikr, delta: number): number | null {
  const state = useDhikrSessionStore.getState();
  if (getLoadState(state, [getMonth(set.date)]) !== 'loaded') return null;
  const counts = selectCounts(state, set);
  const previousCount = getDhikrCount(counts, dhikr);
  const count = Math.max(0, Math.min(dhikr.target, previousCount + delta));
  if (count === previousCount) return null;
  dhikrSessionStore.save({ ...set, counts: { ...counts, [dhikr.id]: count } });
  return count;
}

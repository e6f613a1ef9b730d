import type { Dhikr } from '@/content/adhkar';

import type { DhikrSession } from './records';
import { listAdhkar, type AdhkarSet } from './sets';

export type DhikrCounts = DhikrSession['counts'];

export type SetProgress = {
  completedCount: number;
  totalCount: number;
  isStarted: boolean;
  isComplete: boolean;
};

/** Returns the count of `dhikr`, capped at its target: an imported backup can hold a larger number. */
export function getDhikrCount(counts: DhikrCounts, dhikr: Dhikr): number {
  return Math.min(counts[dhikr.id] ?? 0, dhikr.target);
}

export function isDhikrComplete(counts: DhikrCounts, dhikr: Dhikr): boolean {
  return getDhikrCount(counts, dhikr) === dhikr.target;
}

export function calculateSetProgress(set: AdhkarSet, counts: DhikrCounts): SetProgress {
  const adhkar = listAdhkar(set);
  const completedCount = adhkar.filter((dhikr) => isDhikrComplete(counts, dhikr)).length;
  return {
    completedCount,
    totalCount: adhkar.length,
    isStarted: adhkar.some((dhikr) => getDhikrCount(counts, dhikr) > 0),
    isComplete: completedCount === adhkar.length,
  };
}

/** Returns the first incomplete dhikr at or after `startIndex`, wrapping around; undefined if `set` is complete. */
export function findIncompleteDhikr(
  set: AdhkarSet,
  counts: DhikrCounts,
  startIndex: number = 0,
): Dhikr | undefined {
  const adhkar = listAdhkar(set);
  return [...adhkar.slice(startIndex), ...adhkar].find((dhikr) => !isDhikrComplete(counts, dhikr));
}

export function countCompletedSets(sessions: DhikrSession[]): number {
  return sessions.filter(
    (session) => !session.isDeleted && calculateSetProgress(session, session.counts).isComplete,
  ).length;
}

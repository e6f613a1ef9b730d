import { PRAYERS, type Prayer } from '@/lib/prayer-times';

import type { DaySummary, PrayerOutcome } from './day-summary';

export type OutcomeCounts = Record<PrayerOutcome | 'prayed' | 'logged' | 'due', number>;

export function countOutcomes(
  days: readonly DaySummary[],
  prayers: readonly Prayer[] = PRAYERS,
): OutcomeCounts {
  const counts = { mosque: 0, home: 0, missed: 0, unlogged: 0, pending: 0, untracked: 0, excused: 0 };
  for (const { outcomes } of days) {
    for (const prayer of prayers) counts[outcomes[prayer]] += 1;
  }
  const prayed = counts.mosque + counts.home;
  const logged = prayed + counts.missed;
  return { ...counts, prayed, logged, due: logged + counts.unlogged };
}

/** Rounds down, so that a result never appears to reach a grade boundary, or 100, that it has not reached. */
export function calculatePercent(value: number, total: number): number {
  return Math.floor((100 * value) / total);
}

/** The unweighted share of a day's due prayers that were prayed, from 0 to 1, or the reason that it has none. */
export type DayValue = number | 'excused' | 'untracked';

export function calculateDayValue(day: DaySummary): DayValue {
  const { prayed, logged, due, pending, excused } = countOutcomes([day]);
  // A day in progress with no log yet is not a day of no prayer.
  const hasValue = pending > 0 ? logged > 0 : due > 0;
  if (hasValue) return prayed / due;
  return excused > 0 ? 'excused' : 'untracked';
}

/** Returns the prayer with the most missed logs, the earliest in the day on a tie, or null if none is missed. */
export function findMostMissedPrayer(
  days: readonly DaySummary[],
): { prayer: Prayer; missedCount: number } | null {
  let mostMissed = null;
  for (const prayer of PRAYERS) {
    const missedCount = countOutcomes(days, [prayer]).missed;
    if (missedCount > (mostMissed?.missedCount ?? 0)) mostMissed = { prayer, missedCount };
  }
  return mostMissed;
}

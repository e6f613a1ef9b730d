import { comparePrayerRefs, shiftPrayerRef } from '@/lib/prayer-times';
import { isNewerRecord } from '@/lib/records';
import { countDaysBetween, type LocalDate } from '@/lib/time';

import type { ExcusedPeriod } from './excused-period';

export type PeriodRange = Pick<ExcusedPeriod, 'start' | 'end'>;
export type PeriodError = 'endBeforeStart' | 'overlap';

/** An ongoing period pauses alerts, so after this many days Today asks whether it has ended. */
const REVIEW_AFTER_DAY_COUNT = 15;

function startsBeforeEndOf(range: PeriodRange, other: PeriodRange): boolean {
  return other.end === null || comparePrayerRefs(range.start, other.end) <= 0;
}

/** Returns why `range` cannot be saved beside `otherPeriods`, or null if it can. */
export function validatePeriod(range: PeriodRange, otherPeriods: readonly PeriodRange[]): PeriodError | null {
  if (!startsBeforeEndOf(range, range)) return 'endBeforeStart';
  const hasOverlap = otherPeriods.some(
    (other) => startsBeforeEndOf(range, other) && startsBeforeEndOf(other, range),
  );
  return hasOverlap ? 'overlap' : null;
}

/**
 * Returns the changes that keep an ongoing period from outlasting a newer record that it overlaps, which only
 * a merge can cause. It ends before that record starts, or is deleted if that record covers its start.
 */
export function listPeriodCorrections(periods: readonly ExcusedPeriod[]): ExcusedPeriod[] {
  const sortedPeriods = [...periods].sort((first, second) => comparePrayerRefs(first.start, second.start));
  return sortedPeriods
    .filter((period) => period.end === null)
    .flatMap((period): ExcusedPeriod[] => {
      const newerPeriod = sortedPeriods.find(
        (other) => isNewerRecord(other, period) && startsBeforeEndOf(period, other),
      );
      if (!newerPeriod) return [];
      return comparePrayerRefs(period.start, newerPeriod.start) < 0
        ? [{ ...period, end: shiftPrayerRef(newerPeriod.start, -1) }]
        : [{ ...period, isDeleted: true }];
    });
}

export function findOngoingPeriod(periods: readonly ExcusedPeriod[]): ExcusedPeriod | undefined {
  return periods.find((period) => period.end === null);
}

/** Returns whether to ask if an ongoing period has ended. The user's last "not yet" restarts the interval. */
export function isReviewDue({ start, confirmedDate }: ExcusedPeriod, today: LocalDate): boolean {
  return countDaysBetween(confirmedDate ?? start.date, today) >= REVIEW_AFTER_DAY_COUNT;
}

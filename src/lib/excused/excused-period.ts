import { z } from 'zod';

import { comparePrayerRefs, type PrayerRef, prayerRefSchema, PRAYERS } from '@/lib/prayer-times';
import { recordIdSchema, storedRecordFields } from '@/lib/records/record-fields';
import { listDates, localDateSchema, type LocalDate } from '@/lib/time';

export const excusedPeriodSchema = z
  .object({
    id: recordIdSchema,
    start: prayerRefSchema,
    /** The last excused prayer, or null while the period is ongoing. */
    end: prayerRefSchema.nullable(),
    /** The last date on which the user said that the period continues. */
    confirmedDate: localDateSchema.optional(),
    ...storedRecordFields,
  })
  .refine(({ start, end }) => end === null || comparePrayerRefs(start, end) <= 0, {
    path: ['end'],
    error: 'end must not be before start',
  });
export type ExcusedPeriod = z.infer<typeof excusedPeriodSchema>;

/** `periods` must not contain deleted periods. */
export function isPrayerExcused(periods: readonly ExcusedPeriod[], ref: PrayerRef): boolean {
  return periods.some(
    ({ start, end }) =>
      comparePrayerRefs(start, ref) <= 0 && (end === null || comparePrayerRefs(ref, end) <= 0),
  );
}

/** `periods` must not contain deleted periods. */
export function isDayFullyExcused(periods: readonly ExcusedPeriod[], date: LocalDate): boolean {
  return PRAYERS.every((prayer) => isPrayerExcused(periods, { date, prayer }));
}

/**
 * Maps each date from `firstDate` to `lastDate` that has an excused prayer to the periods that overlap it,
 * so that a scan of many dates does not compare every date with every period.
 */
export function groupPeriodsByDate(
  periods: readonly ExcusedPeriod[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): Map<LocalDate, ExcusedPeriod[]> {
  const periodsByDate = new Map<LocalDate, ExcusedPeriod[]>();
  for (const period of periods) {
    const startDate = period.start.date > firstDate ? period.start.date : firstDate;
    const endDate = period.end !== null && period.end.date < lastDate ? period.end.date : lastDate;
    for (const date of listDates(startDate, endDate)) {
      periodsByDate.set(date, [...(periodsByDate.get(date) ?? []), period]);
    }
  }
  return periodsByDate;
}

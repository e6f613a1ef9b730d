import { z } from 'zod';

import { type Prayer, type PrayerRef, prayerRefSchema, type PrayerSchedule } from '@/lib/prayer-times';
import { instantSchema, storedRecordFields } from '@/lib/records/record-fields';
import { countDaysBetween, getLocalDate, type LocalDate } from '@/lib/time';

export const PRAYER_STATUSES = ['mosque', 'home', 'missed'] as const;
export type PrayerStatus = (typeof PRAYER_STATUSES)[number];

export const prayerLogSchema = prayerRefSchema.extend({
  status: z.enum(PRAYER_STATUSES),
  loggedAt: instantSchema,
  /** When a missed prayer was made up (qada). */
  madeUpAt: instantSchema.optional(),
  ...storedRecordFields,
});
export type PrayerLog = z.infer<typeof prayerLogSchema>;

/** Returns undefined for a prayer that is unlogged or whose log was cleared. */
export type GetPrayerStatus = (date: LocalDate, prayer: Prayer) => PrayerStatus | undefined;

/** The number of days before today that can still be logged. */
export const BACKFILL_DAY_COUNT = 7;

export function getPrayerLogKey({ date, prayer }: PrayerRef): string {
  return `${date}_${prayer}`;
}

/** Returns true when the prayer has begun at `now` and is at most `BACKFILL_DAY_COUNT` days before today. */
export function canLogPrayer(schedule: PrayerSchedule, { date, prayer }: PrayerRef, now: number): boolean {
  const ageInDays = countDaysBetween(date, getLocalDate(now, schedule.tz));
  return ageInDays <= BACKFILL_DAY_COUNT && schedule.getTimes(date)[prayer] <= now;
}

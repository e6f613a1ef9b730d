import { z } from 'zod';

import { addDays, localDateSchema } from '../time';

/** The five prayers, in the order of the day. */
export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const prayerSchema = z.enum(PRAYERS);
export type Prayer = z.infer<typeof prayerSchema>;

export const prayerRefSchema = z.object({ date: localDateSchema, prayer: prayerSchema });
/** One prayer of one date. A prayer keeps its date when its time falls after midnight. */
export type PrayerRef = z.infer<typeof prayerRefSchema>;
export type PrayerOccurrence = PrayerRef & { instant: number };

/** The six times of a day, in order. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
type TimeName = (typeof TIME_NAMES)[number];
/** Instants on whole minutes. `isEstimated` is true when they come from a latitude nearer the equator. */
export type PrayerTimes = Record<TimeName, number> & { isEstimated: boolean };

export type GeoLocation = { lat: number; lng: number; tz: string };

/** Sort comparator for chronological order. */
export function comparePrayerRefs(first: PrayerRef, second: PrayerRef): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return PRAYERS.indexOf(first.prayer) - PRAYERS.indexOf(second.prayer);
}

/** Returns the prayer `step` positions after `ref`, or before it if `step` is negative. */
export function shiftPrayerRef({ date, prayer }: PrayerRef, step: number): PrayerRef {
  const index = PRAYERS.indexOf(prayer) + step;
  const dayOffset = Math.floor(index / PRAYERS.length);
  return { date: addDays(date, dayOffset), prayer: PRAYERS[index - dayOffset * PRAYERS.length] ?? prayer };
}

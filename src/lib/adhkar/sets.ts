import { ADHKAR, type Dhikr } from '@/content/adhkar';
import { findCurrentPrayer, type Prayer, type PrayerSchedule } from '@/lib/prayer-times';
import { getLocalDate, HOUR_MS } from '@/lib/time';

import { ADHKAR_CATEGORIES, type DhikrSession } from './records';

export type AdhkarCategory = DhikrSession['category'];

/** Identifies one recitation of a category, whose counts are stored as one `DhikrSession`. */
export type AdhkarSet = Pick<DhikrSession, 'date' | 'category' | 'prayer'>;

const CATEGORY_BY_PRAYER: Record<Prayer, AdhkarCategory> = {
  fajr: 'morning',
  dhuhr: 'afterPrayer',
  asr: 'evening',
  maghrib: 'evening',
  isha: 'sleep',
};

const IDLE_TIMEOUT_MS = HOUR_MS;

/** Returns the category that `value` names, or undefined. */
export function parseCategory(value: unknown): AdhkarCategory | undefined {
  return ADHKAR_CATEGORIES.find((category) => category === value);
}

export function getSetKey({ date, category, prayer }: AdhkarSet): string {
  return `${date}_${category}_${prayer ?? ''}`;
}

/** Returns the set of `category` that a count at `now` belongs to. */
export function getCurrentSet(category: AdhkarCategory, schedule: PrayerSchedule, now: number): AdhkarSet {
  const { date, prayer } = findCurrentPrayer(schedule, now);
  if (category === 'afterPrayer') return { date, category, prayer };
  // Morning adhkar recited between midnight and Fajr belong to the day that is about to begin.
  if (category === 'morning' && prayer !== 'fajr') return { date: getLocalDate(now, schedule.tz), category };
  return { date, category };
}

/** Returns whether an open counter leaves `openSet` for `currentSet`, which it does only after the idle timeout. */
export function hasSetExpired(openSet: AdhkarSet, currentSet: AdhkarSet, idleDurationMs: number): boolean {
  return idleDurationMs >= IDLE_TIMEOUT_MS && getSetKey(openSet) !== getSetKey(currentSet);
}

/** Returns the category that fits the time of day. */
export function suggestCategory(schedule: PrayerSchedule, now: number): AdhkarCategory {
  return CATEGORY_BY_PRAYER[findCurrentPrayer(schedule, now).prayer];
}

/** Lists the adhkar of `set` in order, without those that are limited to another prayer. */
export function listAdhkar({ category, prayer }: AdhkarSet): Dhikr[] {
  return ADHKAR[category].filter(({ onlyAfter }) => !onlyAfter || onlyAfter.some((name) => name === prayer));
}

import { z } from 'zod';

import { DAY_MS } from './durations';

/** A calendar date in the stored location's time zone, as ASCII `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A real date from 1900 to 2199. The bounds keep a scan over a record's dates short. */
export const localDateSchema = z.iso.date().regex(/^(19|20|21)/);

const FRIDAY = 5;
const SATURDAY = 6;
export const DAYS_PER_WEEK = 7;
const MIN_DAYS_PER_MONTH = 28;

/** Returns the instant at which `date` starts in UTC. Day arithmetic uses UTC, where every day has 24 hours. */
export function getUtcMidnight(date: LocalDate): number {
  return Date.parse(date);
}

export function getUtcDate(instant: number): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Returns the numeric parts of `date`. `month` is 1 to 12. */
export function getDateParts(date: LocalDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const day = Number(date.slice(8)) + dayCount;
  // A streak steps through thousands of dates, and a step within the month needs no `Date`.
  if (day >= 1 && day <= MIN_DAYS_PER_MONTH) return date.slice(0, 8) + (day < 10 ? '0' : '') + day;
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns a negative count when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (getUtcMidnight(to) - getUtcMidnight(from)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

export function isFriday(date: LocalDate): boolean {
  return getWeekday(date) === FRIDAY;
}

/** Returns the Saturday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) - SATURDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the Friday of the week that starts on the Saturday `weekStart`. */
export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

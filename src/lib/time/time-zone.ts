import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { addDays, getUtcDate, getUtcMidnight, type LocalDate } from './local-date';

type WallClock = { hour: number; minute: number };

/** A forward change of UTC offset above this means that the shorter route crosses the date line westward. */
const DATE_LINE_THRESHOLD_MS = 12 * HOUR_MS;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter costs far more than using one, so each zone's is cached. */
function getDateTimeFormat(tz: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(tz);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: tz,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formattersByTimeZone.set(tz, formatter);
  }
  return formatter;
}

export function isValidTimeZone(tz: string): boolean {
  try {
    getDateTimeFormat(tz);
    return true;
  } catch {
    return false;
  }
}

/** Returns the milliseconds by which `tz` is ahead of UTC at `instant`. */
export function getUtcOffset(instant: number, tz: string): number {
  const parts = getDateTimeFormat(tz).formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines format the first hour of the day as 24.
  const hour = getPart('hour') % 24;
  const wallTime = Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'), hour, getPart('minute'));
  return wallTime - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function getLocalDate(instant: number, tz: string): LocalDate {
  return getUtcDate(instant + getUtcOffset(instant, tz));
}

export function getWallClock(instant: number, tz: string): WallClock {
  const wallTime = new Date(instant + getUtcOffset(instant, tz));
  return { hour: wallTime.getUTCHours(), minute: wallTime.getUTCMinutes() };
}

/**
 * Returns the instant at which clocks in `tz` show `hour`:`minute` on `date`. At a daylight saving
 * transition, a repeated time gives its first occurrence and a skipped time moves forward by the gap.
 */
export function getInstant(date: LocalDate, { hour, minute }: WallClock, tz: string): number {
  const wallTime = getUtcMidnight(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const beforeTransition = wallTime - getUtcOffset(wallTime - DAY_MS, tz);
  const afterTransition = wallTime - getUtcOffset(wallTime + DAY_MS, tz);
  const matchingInstant = [beforeTransition, afterTransition].find(
    (instant) => instant + getUtcOffset(instant, tz) === wallTime,
  );
  return matchingInstant ?? beforeTransition;
}

/**
 * Lists the dates that a traveller skips by changing from `oldTz` to `newTz` at `instant`. Crossing the
 * date line westward skips the date before arrival: a Monday night flight from Los Angeles lands in
 * Sydney on Wednesday, although it is still Tuesday in `oldTz` when the zone is updated.
 */
export function listSkippedDates(instant: number, oldTz: string, newTz: string): LocalDate[] {
  const offsetChange = getUtcOffset(instant, newTz) - getUtcOffset(instant, oldTz);
  return offsetChange > DATE_LINE_THRESHOLD_MS ? [addDays(getLocalDate(instant, newTz), -1)] : [];
}

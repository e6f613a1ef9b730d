import type { LocationDraft, SavedLocation } from '@/lib/location';
import { BACKFILL_DAY_COUNT, type GetPrayerStatus } from '@/lib/prayer-log';
import { PRAYERS } from '@/lib/prayer-times';
import { addDays, HOUR_MS, listDates, listSkippedDates, type LocalDate } from '@/lib/time';
import { hasTravelled } from '@/lib/travel';

/** Less than a flight across the Pacific. A location that is replaced sooner may have been chosen by mistake. */
const CORRECTION_WINDOW_MS = 8 * HOUR_MS;

export type LocationChange = {
  from: SavedLocation;
  to: LocationDraft;
  now: number;
  deviceTimeZone: string;
  getStatus: GetPrayerStatus;
};

/** Returns whether `change` replaces a recently saved position with a distant one on the device's side of the date line. */
function isCorrection({ from, to, now, deviceTimeZone }: LocationChange): boolean {
  // `updatedAt` is in the future if it was saved with a clock that was ahead.
  const isRecent = Math.abs(now - from.updatedAt) < CORRECTION_WINDOW_MS;
  const isAcrossFromDevice =
    listSkippedDates(now, deviceTimeZone, to.tz).length > 0 ||
    listSkippedDates(now, to.tz, deviceTimeZone).length > 0;
  return isRecent && hasTravelled(from, to) && !isAcrossFromDevice;
}

/**
 * Returns the day after the last logged day in the week before `latestDate`, or `latestDate` if none is logged.
 * The location can be updated days after the flight, and the skipped date is where the logs stop.
 */
function findGapDate(latestDate: LocalDate, getStatus: GetPrayerStatus): LocalDate {
  const lastLoggedDate = listDates(addDays(latestDate, -BACKFILL_DAY_COUNT), addDays(latestDate, -1))
    .filter((date) => PRAYERS.some((prayer) => getStatus(date, prayer)))
    .at(-1);
  return lastLoggedDate ? addDays(lastLoggedDate, 1) : latestDate;
}

/**
 * Returns `skippedDates` after `change`. Travel adds the date that it skips, unless all its prayers are
 * logged. A correction adds none, and removes the date that saving the mistaken location added.
 */
export function updateSkippedDates(skippedDates: readonly LocalDate[], change: LocationChange): LocalDate[] {
  const { from, to, now, getStatus } = change;
  const listGapDates = (instant: number, oldTz: string, newTz: string): LocalDate[] =>
    listSkippedDates(instant, oldTz, newTz).map((date) => findGapDate(date, getStatus));

  if (isCorrection(change)) {
    const mistakenDates = listGapDates(from.updatedAt, to.tz, from.tz);
    return skippedDates.filter((date) => !mistakenDates.includes(date));
  }
  const newDates = listGapDates(now, from.tz, to.tz).filter(
    (date) => !PRAYERS.every((prayer) => getStatus(date, prayer)),
  );
  return [...new Set([...skippedDates, ...newDates])];
}

import { Coordinates, PrayerTimes as AdhanPrayerTimes } from 'adhan';

import { DAY_MS, getDateParts, getUtcOffset, HOUR_MS, type LocalDate, MINUTE_MS } from '../time';
import { createCalculationParameters } from './methods';
import { type GeoLocation, type PrayerTimes, TIME_NAMES } from './prayer';
import type { PrayerSettings } from './settings';

const LATITUDE_STEP_DEGREES = 0.5;
const MIN_INTERVAL_MS = 10 * MINUTE_MS;
/** Below 12 hours, so that Isha precedes the next Fajr whichever latitude each of the two days uses. */
const MAX_INTERVAL_FROM_DHUHR_MS = 11 * HOUR_MS + 45 * MINUTE_MS;
/** adhan treats a longitude of exactly -180 as 180, which is one day earlier. */
const MIN_LONGITUDE = -179.999;

/**
 * Returns the `Date` from which adhan reads the day, through the device-zone getters. adhan counts days in
 * solar time at `lng`, which is a day from the civil date in zones across the date line, such as Pacific/Apia.
 */
function getSolarDate(date: LocalDate, lng: number, tz: string): Date {
  const { year, month, day } = getDateParts(date);
  // One offset serves the whole year, so that a daylight saving transition cannot repeat or skip a solar day.
  const civilOffset = getUtcOffset(Date.UTC(year, 0, 1), tz);
  const solarOffset = (lng / 360) * DAY_MS;
  return new Date(year, month - 1, day - Math.round((civilOffset - solarOffset) / DAY_MS), 12);
}

/** adhan rounds the seconds but leaves the milliseconds of a time that its high-latitude rule produces. */
function truncateToMinute(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Returns false too when a time is NaN, which adhan gives when the sun does not rise or set. */
function isValidDay(times: PrayerTimes): boolean {
  let previousInstant = -Infinity;
  for (const name of TIME_NAMES) {
    const instant = times[name];
    if (Number.isNaN(instant) || instant - previousInstant < MIN_INTERVAL_MS) return false;
    if (Math.abs(instant - times.dhuhr) > MAX_INTERVAL_FROM_DHUHR_MS) return false;
    previousInstant = instant;
  }
  return true;
}

/** Returns the times before offsets, at the first latitude from `lat` toward the equator that gives a valid day. */
export function calculateBaseTimes(
  date: LocalDate,
  location: GeoLocation,
  settings: PrayerSettings,
): PrayerTimes {
  const { lat, tz } = location;
  const lng = Math.max(location.lng, MIN_LONGITUDE);
  const solarDate = getSolarDate(date, lng, tz);
  const parameters = createCalculationParameters(date, settings);

  for (let shiftDegrees = 0; shiftDegrees <= Math.abs(lat); shiftDegrees += LATITUDE_STEP_DEGREES) {
    const coordinates = new Coordinates(lat - Math.sign(lat) * shiftDegrees, lng);
    const adhanTimes = new AdhanPrayerTimes(coordinates, solarDate, parameters);
    const times = {
      fajr: truncateToMinute(adhanTimes.fajr),
      sunrise: truncateToMinute(adhanTimes.sunrise),
      dhuhr: truncateToMinute(adhanTimes.dhuhr),
      asr: truncateToMinute(adhanTimes.asr),
      maghrib: truncateToMinute(adhanTimes.maghrib),
      isha: truncateToMinute(adhanTimes.isha),
      isEstimated: shiftDegrees > 0,
    };
    if (isValidDay(times)) return times;
  }
  throw new RangeError(`No valid prayer times for date=${date}, lat=${lat}, lng=${location.lng}`);
}

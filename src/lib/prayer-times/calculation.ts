import { addDays, type LocalDate, MINUTE_MS } from '../time';
import { calculateBaseTimes } from './base-times';
import { applyOffsets } from './offsets';
import { type GeoLocation, type Prayer, PRAYERS, type PrayerTimes } from './prayer';
import type { PrayerSettings } from './settings';

/** Returns the six times of `date`. They increase, and Isha precedes the next day's Fajr, at any location. */
export function calculatePrayerTimes(
  date: LocalDate,
  location: GeoLocation,
  settings: PrayerSettings,
): PrayerTimes {
  const { offsets } = settings;
  const times = calculateBaseTimes(date, location, settings);
  // Only an earlier Fajr or a later Isha can reach a time of an adjacent day.
  const previousDays = offsets.fajr < 0 ? [calculateBaseTimes(addDays(date, -1), location, settings)] : [];
  const nextDays = offsets.isha > 0 ? [calculateBaseTimes(addDays(date, 1), location, settings)] : [];
  applyOffsets([...previousDays, times, ...nextDays], offsets);
  return times;
}

/** Lists the prayers of `date` whose offset was clamped to keep the times in order. */
export function listClampedPrayers(
  date: LocalDate,
  location: GeoLocation,
  settings: PrayerSettings,
): Prayer[] {
  const baseTimes = calculateBaseTimes(date, location, settings);
  const times = calculatePrayerTimes(date, location, settings);
  return PRAYERS.filter(
    (prayer) => times[prayer] - baseTimes[prayer] !== settings.offsets[prayer] * MINUTE_MS,
  );
}

import { addDays, getLocalDate, type LocalDate } from '../time';
import { calculatePrayerTimes } from './calculation';
import { type GeoLocation, type PrayerOccurrence, PRAYERS, type PrayerTimes } from './prayer';
import type { PrayerSettings } from './settings';

export type PrayerSchedule = { tz: string; getTimes: (date: LocalDate) => PrayerTimes };

/** Returns a schedule whose `getTimes` calculates each date once and then returns the same object. */
export function createPrayerSchedule(location: GeoLocation, settings: PrayerSettings): PrayerSchedule {
  const timesByDate = new Map<LocalDate, PrayerTimes>();
  return {
    tz: location.tz,
    getTimes(date) {
      const times = timesByDate.get(date) ?? calculatePrayerTimes(date, location, settings);
      timesByDate.set(date, times);
      return times;
    },
  };
}

function listOccurrences(schedule: PrayerSchedule, date: LocalDate): PrayerOccurrence[] {
  const times = schedule.getTimes(date);
  return PRAYERS.map((prayer) => ({ date, prayer, instant: times[prayer] }));
}

/** Returns the first prayer that begins after `now`. */
export function findNextPrayer(schedule: PrayerSchedule, now: number): PrayerOccurrence {
  // The search starts at yesterday, whose Maghrib and Isha can fall after midnight.
  for (let date = addDays(getLocalDate(now, schedule.tz), -1); ; date = addDays(date, 1)) {
    const occurrence = listOccurrences(schedule, date).find(({ instant }) => instant > now);
    if (occurrence) return occurrence;
  }
}

/** Returns the latest prayer that has begun at `now`. */
export function findCurrentPrayer(schedule: PrayerSchedule, now: number): PrayerOccurrence {
  for (let date = findNextPrayer(schedule, now).date; ; date = addDays(date, -1)) {
    const occurrence = listOccurrences(schedule, date)
      .filter(({ instant }) => instant <= now)
      .pop();
    if (occurrence) return occurrence;
  }
}

/** Lists the next `dayCount` × 5 prayers after `now`, in order. */
export function listUpcomingPrayers(
  schedule: PrayerSchedule,
  now: number,
  dayCount: number,
): PrayerOccurrence[] {
  const prayerCount = dayCount * PRAYERS.length;
  const occurrences: PrayerOccurrence[] = [];
  for (
    let date = findNextPrayer(schedule, now).date;
    occurrences.length < prayerCount;
    date = addDays(date, 1)
  ) {
    occurrences.push(...listOccurrences(schedule, date).filter(({ instant }) => instant > now));
  }
  return occurrences.slice(0, prayerCount);
}

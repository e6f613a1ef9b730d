import { VISIBILITIES, type Visibility } from '@contract/enums';

import { PRAYERS, type PrayerRef } from '@/lib/prayer-times';
import { addDays, getLocalDate, isValidTimeZone, listDates, type LocalDate } from '@/lib/time';

import type { Outbox } from './stored-state';

/** The number of days, including today, that a companion's screen shows. */
export const SHARED_DAY_COUNT = 7;

export function isVisibilityRaised(from: Visibility, to: Visibility): boolean {
  // `VISIBILITIES` is ordered from the most to the least visible.
  return VISIBILITIES.indexOf(to) < VISIBILITIES.indexOf(from);
}

export function listSharedDates(today: LocalDate): LocalDate[] {
  return listDates(addDays(today, 1 - SHARED_DAY_COUNT), today);
}

export function listPrayerRefs(dates: readonly LocalDate[]): PrayerRef[] {
  return dates.flatMap((date) => PRAYERS.map((prayer) => ({ date, prayer })));
}

/** Lists every prayer of the shared dates, preceded by each earlier Fajr since the first of `fajrStartDates`. */
export function listUploadRefs(today: LocalDate, fajrStartDates: readonly LocalDate[]): PrayerRef[] {
  const firstFajrDate = [today, ...fajrStartDates].sort()[0] ?? today;
  const earlierDates = listDates(firstFajrDate, addDays(today, -SHARED_DAY_COUNT));
  return [
    ...earlierDates.map((date) => ({ date, prayer: 'fajr' as const })),
    ...listPrayerRefs(listSharedDates(today)),
  ];
}

/** Returns another user's date, or `fallbackDate` if `timeZone` is missing or unknown to this device. */
export function getRemoteDate(now: number, timeZone: string | null, fallbackDate: LocalDate): LocalDate {
  return timeZone !== null && isValidTimeZone(timeZone) ? getLocalDate(now, timeZone) : fallbackDate;
}

export function countUnsentChanges({ visibility, prayers, taps }: Outbox): number {
  const unsentTaps = Object.values(taps).filter(({ count, reportedCount }) => count > reportedCount);
  return (visibility === null ? 0 : 1) + Object.keys(prayers).length + unsentTaps.length;
}

import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';

import { addDays, getDateParts, getUtcDate, type LocalDate } from '../time';

/** A date in the Umm al-Qura calendar. `month` is 1 to 12. */
export type HijriDate = { year: number; month: number; day: number };

/**
 * Returns the Hijri date of `date`, or null outside the converter's range of 1343 to 1500 AH.
 * A positive `adjustmentDays` gives a later Hijri date.
 */
export function toHijriDate(date: LocalDate, adjustmentDays: number = 0): HijriDate | null {
  const gregorianDate = getDateParts(addDays(date, adjustmentDays));
  try {
    return gregorianToHijri(gregorianDate);
  } catch {
    return null;
  }
}

/** The inverse of `toHijriDate`. Returns null when `hijriDate` is out of range or its month has no such day. */
export function fromHijriDate(hijriDate: HijriDate, adjustmentDays: number = 0): LocalDate | null {
  try {
    const { year, month, day } = hijriToGregorian(hijriDate);
    return getUtcDate(Date.UTC(year, month - 1, day - adjustmentDays));
  } catch {
    return null;
  }
}

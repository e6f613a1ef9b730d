import type { PrayerTimes } from '@/lib/prayer-times';
import { DAY_MS, HOUR_MS } from '@/lib/time';

export type SkyPeriod = 'dawn' | 'morning' | 'midday' | 'afternoon' | 'dusk' | 'night';

/** `x` runs from 0 to 1 across the drawn day. `height` is 1 at noon, 0 on the horizon and −1 at the path's ends. */
export type SkyPoint = { x: number; height: number };

/** The drawn day extends this far beyond Fajr and Isha. */
const MARGIN_MS = 1.25 * HOUR_MS;

export function getSkyPeriod(times: PrayerTimes, now: number): SkyPeriod {
  if (now < times.fajr || now >= times.isha) return 'night';
  if (now < times.sunrise) return 'dawn';
  if (now < times.dhuhr) return 'morning';
  if (now < times.asr) return 'midday';
  return now < times.maghrib ? 'afternoon' : 'dusk';
}

/** Returns the instant at position `x` of the drawn day. */
export function getSkyInstant(times: PrayerTimes, x: number): number {
  return times.fajr - MARGIN_MS + x * (times.isha - times.fajr + 2 * MARGIN_MS);
}

/** Returns the sun's position at `instant`. `x` is outside 0–1 late at night. */
export function getSkyPoint(times: PrayerTimes, instant: number): SkyPoint {
  const start = getSkyInstant(times, 0);
  const end = getSkyInstant(times, 1);
  const noon = (times.sunrise + times.maghrib) / 2;
  // The sine of the sun's altitude is linear in the cosine of its hour angle.
  const getCosine = (time: number): number => Math.cos((2 * Math.PI * (time - noon)) / DAY_MS);
  const horizon = getCosine(times.sunrise);
  const elevation = getCosine(instant) - horizon;
  const depth = Math.max(horizon - getCosine(start), horizon - getCosine(end), -elevation);
  return {
    x: (instant - start) / (end - start),
    height: elevation >= 0 ? elevation / (1 - horizon) : elevation / depth,
  };
}

import { MINUTE_MS } from '../time';
import { type PrayerTimes, TIME_NAMES } from './prayer';
import type { PrayerSettings } from './settings';

/**
 * Applies `offsets` in place to consecutive `days`, clamping each to keep adjacent times a minute apart.
 * Positive offsets are applied first, so of two offsets that conflict the negative one is clamped.
 */
export function applyOffsets(days: readonly PrayerTimes[], offsets: PrayerSettings['offsets']): void {
  const entries = days.flatMap((times) =>
    TIME_NAMES.map((name) => ({ times, name, offsetMs: name === 'sunrise' ? 0 : offsets[name] * MINUTE_MS })),
  );

  let nextInstant = Infinity;
  for (const { times, name, offsetMs } of [...entries].reverse()) {
    if (offsetMs > 0) times[name] = Math.min(times[name] + offsetMs, nextInstant - MINUTE_MS);
    nextInstant = times[name];
  }

  let previousInstant = -Infinity;
  for (const { times, name, offsetMs } of entries) {
    if (offsetMs < 0) times[name] = Math.max(times[name] + offsetMs, previousInstant + MINUTE_MS);
    previousInstant = times[name];
  }
}

import { isPrayerExcused, type ExcusedPeriod } from '@/lib/excused';
import type { PrayerSchedule } from '@/lib/prayer-times';
import { HOUR_MS } from '@/lib/time';

import { listPrayerIntervals } from './prayer-intervals';
import type { LiveCountdown, WidgetLocalizer } from './types';

export const LIVE_COUNTDOWN_DURATION_MS = HOUR_MS;

/**
 * Lists a countdown for each prayer after `now` that is not excused. A countdown starts
 * `LIVE_COUNTDOWN_DURATION_MS` before its prayer, or at the previous prayer if that is later.
 */
export function listLiveCountdowns(
  schedule: PrayerSchedule,
  now: number,
  excusedPeriods: readonly ExcusedPeriod[],
  localizer: WidgetLocalizer,
): LiveCountdown[] {
  return listPrayerIntervals(schedule, now)
    .filter((interval) => !isPrayerExcused(excusedPeriods, interval))
    .map(({ date, prayer, instant, previousInstant }) => {
      const prayerName = localizer.formatPrayerName({ date, prayer });
      return {
        ...localizer.context,
        startsAt: Math.max(instant - LIVE_COUNTDOWN_DURATION_MS, previousInstant),
        endsAt: instant,
        prayerName,
        title: localizer.formatTitle(prayerName),
        summary: localizer.formatSummary(prayerName, localizer.formatTime(instant)),
        begunTitle: localizer.formatBegunTitle(prayerName),
        featureName: localizer.featureName,
      };
    });
}

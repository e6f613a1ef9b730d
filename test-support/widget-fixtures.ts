import { createFormatter } from '@/i18n/formatter';
import { createPrayerSchedule, DEFAULT_PRAYER_SETTINGS } from '@/lib/prayer-times';
import { createWidgetTimeline, listLiveCountdowns } from '@/lib/widget-timeline';
import { createWidgetLocalizer } from '@/sync/widget-localizer';

import { RIYADH } from './locations';

export { RIYADH };
export const RIYADH_SCHEDULE = createPrayerSchedule(RIYADH, DEFAULT_PRAYER_SETTINGS);
/** 14:30 on Sunday in Riyadh, about half an hour before Asr. */
export const BEFORE_ASR = Date.parse('2027-01-10T14:30:00+03:00');

export function createLocalizer(language: 'ar' | 'en' = 'en', timeZone = RIYADH.tz) {
  const formatter = createFormatter({
    language,
    digits: 'arabicIndic',
    hijriAdjust: 0,
    timeZone,
    uses24HourClock: true,
  });
  return createWidgetLocalizer(formatter, RIYADH.city);
}

export function createTimeline(language: 'ar' | 'en' = 'en', now = BEFORE_ASR) {
  return createWidgetTimeline(RIYADH_SCHEDULE, now, createLocalizer(language));
}

export function createCountdowns(language: 'ar' | 'en' = 'en', now = BEFORE_ASR) {
  return listLiveCountdowns(RIYADH_SCHEDULE, now, [], createLocalizer(language));
}

import { PRAYERS, type PrayerSchedule } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';

import { listPrayerIntervals } from './prayer-intervals';
import type { TimelineEntry, WidgetLocalizer, WidgetTimeline } from './types';

type DayFields = Pick<TimelineEntry, 'dateLabel' | 'cells'>;

function createDayFields(schedule: PrayerSchedule, date: LocalDate, localizer: WidgetLocalizer): DayFields {
  const times = schedule.getTimes(date);
  return {
    dateLabel: localizer.formatDate(date),
    cells: PRAYERS.map((prayer) => ({
      name: localizer.formatPrayerName({ date, prayer }),
      time: localizer.formatTime(times[prayer]),
    })),
  };
}

function listEntries(schedule: PrayerSchedule, now: number, localizer: WidgetLocalizer): TimelineEntry[] {
  const fieldsByDate = new Map<LocalDate, DayFields>();
  return listPrayerIntervals(schedule, now).map(({ date, prayer, instant, previousInstant }) => {
    const dayFields = fieldsByDate.get(date) ?? createDayFields(schedule, date, localizer);
    fieldsByDate.set(date, dayFields);
    const prayerName = localizer.formatPrayerName({ date, prayer });
    return {
      ...dayFields,
      startsAt: previousInstant,
      endsAt: instant,
      prayerName,
      title: localizer.formatTitle(prayerName),
      summary: localizer.formatSummary(prayerName, localizer.formatTime(instant)),
      nextCellIndex: PRAYERS.indexOf(prayer),
    };
  });
}

/** Returns contiguous entries from the current prayer for at least 7 days, or none when `schedule` is null. */
export function createWidgetTimeline(
  schedule: PrayerSchedule | null,
  now: number,
  localizer: WidgetLocalizer,
): WidgetTimeline {
  return {
    ...localizer.context,
    placeholder: localizer.placeholder,
    shortPlaceholder: localizer.shortPlaceholder,
    entries: schedule ? listEntries(schedule, now, localizer) : [],
  };
}

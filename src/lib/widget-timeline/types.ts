import type { PrayerRef } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';

// These values cross to native code. iOS stores them in a property list, which cannot hold null.
// modules/next-prayer parses the same field names in Payloads.kt.

type WidgetContext = {
  direction: 'ltr' | 'rtl';
  /** The Apple locale identifier whose digits the system's timer text uses. */
  timerLocale: string;
  /** Empty when the location has no city. */
  city: string;
};

/** What a widget shows from the previous prayer (`startsAt`) until the next one (`endsAt`). */
export type TimelineEntry = {
  startsAt: number;
  endsAt: number;
  prayerName: string;
  /** Precedes the timer: `Asr in`. */
  title: string;
  /** Stands without a timer: `Asr at 3:02 PM`. */
  summary: string;
  /** The date of the next prayer, which is tomorrow after Isha. */
  dateLabel: string;
  /** The five prayers of that date, in order. */
  cells: { name: string; time: string }[];
  nextCellIndex: number;
};

export type WidgetTimeline = WidgetContext & {
  entries: TimelineEntry[];
  /** Shown when no entry covers the current instant. */
  placeholder: string;
  /** `placeholder` for a Lock Screen widget. */
  shortPlaceholder: string;
};

export type LiveCountdown = WidgetContext &
  Pick<TimelineEntry, 'startsAt' | 'endsAt' | 'prayerName' | 'title' | 'summary'> & {
    /** Replaces `title` and the timer from `endsAt`. */
    begunTitle: string;
    /** The name of Android's notification channel. */
    featureName: string;
  };

/** Supplies every localized text, so that native code formats nothing. */
export type WidgetLocalizer = {
  context: WidgetContext;
  placeholder: string;
  shortPlaceholder: string;
  featureName: string;
  formatTime: (instant: number) => string;
  formatDate: (date: LocalDate) => string;
  formatPrayerName: (ref: PrayerRef) => string;
  formatTitle: (prayerName: string) => string;
  formatSummary: (prayerName: string, time: string) => string;
  formatBegunTitle: (prayerName: string) => string;
};

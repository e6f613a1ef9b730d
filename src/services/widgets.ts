import type { LiveCountdown, WidgetTimeline } from '@/lib/widget-timeline';

export type WidgetService = {
  /** Replaces what the Home Screen and Lock Screen widgets show. */
  setTimeline: (timeline: WidgetTimeline) => Promise<void>;
  /**
   * Replaces the live countdowns, which are in order; an empty array removes them. Resolves to false when
   * the OS blocks them for now: the permission is denied or, on iOS, the app is in the background.
   */
  setLiveCountdowns: (countdowns: LiveCountdown[]) => Promise<boolean>;
  /** Resolves to false if the user has turned off Live Activities or, on Android, the countdown's notifications. */
  canShowLiveCountdown: () => Promise<boolean>;
};

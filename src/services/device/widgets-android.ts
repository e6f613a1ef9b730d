import { requireNativeModule } from 'expo';

import type { WidgetService } from '../widgets';

/** Implemented by NextPrayerModule.kt in modules/next-prayer. */
type NextPrayerModule = {
  setTimeline: (timelineJson: string) => Promise<void>;
  setLiveCountdowns: (countdownsJson: string) => Promise<boolean>;
  canShowLiveCountdown: () => Promise<boolean>;
};

const nativeModule = requireNativeModule<NextPrayerModule>('NextPrayer');

export const androidWidgets: WidgetService = {
  setTimeline: (timeline) => nativeModule.setTimeline(JSON.stringify(timeline)),
  setLiveCountdowns: (countdowns) => nativeModule.setLiveCountdowns(JSON.stringify(countdowns)),
  canShowLiveCountdown: () => nativeModule.canShowLiveCountdown(),
};

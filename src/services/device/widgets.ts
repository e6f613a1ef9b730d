import { Platform } from 'react-native';

import type { WidgetService } from '../widgets';

/** Imported on first use: each platform's module requires native code that the other platform lacks. */
async function loadPlatformWidgets(): Promise<WidgetService> {
  if (Platform.OS === 'ios') return (await import('./widgets-ios')).iosWidgets;
  return (await import('./widgets-android')).androidWidgets;
}

export const deviceWidgets: WidgetService = {
  setTimeline: async (timeline) => (await loadPlatformWidgets()).setTimeline(timeline),
  setLiveCountdowns: async (countdowns) => (await loadPlatformWidgets()).setLiveCountdowns(countdowns),
  canShowLiveCountdown: async () => (await loadPlatformWidgets()).canShowLiveCountdown(),
};

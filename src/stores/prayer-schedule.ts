import {
  createPrayerSchedule,
  type GeoLocation,
  type PrayerSchedule,
  type PrayerSettings,
} from '@/lib/prayer-times';

import { createLastResultCache } from './last-result-cache';
import { useLocationStore } from './location-store';
import { useSettingsStore } from './settings-store';

const getCachedSchedule = createLastResultCache<PrayerSchedule>();

/** Returns the schedule for these inputs. The same object is returned until one of them changes. */
export function selectPrayerSchedule(location: GeoLocation, settings: PrayerSettings): PrayerSchedule {
  const { methodId, asrSchool, highLatitudeRule, offsets } = settings;
  return getCachedSchedule([location, methodId, asrSchool, highLatitudeRule, offsets], () =>
    createPrayerSchedule(location, settings),
  );
}

/** Returns the schedule for the saved location, or null before onboarding. */
export function getPrayerSchedule(): PrayerSchedule | null {
  const { location } = useLocationStore.getState();
  return location && selectPrayerSchedule(location, useSettingsStore.getState());
}

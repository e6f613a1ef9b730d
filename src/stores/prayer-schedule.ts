import { shallow } from 'zustand/shallow';

import {
  createPrayerSchedule,
  type GeoLocation,
  type PrayerSchedule,
  type PrayerSettings,
} from '@/lib/prayer-times';

import { useLocationStore } from './location-store';
import { useSettingsStore } from './settings-store';

let cache: { inputs: unknown[]; schedule: PrayerSchedule } | undefined;

/** Returns the schedule for these inputs. The same object is returned until one of them changes. */
export function selectPrayerSchedule(location: GeoLocation, settings: PrayerSettings): PrayerSchedule {
  const inputs = [
    location,
    settings.methodId,
    settings.asrSchool,
    settings.highLatitudeRule,
    settings.offsets,
  ];
  if (!cache || !shallow(cache.inputs, inputs)) {
    cache = { inputs, schedule: createPrayerSchedule(location, settings) };
  }
  return cache.schedule;
}

/** Returns the schedule for the saved location, or null before onboarding. */
export function getPrayerSchedule(): PrayerSchedule | null {
  const { location } = useLocationStore.getState();
  return location && selectPrayerSchedule(location, useSettingsStore.getState());
}

import type { SavedLocation } from '@/lib/location';
import type { PrayerSchedule } from '@/lib/prayer-times';
import { selectPrayerSchedule } from '@/stores/prayer-schedule';
import { useSettingsStore } from '@/stores/settings-store';
import { createContext, use } from 'react';

/** Provided by the layout of the screens that follow onboarding. */
export const SavedLocationContext = createContext<SavedLocation | null>(null);

export function useSavedLocation(): SavedLocation {
  const location = use(SavedLocationContext);
  if (!location) throw new Error('useSavedLocation was called outside SavedLocationContext');
  return location;
}

export function usePrayerSchedule(): PrayerSchedule {
  const location = useSavedLocation();
  return useSettingsStore((settings) => selectPrayerSchedule(location, settings));
}

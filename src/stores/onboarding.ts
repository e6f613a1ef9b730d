import { create } from 'zustand';

import type { LocationDraft } from '@/lib/location';
import { suggestPrayerSettings } from '@/lib/prayer-times';
import { suggestDigitSystem, type Settings } from '@/lib/settings';
import { getLocalDate } from '@/lib/time';
import type { PositionFailure } from '@/services/location';

import { changeLocation } from './location-actions';
import { settingsStore, useSettingsStore } from './settings-store';
import { usageStore, useUsageStore } from './usage-store';

type OnboardingDraft = {
  /** Saved by `completeOnboarding`. */
  location: LocationDraft | null;
  /** Why the user was sent to the city search, if it was not by choice. */
  positionFailure: PositionFailure | null;
};

export const useOnboardingStore = create<OnboardingDraft>(() => ({ location: null, positionFailure: null }));

/** Leaves `updatedAt` unchanged, so that the settings of a backup imported on a new phone take precedence. */
export function chooseInitialSettings(changes: Partial<Omit<Settings, 'updatedAt'>>): void {
  settingsStore.save(changes);
}

/**
 * Selects the location to confirm, with the method and digits that are customary in its country. Onboarding
 * also follows a quarantined `location` or `usage` key; settings that the user has changed are then kept.
 */
export function chooseInitialLocation(location: LocationDraft): void {
  useOnboardingStore.setState({ location });
  if (useSettingsStore.getState().updatedAt > 0) return;
  chooseInitialSettings({
    ...suggestPrayerSettings(location.countryCode),
    digits: suggestDigitSystem(location.countryCode),
  });
}

export function setPositionFailure(positionFailure: PositionFailure | null): void {
  useOnboardingStore.setState({ positionFailure });
}

/** Saves the chosen location and the first-use date, which opens the main screens. */
export function completeOnboarding(): void {
  const { location } = useOnboardingStore.getState();
  if (!location) return;
  changeLocation(location);
  if (useUsageStore.getState().firstUseDate === null) {
    usageStore.save({ firstUseDate: getLocalDate(Date.now(), location.tz) });
  }
}

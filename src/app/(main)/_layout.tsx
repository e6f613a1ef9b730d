import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedLocationContext } from '@/hooks/use-saved-location';
import { useLocationStore } from '@/stores/location-store';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const location = useLocationStore((state) => state.location);
  // The location is null for the one render between erasing all data and the switch to onboarding.
  if (!location) return null;
  return (
    <SavedLocationContext value={location}>
      <Stack screenOptions={{ headerShown: false }} />
    </SavedLocationContext>
  );
}

import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { ToastHost } from '@/components/ui';
import { useLocationStore } from '@/stores/location-store';
import { useUsageStore } from '@/stores/usage-store';
import { startForegroundSync } from '@/sync/start-app';

/** Shows onboarding until a location is saved, and the main screens afterwards. Requires hydrated stores. */
export function RootStack(): ReactNode {
  const hasLocation = useLocationStore(({ location }) => location !== null);
  const hasFirstUseDate = useUsageStore(({ firstUseDate }) => firstUseDate !== null);
  const isOnboarded = hasLocation && hasFirstUseDate;

  useEffect(() => {
    let stopSync: (() => void) | undefined;
    // An effect can run before the first frame is drawn; the timer defers the sync until after it.
    const timer = setTimeout(() => {
      stopSync = startForegroundSync();
    });
    return () => {
      clearTimeout(timer);
      stopSync?.();
    };
  }, []);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { RootStack } from '@/components/shell/RootStack';
import { LoadFallback, Screen } from '@/components/ui';
import { hydrateStores, useLaunchStore } from '@/stores/launch-store';
import { FONT_ASSETS } from '@/theme/font-assets';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadState = useLaunchStore((state) => state.loadState);
  const isReady = (areFontsLoaded || fontError !== null) && loadState !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      {loadState === 'failed' ? (
        <Screen hasStorageNotice={false}>
          <LoadFallback loadState="failed" onRetry={hydrateStores} />
        </Screen>
      ) : (
        <RootStack />
      )}
    </AppFrame>
  );
}

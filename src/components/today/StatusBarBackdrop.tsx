import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyStatusBar } from '@/components/shell/SkyStatusBar';

import { useSkyGradient } from './use-sky-gradient';

/** Continues the sky behind the status bar, where it stays while the screen scrolls. */
export function StatusBarBackdrop(): ReactNode {
  const [topColor] = useSkyGradient();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: insets.top, backgroundColor: topColor }}>
      <SkyStatusBar />
    </View>
  );
}

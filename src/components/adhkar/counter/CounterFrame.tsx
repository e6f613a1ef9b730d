import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui';
import { SPACING } from '@/theme';

/** A counting screen. It keeps the display awake and leaves scrolling to its `ReadingPane`. */
export function CounterFrame({ children }: { children: ReactNode }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen isScrollable={false}>
      <View style={styles.frame}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, paddingBottom: SPACING.sm } });

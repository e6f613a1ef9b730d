import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme, type ColorName } from '@/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
};

/** A decorative bar that fills in the reading direction. Its value must also be given as text. */
export function ProgressBar({
  progress,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[styles.bar, { width: `${Math.min(1, progress) * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.full } });

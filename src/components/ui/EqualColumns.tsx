import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout, useScaledWidth } from '@/theme';

type EqualColumnsProps = {
  children: ReactNode;
  /** The window width, measured in unscaled text, below which a child's label would wrap in its column. */
  minWindowWidth?: number;
};

/** Lays its children out at equal widths, or one under another when the text is large. */
export function EqualColumns({ children, minWindowWidth = 0 }: EqualColumnsProps): ReactNode {
  const isNarrow = useScaledWidth() < minWindowWidth;
  const isStacked = useIsStackedLayout() || isNarrow;
  return (
    <View style={[styles.columns, !isStacked && styles.horizontal]}>
      {Children.map(children, (child) => (
        <View style={!isStacked && styles.equalWidth}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { alignSelf: 'stretch', gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});

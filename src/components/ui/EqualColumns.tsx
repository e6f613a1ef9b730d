import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout } from '@/theme';

/** Lays its children out at equal widths, or one under another when the text is large. */
export function EqualColumns({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useIsStackedLayout();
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

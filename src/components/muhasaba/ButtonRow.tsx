import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout } from '@/theme';

/** Buttons that share one row, and stack when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(children, (button) => (
        <View style={!isStacked && styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '45%' },
});

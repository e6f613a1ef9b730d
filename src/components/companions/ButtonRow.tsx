import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout } from '@/theme';

/** Lays buttons out at equal widths, or one under another when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.buttons, !isStacked && styles.horizontal]}>
      {Children.map(children, (button) => (
        <View style={!isStacked && styles.equalWidth}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'stretch', gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});

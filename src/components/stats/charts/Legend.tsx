import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

import type { Mark } from './marks';

const SWATCH_SIZE = 11;

function Swatch({ mark }: { mark: Mark }): ReactNode {
  const color = useTheme().colors[mark.color];
  const size = SWATCH_SIZE * mark.scale + (mark.strokeWidth ?? 0);
  const shapeStyle = { width: size, height: size, borderRadius: size * mark.rounding, opacity: mark.opacity };
  const paintStyle = mark.strokeWidth
    ? { borderWidth: mark.strokeWidth, borderColor: color }
    : { backgroundColor: color };
  return <View style={[shapeStyle, paintStyle]} />;
}

/** Explains a chart's marks. It is hidden from screen readers, which read the chart's summary instead. */
export function Legend({
  items,
}: {
  items: readonly { label: string; marks: readonly Mark[] }[];
}): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, marks }) => (
        <View key={label} style={styles.item}>
          {marks.map((mark, index) => (
            <Swatch key={index} mark={mark} />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2 },
  label: { flexShrink: 1, marginStart: SPACING.xs },
});

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, Text } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { createStyles, SPACING, useIsStackedLayout } from '@/theme';

/** A card of `Stat` cells, side by side unless the text is large. */
export function StatGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const dividerStyle = isStacked ? styles.topDivider : styles.startDivider;
  return (
    <Card style={[styles.group, !isStacked && styles.horizontal]}>
      {Children.toArray(children).map((stat, index) => (
        <View key={index} style={[!isStacked && styles.equalWidth, index > 0 && dividerStyle]}>
          {stat}
        </View>
      ))}
    </Card>
  );
}

/** Shows a skeleton while `value` is null. */
export function Stat({ value, label }: { value: string | null; label: string }): ReactNode {
  const styles = useStyles();
  const fontSize = useIsNarrowWindow() ? 17 : 19;
  return (
    <View accessible={value !== null} role="group" aria-label={`${value ?? ''} ${label}`} style={styles.stat}>
      <View style={styles.value}>
        {value === null ? (
          <Skeleton height={22} width={64} />
        ) : (
          <Text variant="figure" align="center" style={{ fontSize }}>
            {value}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: 0, padding: 0 },
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  topDivider: { borderTopWidth: 1, borderColor: colors.border },
  startDivider: { borderStartWidth: 1, borderColor: colors.border },
  stat: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  value: { minHeight: 34, alignItems: 'center', justifyContent: 'center' },
}));

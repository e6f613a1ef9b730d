import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> & {
  title: string;
  subtitle?: string;
  /** A short current value, shown at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Moves `trailing` under the text when the text is large. */
  isTrailingWide?: boolean;
  titleColor?: ColorName;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  isTrailingWide = false,
  titleColor,
  onPress,
  hasChevron,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const isTrailingStacked = isStacked && isTrailingWide;
  const valueText = value !== undefined && (
    <Text color="textSecondary" align={isStacked ? 'start' : 'end'} style={!isStacked && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {!isStacked && leading}
      <View style={styles.text}>
        {isStacked && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && valueText}
        {isTrailingStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && valueText}
      {!isTrailingStacked && trailing}
      {(hasChevron ?? onPress !== undefined) && <Icon name="forward" size={20} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
  stackedLeading: { alignItems: 'flex-start', marginBottom: SPACING.xs },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACING.sm },
});

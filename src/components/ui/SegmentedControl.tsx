import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useIsStackedLayout } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** With more options than this, each segment's width follows its label so that no word breaks. */
const MAX_EQUAL_SEGMENT_COUNT = 4;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const widthStyle = options.length > MAX_EQUAL_SEGMENT_COUNT ? styles.labelWidth : styles.equalWidth;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.horizontal]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isStacked && widthStyle, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'label' : 'secondary'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { padding: 3, borderRadius: RADIUS.control + 3, backgroundColor: colors.backgroundInset },
  horizontal: { flexDirection: 'row' },
  segment: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, minWidth: MIN_TARGET_SIZE },
  selected: { backgroundColor: colors.surface, borderColor: colors.border },
}));

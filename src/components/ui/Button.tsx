import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING, useIsStackedLayout, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  plain: { foreground: 'primary', background: undefined },
  destructive: { foreground: 'negative', background: 'negativeContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | undefined }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A surface has at most one `filled` button. */
  variant?: keyof typeof VARIANT_COLORS;
  /** Omitted with large text, where the label needs the full width. */
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isStacked && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
  label: { flexShrink: 1 },
});

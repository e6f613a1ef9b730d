import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { createStyles, RADIUS, SPACING, type ColorName } from '@/theme';

type ShortcutButtonProps = {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
};

export function ShortcutButton({
  icon,
  iconColor = 'primary',
  label,
  accessibilityLabel,
  onPress,
}: ShortcutButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

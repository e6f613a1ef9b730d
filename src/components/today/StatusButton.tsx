import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STATUS_ICONS, STATUS_TONES } from '@/components/prayers/prayer-icons';
import { Icon, Text, Touchable } from '@/components/ui';
import type { PrayerStatus } from '@/lib/prayer-log';
import { RADIUS, SPACING, useTheme } from '@/theme';

type StatusButtonProps = {
  prayerName: string;
  status: PrayerStatus;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (status: PrayerStatus) => void;
};

export function StatusButton({
  prayerName,
  status,
  isSelected,
  isDisabled,
  onPress,
}: StatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`prayers.statuses.${status}`);
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('today.statusLabel', { prayer: prayerName, status: label })}
      disabled={isDisabled}
      onPress={() => onPress(status)}
      style={[styles.button, isSelected && { backgroundColor: colors[STATUS_TONES[status]] }]}
    >
      <Icon name={STATUS_ICONS[status]} size={21} color={color} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        align="center"
        maxFontSizeMultiplier={1.7}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 54,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: 3,
    borderRadius: RADIUS.control + 2,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { STATUS_ICONS, STATUS_TONES } from '@/components/prayers/prayer-icons';
import { Icon, Text } from '@/components/ui';
import type { PrayerStatus } from '@/lib/prayer-log';
import { RADIUS, TONE_COLORS, useTheme } from '@/theme';

type StatusCellProps = {
  status: PrayerStatus | undefined;
  description: string;
  label?: string;
  style?: StyleProp<ViewStyle>;
};

const NOT_SHARED_COLORS = { foreground: 'textSecondary', background: 'background' } as const;

/** One prayer of a companion. A missing `status` is drawn as a dash. */
export function StatusCell({ status, description, label, style }: StatusCellProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = status ? TONE_COLORS[STATUS_TONES[status]] : NOT_SHARED_COLORS;
  return (
    <View
      role="img"
      aria-label={description}
      style={[styles.cell, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.icon}>
        <Icon name={status ? STATUS_ICONS[status] : 'remove'} size={status ? 20 : 14} color={foreground} />
      </View>
      {label !== undefined && (
        <Text variant="caption" color={foreground} align="center">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingVertical: 7, borderRadius: RADIUS.control },
  icon: { height: 22, justifyContent: 'center' },
});

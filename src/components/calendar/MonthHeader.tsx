import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Gradient, IconButton, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { addHijriMonths, type CalendarMonth } from '@/lib/hijri-calendar';
import { SKY_GRADIENTS, SPACING } from '@/theme';

import { formatGregorianRange } from './format-day-range';

type MonthHeaderProps = { month: CalendarMonth; onMoveMonth: (monthCount: number) => void };

export function MonthHeader({ month, onMoveMonth }: MonthHeaderProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatMonthName, formatNumber } = formatter;

  function formatTitle(monthCount: number): string {
    const hijriMonth = addHijriMonths(month, monthCount);
    return `${formatMonthName(hijriMonth.month, 'hijri')} ${formatNumber(hijriMonth.year)}`;
  }

  function moveMonth(monthCount: number): void {
    onMoveMonth(monthCount);
    AccessibilityInfo.announceForAccessibility(formatTitle(monthCount));
  }

  const buttonColors = { color: 'onSky', background: 'onSkyContainer' } as const;
  return (
    <View style={styles.header}>
      <Gradient stops={SKY_GRADIENTS.dusk} />
      <IconButton
        icon="back"
        label={t('calendar.previousMonth')}
        onPress={() => moveMonth(-1)}
        {...buttonColors}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" color="onSky" align="center" maxFontSizeMultiplier={1.4}>
          {formatTitle(0)}
        </Text>
        <Text variant="secondary" color="onSky" align="center" maxFontSizeMultiplier={1.4}>
          {formatGregorianRange(month, formatter, 'full')}
        </Text>
      </View>
      <IconButton
        icon="forward"
        label={t('calendar.nextMonth')}
        onPress={() => moveMonth(1)}
        {...buttonColors}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 92, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  titles: { flex: 1 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { CalendarDay, Occasion } from '@/lib/hijri-calendar';
import { getDateParts } from '@/lib/time';
import { createStyles, RADIUS, TONE_COLORS, useTheme, type ColorName } from '@/theme';

import { OCCASION_APPEARANCE } from './occasion-appearance';

type DayCellProps = {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (day: CalendarDay) => void;
};

function getCellColors(
  occasion: Occasion | null,
  isToday: boolean,
  isSelected: boolean,
): { foreground: ColorName; background: ColorName } {
  if (isSelected) return { foreground: 'onPrimary', background: 'primary' };
  if (isToday) return TONE_COLORS.current;
  if (occasion) return TONE_COLORS[OCCASION_APPEARANCE[occasion].tone];
  return { foreground: 'textPrimary', background: 'surface' };
}

/** The Hijri day above the Gregorian one. The first of a Gregorian month shows the month's name. */
export function DayCell({ day, isToday, isSelected, onSelect }: DayCellProps): ReactNode {
  const { t, formatDate, formatHijriDate, formatMonthName, formatNumber, formatWeekday } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getCellColors(day.occasion, isToday, isSelected);
  const gregorianDate = getDateParts(day.date);
  const separator = t('calendar.labelSeparator');
  const labelParts = [
    isToday && t('calendar.today'),
    `${formatWeekday(day.date)} ${formatHijriDate(day.date)}`,
    formatDate(day.date),
    day.occasion && t(`calendar.occasions.${day.occasion}`),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(separator)}
      onPress={() => onSelect(day)}
      style={styles.target}
    >
      <View style={[styles.cell, { backgroundColor: colors[background] }, isToday && styles.today]}>
        <Text variant="bodyStrong" color={foreground} align="center" maxFontSizeMultiplier={1.4}>
          {formatNumber(day.hijriDate.day)}
        </Text>
        <Text
          variant="caption"
          color={isSelected ? foreground : 'textSecondary'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.gregorianDay}
          maxFontSizeMultiplier={gregorianDate.day === 1 ? 1 : 1.4}
        >
          {gregorianDate.day === 1
            ? formatMonthName(gregorianDate.month, 'gregorianShort')
            : formatNumber(gregorianDate.day)}
        </Text>
        {day.occasion && <View style={[styles.occasionBar, { backgroundColor: colors[foreground] }]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1 },
  cell: {
    flexGrow: 1,
    margin: 1.5,
    paddingTop: 1,
    paddingBottom: 7,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderCurve: 'continuous',
  },
  today: { borderColor: colors.currentGraphic },
  gregorianDay: { marginTop: -4 },
  // A dot beside Arabic-Indic digits would read as zero.
  occasionBar: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 14,
    height: 3,
    borderRadius: RADIUS.full,
  },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { STATUS_TONES } from '@/components/prayers/prayer-icons';
import { Icon, Text, Touchable } from '@/components/ui';
import { getRingTransform } from '@/components/ui/ring-transform';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useFormatter } from '@/hooks/use-formatter';
import { isDayFullyExcused } from '@/lib/excused';
import { PRAYERS } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';
import { selectPrayerLog, usePrayerLogStore } from '@/stores/prayer-log-store';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '@/theme';

const RING_SIZE = 26;
const STROKE_WIDTH = 3.5;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_PITCH = CIRCUMFERENCE / PRAYERS.length;
const SEGMENT_GAP = 2.5;

type DayRingProps = {
  date: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
};

/** One day of the strip: a ring with a segment for each prayer. */
export function DayRing({ date, today, isSelected, onSelect }: DayRingProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatWeekday } = useFormatter();
  const { colors, direction } = useTheme();
  const isExcused = isDayFullyExcused(useExcusedPeriods(), date);
  const statuses = usePrayerLogStore(
    useShallow(({ partitions }) =>
      PRAYERS.map((prayer) => selectPrayerLog(partitions, { date, prayer })?.status),
    ),
  );
  const prayedCount = statuses.filter((status) => status === 'mosque' || status === 'home').length;
  const day = formatRelativeDate(date, today);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isExcused
          ? `${day}: ${t('today.excused')}`
          : t('today.dayLabel', { day, prayedCount, total: PRAYERS.length })
      }
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      {isExcused ? (
        <Icon name="pause" size={RING_SIZE} color="outline" />
      ) : (
        <View aria-hidden>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <G transform={getRingTransform(RING_SIZE, direction)}>
              {statuses.map((status, index) => (
                <Circle
                  key={PRAYERS[index]}
                  cx={RING_SIZE / 2}
                  cy={RING_SIZE / 2}
                  r={RING_RADIUS}
                  fill="none"
                  stroke={status ? colors[STATUS_TONES[status]] : colors.outline}
                  strokeOpacity={status ? 1 : 0.28}
                  strokeWidth={status === 'missed' ? STROKE_WIDTH / 2.5 : STROKE_WIDTH}
                  strokeDasharray={[SEGMENT_PITCH - SEGMENT_GAP, CIRCUMFERENCE - SEGMENT_PITCH + SEGMENT_GAP]}
                  strokeDashoffset={CIRCUMFERENCE - index * SEGMENT_PITCH - SEGMENT_GAP / 2}
                />
              ))}
            </G>
          </Svg>
        </View>
      )}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'primary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {date === today ? t('dates.today') : formatWeekday(date, 'short')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: SPACING.xs,
    paddingTop: 5,
    paddingBottom: 2,
    borderRadius: RADIUS.control,
  },
});

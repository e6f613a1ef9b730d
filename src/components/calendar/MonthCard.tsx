import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Card } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import type { CalendarDay, CalendarMonth } from '@/lib/hijri-calendar';
import type { LocalDate } from '@/lib/time';
import { SPACING, useTheme } from '@/theme';

import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

const PAN_ACTIVATION_OFFSET = 16;
const MIN_SWIPE_DISTANCE = 32;

type MonthCardProps = {
  month: CalendarMonth;
  selectedDate: LocalDate;
  onSelectDay: (day: CalendarDay) => void;
  onMoveMonth: (monthCount: number) => void;
};

/** One Hijri month. A swipe against the reading direction shows the next month. */
export function MonthCard({ month, selectedDate, onSelectDay, onMoveMonth }: MonthCardProps): ReactNode {
  const { direction } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const swipeGesture = usePanGesture({
    testID: 'month-swipe',
    runOnJS: true,
    activeOffsetX: [-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET],
    failOffsetY: [-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      const isForward = direction === 'rtl' ? translationX > 0 : translationX < 0;
      onMoveMonth(isForward ? 1 : -1);
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Card style={[styles.card, isNarrow && styles.narrowCard]}>
        <MonthHeader month={month} onMoveMonth={onMoveMonth} />
        <View style={!isNarrow && styles.gridInset}>
          <MonthGrid month={month} selectedDate={selectedDate} onSelectDay={onSelectDay} />
        </View>
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 0, paddingBottom: SPACING.sm },
  // Extending into the margins keeps the seven cells 44 points wide.
  narrowCard: { marginHorizontal: -SPACING.md },
  gridInset: { paddingHorizontal: SPACING.sm },
});

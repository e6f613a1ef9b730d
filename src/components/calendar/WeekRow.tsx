import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-clock';
import type { CalendarDay } from '@/lib/hijri-calendar';

import { DayCell } from './DayCell';

type WeekRowProps = {
  days: readonly (CalendarDay | null)[];
  /** -1 if the selected day is in another week, so that a selection re-renders at most two rows. */
  selectedIndex: number;
  onSelectDay: (day: CalendarDay) => void;
};

export function WeekRow({ days, selectedIndex, onSelectDay }: WeekRowProps): ReactNode {
  const today = useToday();
  return (
    <View style={styles.row}>
      {days.map((day, index) =>
        day ? (
          <DayCell
            key={index}
            day={day}
            isToday={day.date === today}
            isSelected={index === selectedIndex}
            onSelect={onSelectDay}
          />
        ) : (
          <View key={index} style={styles.emptyCell} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, emptyCell: { flex: 1 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import type { CalendarDay, CalendarMonth } from '@/lib/hijri-calendar';
import { getWeekEnd, getWeekStart, listDates, type LocalDate } from '@/lib/time';
import { SPACING } from '@/theme';

import { WeekRow } from './WeekRow';

type MonthGridProps = {
  month: CalendarMonth;
  selectedDate: LocalDate;
  onSelectDay: (day: CalendarDay) => void;
};

export function MonthGrid({ month, selectedDate, onSelectDay }: MonthGridProps): ReactNode {
  const { formatWeekday } = useFormatter();
  const today = useToday();
  const weekStart = getWeekStart(today);
  return (
    <View role="radiogroup">
      <View aria-hidden style={styles.weekdays}>
        {listDates(weekStart, getWeekEnd(weekStart)).map((date) => (
          <Text
            key={date}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={styles.column}
          >
            {formatWeekday(date, 'short')}
          </Text>
        ))}
      </View>
      {month.weeks.map((week, weekIndex) => (
        <WeekRow
          key={weekIndex}
          days={week}
          selectedIndex={week.findIndex((day) => day?.date === selectedDate)}
          onSelectDay={onSelectDay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.sm },
  column: { flex: 1 },
});

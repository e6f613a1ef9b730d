import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BACKFILL_DAY_COUNT } from '@/lib/prayer-log';
import { addDays, listDates, type LocalDate } from '@/lib/time';
import { useTheme } from '@/theme';

import { DayRing } from './DayRing';

type DayStripProps = { today: LocalDate; selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

/** Today and the past days that can be logged. If they overflow, the strip starts scrolled to today. */
export function DayStrip({ today, selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // The platforms disagree on scroll offsets in a right-to-left scroll view, so the view itself is
  // always left-to-right and only the row inside it is mirrored.
  function scrollToToday(): void {
    if (direction === 'rtl') scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    else scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      key={direction}
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToToday}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('today.days')} style={[styles.row, { direction }]}>
        {listDates(addDays(today, -BACKFILL_DAY_COUNT), today).map((date) => (
          <DayRing
            key={date}
            date={date}
            today={today}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, direction: 'ltr' },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
});

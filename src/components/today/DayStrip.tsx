import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BACKFILL_DAY_COUNT } from '@/lib/prayer-log';
import { addDays, listDates, type LocalDate } from '@/lib/time';
import { useTheme } from '@/theme';

import { DayRing } from './DayRing';

type DayStripProps = { today: LocalDate; selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

/**
 * Today and the past days that can be logged. The scroll view is mirrored and its row mirrored back, as in an
 * inverted list, so that an overflowing strip starts at today without a direction-dependent scroll offset.
 */
export function DayStrip({ today, selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  return (
    <ScrollView
      key={direction}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('today.days')} style={styles.row}>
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
  scrollView: { flexGrow: 0, transform: [{ scaleX: -1 }] },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', transform: [{ scaleX: -1 }] },
});

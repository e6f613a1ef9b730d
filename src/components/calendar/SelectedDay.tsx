import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLocationName } from '@/components/location/format-location-name';
import { DayTimesCard } from '@/components/prayers/DayTimesCard';
import { Tag, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule, useSavedLocation } from '@/hooks/use-saved-location';
import type { CalendarDay } from '@/lib/hijri-calendar';
import { SPACING } from '@/theme';

import { OCCASION_APPEARANCE } from './occasion-appearance';

/** The selected day's dates, occasion and prayer times. */
export function SelectedDay({ day: { date, occasion } }: { day: CalendarDay }): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate, formatHijriDate, formatWeekday } = formatter;
  const location = useSavedLocation();
  const schedule = usePrayerSchedule();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.dates}>
          <Text role="heading" variant="bodyStrong">
            {formatWeekday(date)} {formatHijriDate(date)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('common.joined', {
              first: formatDate(date, 'full'),
              second: formatLocationName(location, formatter),
            })}
          </Text>
        </View>
        {occasion && <Tag label={t(`calendar.occasions.${occasion}`)} {...OCCASION_APPEARANCE[occasion]} />}
      </View>
      <DayTimesCard schedule={schedule} date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  dates: { flexShrink: 1 },
});

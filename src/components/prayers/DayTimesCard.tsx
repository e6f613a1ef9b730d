import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Notice, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { TIME_NAMES, type PrayerSchedule } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';
import { SPACING, useScaledWidth } from '@/theme';

type DayTimesCardProps = { schedule: PrayerSchedule; date: LocalDate };

/** The scaled width that one column needs for a time such as "12:01 PM". */
const MIN_COLUMN_WIDTH = 100;

function getCellWidth(scaledWidth: number): `${number}%` {
  if (scaledWidth >= 3 * MIN_COLUMN_WIDTH) return '33.33%';
  return scaledWidth >= 2 * MIN_COLUMN_WIDTH ? '50%' : '100%';
}

/** The six times of one day, with a notice if they are estimated. */
export function DayTimesCard({ schedule, date }: DayTimesCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatPrayerName } = useFormatter();
  const cellWidth = getCellWidth(useScaledWidth());
  const times = schedule.getTimes(date);
  return (
    <>
      <Card style={styles.grid}>
        {TIME_NAMES.map((name) => {
          const label = name === 'sunrise' ? t('prayers.sunrise') : formatPrayerName({ date, prayer: name });
          const time = formatTime(times[name], schedule.tz);
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label} ${time}`}
              style={{ width: cellWidth }}
            >
              <Text variant="secondary" color="textSecondary" align="center">
                {label}
              </Text>
              <Text variant="bodyStrong" align="center">
                {time}
              </Text>
            </View>
          );
        })}
      </Card>
      {times.isEstimated && <Notice tone="neutral" message={t('prayers.estimated')} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});

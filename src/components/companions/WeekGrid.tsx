import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS, STATUS_TONES } from '@/components/prayers/prayer-icons';
import { Card, Icon, Section, Text } from '@/components/ui';
import { useCompanionToday } from '@/hooks/use-companionships';
import { useFormatter } from '@/hooks/use-formatter';
import { listSharedDates } from '@/lib/companions';
import { PRAYER_STATUSES } from '@/lib/prayer-log';
import { PRAYERS } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';
import type { Companionship } from '@/services/companions/companions-types';
import { SPACING, useIsStackedLayout } from '@/theme';

import { StatusCell } from './StatusCell';
import { useSharedDay } from './use-shared-day';

type DayRowProps = { companionId: string; date: LocalDate; today: LocalDate };

function DayRow({ companionId, date, today }: DayRowProps): ReactNode {
  const { formatRelativeDate, formatWeekday } = useFormatter();
  const isStacked = useIsStackedLayout();
  const prayers = useSharedDay(companionId, date);
  const isToday = date === today;
  const dayName = formatRelativeDate(date, today);
  return (
    <View
      accessible
      role="img"
      aria-label={[dayName, ...prayers.map(({ description }) => description)].join('. ')}
      style={[styles.row, isStacked && styles.wrapped]}
    >
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'current' : 'textSecondary'}
        style={isStacked ? styles.fullWidth : styles.dayName}
      >
        {isToday ? dayName : formatWeekday(date, 'short')}
      </Text>
      {prayers.map(({ prayer, status, description }) => (
        <StatusCell key={prayer} status={status} description={description} style={styles.column} />
      ))}
    </View>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {[...PRAYER_STATUSES, undefined].map((status) => (
        <View key={status ?? 'notShared'} style={styles.row}>
          <Icon
            name={status ? STATUS_ICONS[status] : 'remove'}
            size={16}
            color={status && STATUS_TONES[status]}
          />
          <Text variant="caption" color="textSecondary">
            {t(status ? `prayers.statuses.${status}` : 'companions.notShared')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A companion's last 7 days, newest first, ending at their own date. */
export function WeekGrid({ companion }: { companion: Companionship }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const today = useCompanionToday(companion);
  return (
    <Section title={t('companions.detail.week')} footer={t('companions.detail.weekFooter')}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.row}>
          {!isStacked && <View style={styles.dayName} />}
          {PRAYERS.map((prayer) => (
            <View key={prayer} style={styles.column}>
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.1}
                style={styles.prayerName}
              >
                {t(`prayers.names.${prayer}`)}
              </Text>
            </View>
          ))}
        </View>
        {listSharedDates(today)
          .reverse()
          .map((date) => (
            <DayRow key={date} companionId={companion.companionId} date={date} today={today} />
          ))}
        <Legend />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  wrapped: { flexWrap: 'wrap' },
  dayName: { width: 48 },
  fullWidth: { width: '100%' },
  column: { flex: 1 },
  // "Maghrib" is wider than its column on a small phone, and its neighbours are narrower.
  prayerName: { marginHorizontal: -SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
});

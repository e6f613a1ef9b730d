import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayers/prayer-icons';
import { Icon, IconButton, ListGroup, ListRow, Sheet, Tag, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { PRAYERS, type PrayerRef } from '@/lib/prayer-times';
import { countOutcomes, type DaySummary, type PrayerOutcome } from '@/lib/stats';
import { addDays, type LocalDate } from '@/lib/time';
import { selectPrayerLog, usePrayerLogStore } from '@/stores/prayer-log-store';
import { SPACING } from '@/theme';

import { formatPrayedShare } from './format-stats';
import { OUTCOME_APPEARANCES } from './outcome-appearance';

function OutcomeRow({ date, prayer, outcome }: PrayerRef & { outcome: PrayerOutcome }): ReactNode {
  const { t } = useTranslation();
  const { formatPrayerName } = useFormatter();
  const madeUpAt = usePrayerLogStore(
    ({ partitions }) => selectPrayerLog(partitions, { date, prayer })?.madeUpAt,
  );
  const name = formatPrayerName({ date, prayer });
  const label = t(`stats.outcomes.${outcome === 'missed' && madeUpAt !== undefined ? 'madeUp' : outcome}`);
  return (
    <View accessible role="group" aria-label={`${name}: ${label}`}>
      <ListRow
        title={name}
        leading={<Icon name={PRAYER_ICONS[prayer]} />}
        isTrailingWide
        trailing={<Tag label={label} {...OUTCOME_APPEARANCES[outcome]} />}
      />
    </View>
  );
}

type DaySheetProps = {
  day: DaySummary;
  firstDate: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onClose: () => void;
};

export function DaySheet({ day, firstDate, today, onSelectDate, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatHijriDate, formatWeekday } = formatter;
  const { date, outcomes } = day;

  function selectAdjacentDay(dayOffset: number): void {
    const adjacentDate = addDays(date, dayOffset);
    onSelectDate(adjacentDate);
    AccessibilityInfo.announceForAccessibility(`${formatWeekday(adjacentDate)} ${formatDate(adjacentDate)}`);
  }

  return (
    <Sheet
      title={formatDate(date, 'full')}
      onClose={onClose}
      footer={
        <View style={styles.navigation}>
          <IconButton
            icon="back"
            color="primary"
            background="primaryContainer"
            label={t('stats.day.previous')}
            isDisabled={date <= firstDate}
            onPress={() => selectAdjacentDay(-1)}
          />
          <Text variant="label" align="center" maxFontSizeMultiplier={1.4} style={styles.share}>
            {formatPrayedShare(countOutcomes([day]), formatter)}
          </Text>
          <IconButton
            icon="forward"
            color="primary"
            background="primaryContainer"
            label={t('stats.day.next')}
            isDisabled={date >= today}
            onPress={() => selectAdjacentDay(1)}
          />
        </View>
      }
    >
      <Text
        color="textSecondary"
        style={styles.hijriDate}
      >{`${formatWeekday(date)} ${formatHijriDate(date)}`}</Text>
      <ListGroup>
        {PRAYERS.map((prayer) => (
          <OutcomeRow key={prayer} date={date} prayer={prayer} outcome={outcomes[prayer]} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hijriDate: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
  navigation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  share: { flex: 1 },
});

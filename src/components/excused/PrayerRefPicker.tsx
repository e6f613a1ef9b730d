import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Section, SegmentedControl, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { PRAYERS, type PrayerRef } from '@/lib/prayer-times';
import { addDays } from '@/lib/time';
import { SPACING } from '@/theme';

type PrayerRefPickerProps = { label: string; value: PrayerRef; onChange: (value: PrayerRef) => void };

/** Picks one prayer of one day, up to tomorrow, whose Fajr is the next prayer at night. */
export function PrayerRefPicker({ label, value, onChange }: PrayerRefPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatHijriDate } = useFormatter();
  const today = useToday();
  const shiftDate = (dayCount: number): void => onChange({ ...value, date: addDays(value.date, dayCount) });

  return (
    <Section title={label}>
      <Card style={styles.card}>
        <View style={styles.dateRow}>
          <IconButton
            icon="back"
            color="primary"
            label={t('excused.editor.previousDay', { name: label })}
            onPress={() => shiftDate(-1)}
          />
          <View accessible aria-live="polite" style={styles.date}>
            <Text variant="bodyStrong" align="center">
              {formatRelativeDate(value.date, today)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {formatHijriDate(value.date)}
            </Text>
          </View>
          <IconButton
            icon="forward"
            color="primary"
            label={t('excused.editor.nextDay', { name: label })}
            isDisabled={value.date > today}
            onPress={() => shiftDate(1)}
          />
        </View>
        <SegmentedControl
          label={label}
          options={PRAYERS.map((prayer) => ({ value: prayer, label: t(`prayers.names.${prayer}`) }))}
          value={value.prayer}
          onChange={(prayer) => onChange({ ...value, prayer })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm },
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});

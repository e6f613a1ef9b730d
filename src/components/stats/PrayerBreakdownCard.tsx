import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_ICONS, STATUS_TONES } from '@/components/prayers/prayer-icons';
import { Card, Icon, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { PRAYER_STATUSES } from '@/lib/prayer-log';
import { PRAYERS, type Prayer } from '@/lib/prayer-times';
import { countOutcomes, type DaySummary, type OutcomeCounts } from '@/lib/stats';
import { createStyles, RADIUS, SPACING, useIsStackedLayout, useTheme } from '@/theme';

import { CardHeader } from './CardHeader';
import { formatCounts } from './format-stats';

function BreakdownRow({ prayer, counts }: { prayer: Prayer; counts: OutcomeCounts }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const name = t(`prayers.names.${prayer}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${formatCounts(counts, formatter) || t('stats.nothingDue')}`}
      style={styles.row}
    >
      <View style={!isStacked && styles.figures}>
        <Text variant="bodyMedium" style={styles.name}>
          {name}
        </Text>
        <View style={styles.counts}>
          {PRAYER_STATUSES.map((status) => (
            <View key={status} style={styles.count}>
              <Icon name={STATUS_ICONS[status]} size={16} color={STATUS_TONES[status]} />
              <Text variant="secondary" color="textSecondary">
                {formatter.formatNumber(counts[status])}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.bar}>
        {PRAYER_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={[styles.segment, { flex: counts[status], backgroundColor: colors[STATUS_TONES[status]] }]}
          />
        ))}
        {(counts.unlogged > 0 || counts.due === 0) && (
          <View style={[styles.segment, { flex: counts.unlogged || 1 }]} />
        )}
      </View>
    </View>
  );
}

/** The mosque, home and missed counts of each prayer. The rest of a bar is the prayer's unlogged share. */
export function PrayerBreakdownCard({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <CardHeader
        title={t('stats.breakdownTitle')}
        subtitle={t('stats.trendTitle', { dayCount: days.length })}
      />
      {PRAYERS.map((prayer) => (
        <BreakdownRow key={prayer} prayer={prayer} counts={countOutcomes(days, [prayer])} />
      ))}
      <View aria-hidden style={styles.legend}>
        {PRAYER_STATUSES.map((status) => (
          <View key={status} style={styles.count}>
            <Icon name={STATUS_ICONS[status]} size={16} color={STATUS_TONES[status]} />
            <Text variant="caption" color="textSecondary">
              {t(`prayers.statuses.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: SPACING.xs },
  figures: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1 },
  counts: { flexDirection: 'row', gap: SPACING.sm },
  count: { minWidth: 40, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.border },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: SPACING.xs },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, LoadFallback, Section, Text } from '@/components/ui';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useFormatter } from '@/hooks/use-formatter';
import { usePagesRead } from '@/hooks/use-pages-read';
import { combineLoadStates } from '@/hooks/use-partitions';
import { calculateWeekTotals } from '@/lib/muhasaba';
import { getWeekEnd, listMonths, type LocalDate } from '@/lib/time';
import { dhikrSessionStore } from '@/stores/dhikr-session-store';
import { covenantStore, deedEntryStore } from '@/stores/muhasaba-store';
import type { LoadState } from '@/stores/persistence';
import { prayerLogStore } from '@/stores/prayer-log-store';
import { createStyles, SPACING, useIsStackedLayout } from '@/theme';

import { useMonthRecords } from './use-records';

const TILES = [
  { name: 'prayers', icon: 'mosque', color: 'primary' },
  { name: 'adhkarSets', icon: 'beads', color: 'primary' },
  { name: 'pages', icon: 'book', color: 'primary' },
  { name: 'covenants', icon: 'sunHorizon', color: 'primary' },
  { name: 'goodDeeds', icon: 'check', color: 'success' },
  { name: 'shortcomings', icon: 'journal', color: 'negative' },
] as const;

type LoadedTotals = { loadState: LoadState; totals: Record<(typeof TILES)[number]['name'], number> };

function useWeekTotals(weekStart: LocalDate): LoadedTotals {
  const weekEnd = getWeekEnd(weekStart);
  const months = listMonths(weekStart, weekEnd);
  const prayerLogs = useMonthRecords(prayerLogStore, months);
  const sessions = useMonthRecords(dhikrSessionStore, months);
  const covenants = useMonthRecords(covenantStore, months);
  const entries = useMonthRecords(deedEntryStore, months);
  const pages = usePagesRead(weekStart, weekEnd);
  const excusedPeriods = useExcusedPeriods();
  const totals = calculateWeekTotals(weekStart, {
    prayerLogs: prayerLogs.records,
    sessions: sessions.records,
    covenants: covenants.records,
    entries: entries.records,
    excusedPeriods,
  });
  const loadStates = [prayerLogs, sessions, covenants, entries, pages].map(({ loadState }) => loadState);
  return { loadState: combineLoadStates(...loadStates), totals: { ...totals, pages: pages.pageCount } };
}

export function WeekTotals({ weekStart }: { weekStart: LocalDate }): ReactNode {
  const { t, formatNumber } = useFormatter();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { loadState, totals } = useWeekTotals(weekStart);
  if (loadState !== 'loaded') return <LoadFallback loadState={loadState} />;

  return (
    <Section title={t('muhasaba.review.totalsTitle')}>
      <Card style={styles.grid}>
        {TILES.map(({ name, icon, color }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${t(`muhasaba.review.totals.${name}`)}: ${formatNumber(totals[name])}`}
            style={[styles.tile, isStacked && styles.stackedTile]}
          >
            <View style={styles.figure}>
              <Icon name={icon} size={20} color={color} />
              <Text variant="figure">{formatNumber(totals[name])}</Text>
            </View>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`muhasaba.review.totals.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  // The card's background shows through the gaps as the grid lines.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, padding: 0, backgroundColor: colors.border },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  stackedTile: { flexBasis: '100%' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Skeleton, Text, type IconName } from '@/components/ui';
import { useStreak } from '@/hooks/use-streak';
import type { StreakInput } from '@/lib/prayer-log';
import { SPACING, TYPE_STYLES, useIsStackedLayout } from '@/theme';

import { useLongestStreak } from './use-longest-streak';

type StreakFigureProps = { icon: IconName; label: string; dayCount: number | null; hasLoadFailed: boolean };

function StreakFigure({ icon, label, dayCount, hasLoadFailed }: StreakFigureProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const fallbackText = t(hasLoadFailed ? 'stats.streakFailed' : 'common.loading');
  const value = dayCount === null ? fallbackText : t('common.dayCount', { count: dayCount });
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.card, !isStacked && styles.equalWidth]}
    >
      <View style={styles.labelRow}>
        <Icon name={icon} size={16} color="currentGraphic" />
        <Text variant="secondary" color="textSecondary" style={styles.equalWidth}>
          {label}
        </Text>
      </View>
      {dayCount === null && !hasLoadFailed ? (
        <Skeleton height={TYPE_STYLES.ltr.figure.lineHeight} />
      ) : (
        <Text variant={dayCount === null ? 'bodyStrong' : 'figure'}>{value}</Text>
      )}
    </Card>
  );
}

type StreakCardProps = { streakInput: StreakInput; hasLoadFailed: boolean };

export function StreakCard({ streakInput, hasLoadFailed }: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const currentDayCount = useStreak()?.dayCount ?? null;
  const scannedDayCount = useLongestStreak(streakInput);
  // The scan finishes after the render in which a new log extends the current streak.
  const longestDayCount = scannedDayCount === null ? null : Math.max(scannedDayCount, currentDayCount ?? 0);
  return (
    <View style={[styles.figures, !isStacked && styles.horizontal]}>
      <StreakFigure
        icon="drop"
        label={t('stats.currentStreak')}
        dayCount={currentDayCount}
        hasLoadFailed={hasLoadFailed}
      />
      <StreakFigure
        icon="flag"
        label={t('stats.longestStreak')}
        dayCount={longestDayCount}
        hasLoadFailed={hasLoadFailed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.md },
  horizontal: { flexDirection: 'row' },
  card: { gap: 0, paddingVertical: SPACING.md },
  equalWidth: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

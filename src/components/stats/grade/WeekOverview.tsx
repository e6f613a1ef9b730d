import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressRing, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { WEEK_PRAYER_COUNT, type WeekSummary } from '@/lib/stats';
import { SPACING, useIsStackedLayout } from '@/theme';

import { formatCounts, formatPoints } from '../format-stats';

const RING_SIZE = 108;
const GRADE_WORD_WIDTH = 80;
/** The scale of the ring and its grade in the stacked layout, where the ring has a row to itself. */
const STACKED_RING_SCALE = 1.4;

function GradeRing({ result }: Pick<WeekSummary, 'result'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const scale = useIsStackedLayout() ? STACKED_RING_SCALE : 1;
  const grade = result && t(`stats.grades.${result.grade}`);
  return (
    <ProgressRing
      progress={(result?.percent ?? 0) / 100}
      size={RING_SIZE * scale}
      strokeWidth={9}
      color="currentGraphic"
    >
      {grade === null ? (
        <Icon name="drop" size={34} color="currentGraphic" />
      ) : (
        <Text
          aria-label={t('stats.week.gradeLabel', { grade })}
          variant="heading"
          align="center"
          maxFontSizeMultiplier={scale}
          style={
            language === 'ar'
              ? [styles.gradeWord, { maxWidth: GRADE_WORD_WIDTH * scale }]
              : styles.gradeLetter
          }
        >
          {grade}
        </Text>
      )}
    </ProgressRing>
  );
}

/** A week's grade in a ring, beside its percentage, points and counts. */
export function WeekOverview({ week }: { week: WeekSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isStacked = useIsStackedLayout();
  const { result, counts, isCurrent } = week;
  const points = formatPoints(week.score, formatter);
  const emptyState = counts.excused > 0 ? 'excused' : 'notStarted';

  return (
    <View style={[styles.overview, !isStacked && styles.horizontal]}>
      <View style={styles.ring}>
        <GradeRing result={result} />
      </View>
      <View style={!isStacked && styles.text}>
        <Text variant="secondary" color="textSecondary">
          {t(isCurrent ? 'stats.week.current' : 'stats.week.finished')}
        </Text>
        {result ? (
          <>
            <Text variant="figure">
              {t('common.percent', { value: result.percent })}
              {isCurrent && (
                <Text variant="secondary" color="textSecondary">{` ${t('stats.week.soFar')}`}</Text>
              )}
            </Text>
            <Text variant="label">
              {t('stats.week.points', { points, total: isCurrent ? WEEK_PRAYER_COUNT : counts.due })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatCounts(counts, formatter)}
            </Text>
          </>
        ) : (
          <>
            <Text variant="bodyStrong">{t(`stats.week.${emptyState}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`stats.week.${emptyState}.message`)}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg, padding: SPACING.lg },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  ring: { alignSelf: 'center' },
  text: { flex: 1 },
  gradeLetter: { fontSize: 40, lineHeight: 56 },
  gradeWord: { fontSize: 20, lineHeight: 32 },
});

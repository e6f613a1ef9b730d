import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressRing, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { WEEK_PRAYER_COUNT, type WeekSummary } from '@/lib/stats';
import { SPACING, useIsStackedLayout } from '@/theme';

import { formatCounts, formatPoints } from '../format-stats';

function GradeRing({ result }: Pick<WeekSummary, 'result'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const grade = result && t(`stats.grades.${result.grade}`);
  return (
    <ProgressRing progress={(result?.percent ?? 0) / 100} size={108} strokeWidth={9} color="currentGraphic">
      {grade === null ? (
        <Icon name="drop" size={34} color="currentGraphic" />
      ) : (
        <Text
          aria-label={t('stats.week.gradeLabel', { grade })}
          variant="heading"
          align="center"
          allowFontScaling={false}
          style={language === 'ar' ? styles.gradeWord : styles.gradeLetter}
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
      <GradeRing result={result} />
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
  text: { flex: 1 },
  gradeLetter: { fontSize: 40, lineHeight: 56 },
  gradeWord: { maxWidth: 80, fontSize: 20, lineHeight: 32 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { GRADES, MIN_PERCENT_BY_GRADE, type WeekSummary } from '@/lib/stats';
import { RADIUS, SPACING, useIsStackedLayout, useTheme } from '@/theme';

/** The grade boundaries, with the grade of `result` highlighted. */
export function GradeScale({ result }: Pick<WeekSummary, 'result'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <Card style={[styles.scale, !isStacked && styles.horizontal]}>
      {GRADES.map((grade) => {
        const isReached = grade === result?.grade;
        const isLowest = grade === 'E';
        const percent = t('common.percent', { value: MIN_PERCENT_BY_GRADE[isLowest ? 'D' : grade] });
        return (
          <View
            key={grade}
            accessible
            style={[styles.grade, isReached && { backgroundColor: colors.currentContainer }]}
          >
            <Text variant="label" color={isReached ? 'current' : 'textPrimary'} align="center">
              {t(`stats.grades.${grade}`)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(isLowest ? 'stats.calculation.below' : 'stats.calculation.atLeast', { percent })}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 0, padding: SPACING.xs + 2 },
  horizontal: { flexDirection: 'row' },
  grade: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

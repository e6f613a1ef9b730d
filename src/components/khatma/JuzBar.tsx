import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { JUZ_COUNT, type JuzProgress } from '@/lib/khatma';
import { createStyles, SPACING, useIsStackedLayout } from '@/theme';

/** One segment per juz. The current one is taller, so that it does not differ by color alone. */
export function JuzBar({ progress }: { progress: JuzProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { juzNumber, completedJuzCount, unreadPageCount, isAtJuzEnd } = progress;
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('khatma.progress.juzLabel', { value: completedJuzCount, total: JUZ_COUNT })}
        style={styles.bar}
      >
        {Array.from({ length: JUZ_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < completedJuzCount && styles.completed,
              index === completedJuzCount && styles.current,
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary" style={styles.status}>
          {isAtJuzEnd
            ? t('khatma.progress.juzComplete', { number: completedJuzCount })
            : t('khatma.progress.juzRemaining', {
                number: juzNumber,
                pages: t('khatma.pageCount', { count: unreadPageCount }),
              })}
        </Text>
        {!isStacked && (
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('khatma.progress.juzCount', { value: completedJuzCount, total: JUZ_COUNT })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: SPACING.xs },
  bar: { height: 30, flexDirection: 'row', alignItems: 'center', gap: 3 },
  segment: { flex: 1, height: 22, borderRadius: 3, backgroundColor: colors.border },
  completed: { backgroundColor: colors.primary },
  current: { height: 30, backgroundColor: colors.currentGraphic },
  captions: { flexDirection: 'row', gap: SPACING.md },
  status: { flex: 1 },
}));

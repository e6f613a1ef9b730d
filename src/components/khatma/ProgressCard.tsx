import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressRing, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { calculateJuzProgress, getSurahName, MUSHAF_PAGE_COUNT, type KhatmaPlan } from '@/lib/khatma';
import { SPACING, useIsStackedLayout } from '@/theme';

import { JuzBar } from './JuzBar';

type ProgressCardProps = {
  plan: KhatmaPlan;
  pagesRead: number;
  /** Shown while it is within the plan's length. */
  dayNumber?: number;
};

/** Text inside the ring cannot grow further without touching it. */
const MAX_RING_FONT_SCALE = 1.25;

export function ProgressCard({ plan, pagesRead, dayNumber }: ProgressCardProps): ReactNode {
  const { t, language, formatNumber } = useFormatter();
  const isStacked = useIsStackedLayout();
  const ringSize = useIsNarrowWindow() && !isStacked ? 92 : 112;
  const juzProgress = calculateJuzProgress(pagesRead, plan.juzBoundaries);
  const surahName = getSurahName(Math.min(pagesRead + 1, MUSHAF_PAGE_COUNT))[language];
  const juz = t('khatma.progress.juz', { number: juzProgress.juzNumber });
  const day =
    dayNumber !== undefined &&
    dayNumber <= plan.days &&
    t('khatma.progress.day', { number: dayNumber, total: plan.days });

  return (
    <Card>
      <View style={[styles.summary, !isStacked && styles.horizontal]}>
        <View
          accessible
          role="img"
          aria-label={t('khatma.progress.label', { value: pagesRead, total: MUSHAF_PAGE_COUNT })}
        >
          <ProgressRing progress={pagesRead / MUSHAF_PAGE_COUNT} size={ringSize} strokeWidth={9}>
            <Text variant="figure" align="center" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
              {formatNumber(pagesRead)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
            >
              {t('khatma.progress.total', { total: MUSHAF_PAGE_COUNT })}
            </Text>
          </ProgressRing>
        </View>
        <View style={isStacked ? styles.stackedPosition : styles.position}>
          <Text variant="secondary" color="textSecondary">
            {t(plan.state === 'active' ? 'khatma.progress.position' : 'khatma.progress.lastPosition')}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {t('khatma.progress.surah', { name: surahName })}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {day ? t('common.joined', { first: juz, second: day }) : juz}
          </Text>
        </View>
      </View>
      <JuzBar progress={juzProgress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.lg },
  horizontal: { flexDirection: 'row' },
  position: { flex: 1 },
  stackedPosition: { alignSelf: 'stretch' },
});

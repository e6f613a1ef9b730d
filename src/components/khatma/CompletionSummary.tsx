import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Gradient, Icon, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { MUSHAF_PAGE_COUNT, type KhatmaPlan } from '@/lib/khatma';
import { countDaysBetween } from '@/lib/time';
import { createStyles, RADIUS, SKY_GRADIENTS, SPACING } from '@/theme';

import { formatPlanDates } from './format-ranges';
import { Stat, StatGroup } from './StatGroup';

const EMBLEM_SIZE = 68;

export function CompletionSummary({ plan }: { plan: KhatmaPlan }): ReactNode {
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  const styles = useStyles();
  const dayCount = countDaysBetween(plan.startDate, plan.closedDate ?? plan.startDate) + 1;

  return (
    <>
      <View style={styles.hero}>
        <Gradient stops={SKY_GRADIENTS.night} />
        <View style={styles.emblem}>
          <View style={styles.square} />
          <View style={[styles.square, styles.rotated]} />
          <Icon name="book" size={32} color="onSkyAccent" />
        </View>
        <Text role="heading" variant="heading" color="onSky" align="center">
          {t('khatma.completion.title')}
        </Text>
        <Text color="onSky" align="center">
          {t('khatma.completion.message')}
        </Text>
        <Text variant="secondary" color="onSkyAccent" align="center" style={styles.dates}>
          {formatPlanDates(plan, formatter)}
        </Text>
      </View>
      <StatGroup>
        <Stat value={t('common.dayCount', { count: dayCount })} label={t('khatma.stats.duration')} />
        <Stat
          value={formatNumber(Math.max(1, Math.round(MUSHAF_PAGE_COUNT / dayCount)))}
          label={t('khatma.stats.averagePages')}
        />
      </StatGroup>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { alignItems: 'center', padding: SPACING.xl, overflow: 'hidden', borderRadius: RADIUS.card },
  // Two squares form the eight-pointed star that marks the divisions of a mushaf.
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.lg,
    marginBottom: SPACING.xl,
  },
  square: {
    position: 'absolute',
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.onSkyAccent,
  },
  rotated: { transform: [{ rotate: '45deg' }] },
  dates: { marginTop: SPACING.md },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressRing, Tag, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { isolateDirection } from '@/i18n/bidi';
import { countRemainingDays, type ChallengeStatus } from '@/lib/companions';
import type { Challenge } from '@/services/companions/companions-types';
import { SPACING } from '@/theme';

type ChallengeSummaryProps = { challenge: Challenge; status: ChallengeStatus; total: number };

export function ChallengeSummary({ challenge, status, total }: ChallengeSummaryProps): ReactNode {
  const { title, target, startDate, endDate } = challenge;
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatter();
  const remainingDayCount = countRemainingDays(challenge, useNow());
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
          {isolateDirection(title)}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('challenges.dateRange', { start: formatDate(startDate), end: formatDate(endDate) })}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('common.countOfTotal', { value: total, total: target })}>
        <ProgressRing
          progress={total / target}
          size={156}
          strokeWidth={11}
          color={status === 'expired' ? 'outline' : 'success'}
        >
          <Text variant="figure" align="center" maxFontSizeMultiplier={1} style={styles.total}>
            {formatNumber(total)}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            {t('challenges.detail.ofTarget', { total: target })}
          </Text>
        </ProgressRing>
      </View>
      {status === 'done' && <Tag icon="check" tone="success" label={t('challenges.statuses.done')} />}
      {status === 'expired' && <Tag icon="clock" label={t('challenges.statuses.expired')} />}
      {status === 'done' || status === 'expired' ? (
        <Text color="textSecondary" align="center">
          {t(`challenges.detail.${status}`)}
        </Text>
      ) : (
        <Tag
          icon="clock"
          tone="current"
          label={t('challenges.remainingDays', { count: remainingDayCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.xl },
  titles: { alignSelf: 'stretch' },
  total: { fontSize: 30, lineHeight: 42 },
});

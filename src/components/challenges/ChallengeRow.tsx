import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge, ProgressBar, Tag, Text, Touchable } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { isolateDirection } from '@/i18n/bidi';
import { countRemainingDays, getChallengeStatus } from '@/lib/companions';
import type { Challenge } from '@/services/companions/companions-types';
import { SPACING, useIsStackedLayout } from '@/theme';

import { TEMPLATE_ICONS } from './challenge-icons';

const STATUS_TONES = { invited: 'current', open: 'primary', done: 'success', expired: 'neutral' } as const;

export function ChallengeRow({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, template, title, total, target, creatorUsername } = challenge;
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const now = useNow();
  const status = getChallengeStatus(challenge, now);
  const progressText = t('common.countOfTotal', { value: total, total: target });
  const subtitles = {
    invited: t('challenges.invitedBy', { username: isolateDirection(creatorUsername) }),
    open: t('common.joined', {
      first: progressText,
      second: t('challenges.remainingDays', { count: countRemainingDays(challenge, now) }),
    }),
    done: progressText,
    expired: progressText,
  };

  return (
    <Touchable onPress={() => router.navigate(`/challenges/${id}`)} style={styles.row}>
      <View style={[styles.header, isStacked && styles.stacked]}>
        {!isStacked && <IconBadge icon={TEMPLATE_ICONS[template]} tone={STATUS_TONES[status]} />}
        <View style={isStacked ? styles.fullWidth : styles.texts}>
          <Text variant="bodyStrong">{isolateDirection(title)}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitles[status]}
          </Text>
        </View>
        {status !== 'open' && <Tag label={t(`challenges.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      </View>
      {status === 'open' && <ProgressBar progress={total / target} color="success" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { flexWrap: 'wrap' },
  texts: { flex: 1 },
  fullWidth: { width: '100%' },
});

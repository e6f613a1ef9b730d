import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/companions/Avatar';
import { ListGroup, Notice, ProgressBar, Section, Skeleton, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { isolateDirection } from '@/i18n/bidi';
import type { ChallengeMember } from '@/services/companions/companions-types';
import { selectIsOffline, useCompanionsStatusStore } from '@/stores/companions-status-store';
import { SPACING, useIsStackedLayout } from '@/theme';

type MemberListProps = { members: ChallengeMember[] | null; userId: string; target: number; footer: string };

export function MemberList({ members, userId, target, footer }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isStacked = useIsStackedLayout();
  const isUnreachable = useCompanionsStatusStore(
    (status) => selectIsOffline(status) || status.listenerState === 'failed',
  );
  return (
    <Section title={t('challenges.detail.members')} footer={footer}>
      {members === null &&
        (isUnreachable ? (
          <Notice tone="neutral" message={t('challenges.detail.membersOffline')} />
        ) : (
          <Skeleton height={128} />
        ))}
      {members !== null && (
        <ListGroup>
          {members.map((member) => (
            <View key={member.userId} accessible style={styles.row}>
              {!isStacked && <Avatar username={member.username} />}
              <View style={styles.body}>
                <View style={styles.texts}>
                  <Text variant="bodyMedium" style={styles.name}>
                    {member.userId === userId
                      ? t('challenges.detail.you')
                      : isolateDirection(member.username)}
                  </Text>
                  <Text variant="bodyStrong">{formatNumber(member.count)}</Text>
                </View>
                <ProgressBar
                  progress={member.count / target}
                  color={member.userId === userId ? 'success' : 'primary'}
                />
              </View>
            </View>
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: SPACING.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  name: { flexShrink: 1 },
});

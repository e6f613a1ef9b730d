import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionNotices } from '@/components/companions/ConnectionNotices';
import { Button, EmptyState, ListGroup, Screen, Section } from '@/components/ui';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

import { ChallengeRow } from './ChallengeRow';
import { useChallenges } from './use-challenges';

const STATUSES_BY_GROUP = { invited: ['invited'], open: ['open'], ended: ['done', 'expired'] } as const;

function ChallengeGroup({ group }: { group: keyof typeof STATUSES_BY_GROUP }): ReactNode {
  const { t } = useTranslation();
  const challenges = useChallenges(STATUSES_BY_GROUP[group]);
  if (challenges.length === 0) return null;
  return (
    <Section title={t(`challenges.groups.${group}`)}>
      <ListGroup>
        {challenges.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ChallengeList({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useSnapshotStore(({ challenges }) => challenges?.length === 0);
  return (
    <Screen
      title={t('challenges.title')}
      footer={<Button label={t('challenges.new')} onPress={() => router.navigate('/challenges/new')} />}
    >
      <ConnectionNotices userId={userId} />
      {isEmpty && (
        <EmptyState icon="flag" title={t('challenges.emptyTitle')} message={t('challenges.emptyMessage')} />
      )}
      <ChallengeGroup group="invited" />
      <ChallengeGroup group="open" />
      <ChallengeGroup group="ended" />
    </Screen>
  );
}

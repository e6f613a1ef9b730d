import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';

import { ChallengeRow } from './ChallengeRow';
import { useChallenges } from './use-challenges';

/** The current challenges, on the Companions screen. */
export function ChallengesSection(): ReactNode {
  const { t } = useTranslation();
  const challenges = useChallenges(['invited', 'open']);
  return (
    <Section title={t('challenges.title')}>
      <ListGroup>
        {challenges.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
        <ListRow
          title={t('challenges.all')}
          titleColor="primary"
          onPress={() => router.navigate('/challenges')}
        />
      </ListGroup>
    </Section>
  );
}

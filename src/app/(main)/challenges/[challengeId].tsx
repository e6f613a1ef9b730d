import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInGate } from '@/components/account/SignedInGate';
import { ChallengeDetail } from '@/components/challenges/ChallengeDetail';
import { EmptyState, Screen } from '@/components/ui';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

export default function ChallengeScreen(): ReactNode {
  const { t } = useTranslation();
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  const challenge = useSnapshotStore(({ challenges }) => challenges?.find(({ id }) => id === challengeId));
  const title = t('challenges.title');
  return (
    <SignedInGate title={title}>
      {(user) =>
        challenge ? (
          <ChallengeDetail key={challenge.id} challenge={challenge} user={user} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="flag"
              tone="neutral"
              title={t('challenges.detail.missingTitle')}
              message={t('challenges.detail.missingMessage')}
              action={{ label: t('challenges.all'), onPress: () => router.dismissTo('/challenges') }}
            />
          </Screen>
        )
      }
    </SignedInGate>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInGate } from '@/components/account/SignedInGate';
import { ChallengeForm } from '@/components/challenges/ChallengeForm';
import { EmptyState, Screen } from '@/components/ui';
import { useCompanionships } from '@/hooks/use-companionships';

export default function NewChallengeScreen(): ReactNode {
  const { t } = useTranslation();
  const hasCompanions = useCompanionships('accepted').length > 0;
  const title = t('challenges.new');
  return (
    <SignedInGate title={title}>
      {() =>
        hasCompanions ? (
          <ChallengeForm />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="people"
              title={t('challenges.form.noCompanionsTitle')}
              message={t('challenges.form.noCompanionsMessage')}
              action={{
                label: t('companions.addCompanion.title'),
                onPress: () => router.navigate('/companions/add'),
              }}
            />
          </Screen>
        )
      }
    </SignedInGate>
  );
}

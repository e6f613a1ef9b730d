import { pairCodeSchema } from '@contract/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInGate } from '@/components/account/SignedInGate';
import { AddCompanionForm } from '@/components/companions/AddCompanionForm';
import { OwnCodeCard } from '@/components/companions/OwnCodeCard';
import { Screen } from '@/components/ui';

export default function AddCompanionScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const title = t('companions.addCompanion.title');
  return (
    <SignedInGate title={title}>
      {({ username, pairCode }) => (
        <Screen title={title}>
          <AddCompanionForm linkedCode={pairCodeSchema.safeParse(code).data} />
          <OwnCodeCard username={username} pairCode={pairCode} />
        </Screen>
      )}
    </SignedInGate>
  );
}

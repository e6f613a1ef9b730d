import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInGate } from '@/components/account/SignedInGate';
import { CompanionDetail } from '@/components/companions/CompanionDetail';

export default function CompanionScreen(): ReactNode {
  const { t } = useTranslation();
  const { companionId } = useLocalSearchParams<{ companionId: string }>();
  return (
    <SignedInGate title={t('companions.title')}>
      {({ userId }) => <CompanionDetail key={companionId} userId={userId} companionId={companionId} />}
    </SignedInGate>
  );
}

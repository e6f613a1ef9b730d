import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInGate } from '@/components/account/SignedInGate';
import { ChallengeList } from '@/components/challenges/ChallengeList';

export default function ChallengesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInGate title={t('challenges.title')}>
      {({ userId }) => <ChallengeList userId={userId} />}
    </SignedInGate>
  );
}

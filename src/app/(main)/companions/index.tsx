import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInGate } from '@/components/account/SignedInGate';
import { ChallengesSection } from '@/components/challenges/ChallengesSection';
import { CompanionList } from '@/components/companions/CompanionList';
import { ConnectionNotices } from '@/components/companions/ConnectionNotices';
import { MessageList } from '@/components/companions/MessageList';
import { RequestList } from '@/components/companions/RequestList';
import { VisibilitySelector } from '@/components/companions/VisibilitySelector';
import { HeaderButton, Screen } from '@/components/ui';

export default function CompanionsScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('companions.title');
  return (
    <SignedInGate title={title}>
      {({ userId, visibility }) => (
        <Screen
          title={title}
          action={
            <HeaderButton
              label={t('companions.add')}
              icon="personAdd"
              variant="tonal"
              onPress={() => router.navigate('/companions/add')}
            />
          }
        >
          <ConnectionNotices userId={userId} />
          <RequestList state="incoming" />
          <VisibilitySelector visibility={visibility} />
          <CompanionList />
          <RequestList state="outgoing" />
          <MessageList />
          <ChallengesSection />
        </Screen>
      )}
    </SignedInGate>
  );
}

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
import { Button, Screen } from '@/components/ui';

export default function CompanionsScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('companions.title');
  const addButton = (
    <Button
      label={t('companions.add')}
      icon="personAdd"
      variant="tonal"
      isCompact
      onPress={() => router.navigate('/companions/add')}
    />
  );
  return (
    <SignedInGate title={title}>
      {({ userId, visibility }) => (
        <Screen title={title} action={addButton}>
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

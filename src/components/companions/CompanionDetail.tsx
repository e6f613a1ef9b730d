import type { MessageType } from '@contract/enums';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSheet } from '@/components/account/RequestSheet';
import { Button, EmptyState, EqualColumns, Icon, ListGroup, ListRow, Screen } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { isolateDirection } from '@/i18n/bidi';
import { callBackend } from '@/stores/backend-requests';
import { selectCompanion, useSnapshotStore } from '@/stores/companions-snapshot-store';

import { ConnectionNotices } from './ConnectionNotices';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { WeekGrid } from './WeekGrid';

function returnToCompanions(): void {
  router.dismissTo('/companions');
}

export function CompanionDetail({ userId, companionId }: { userId: string; companionId: string }): ReactNode {
  const { t } = useTranslation();
  const companion = useSnapshotStore((snapshot) => selectCompanion(snapshot, companionId));
  const isNarrow = useIsNarrowWindow();
  const [openSheet, setOpenSheet] = useState<MessageType | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!companion) {
    return (
      <Screen title={t('companions.title')}>
        <EmptyState
          icon="personRemove"
          tone="neutral"
          title={t('companions.detail.missingTitle')}
          message={t('companions.detail.missingMessage')}
          action={{ label: t('companions.detail.missingAction'), onPress: returnToCompanions }}
        />
      </Screen>
    );
  }

  const username = isolateDirection(companion.username);
  return (
    <Screen
      title={username}
      footer={
        <EqualColumns>
          <Button label={t('companions.send.dua')} isCompact={isNarrow} onPress={() => setOpenSheet('dua')} />
          <Button
            label={t('companions.send.reminder')}
            variant="tonal"
            isCompact={isNarrow}
            onPress={() => setOpenSheet('reminder')}
          />
        </EqualColumns>
      }
    >
      <ConnectionNotices userId={userId} />
      <WeekGrid companion={companion} />
      <MessageList senderId={companionId} />
      <ListGroup>
        <ListRow
          title={t('companions.detail.remove')}
          titleColor="negative"
          leading={<Icon name="personRemove" color="negative" />}
          hasChevron={false}
          onPress={() => setOpenSheet('remove')}
        />
      </ListGroup>
      {(openSheet === 'dua' || openSheet === 'reminder') && (
        <MessageSheet type={openSheet} recipientId={companionId} onClose={closeSheet} />
      )}
      {openSheet === 'remove' && (
        <RequestSheet
          title={t('companions.detail.removeTitle')}
          message={t('companions.detail.removeMessage', { username })}
          confirmLabel={t('companions.detail.removeConfirm')}
          action={() =>
            callBackend((backend) => backend.removeCompanionship(companionId)).then(returnToCompanions)
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

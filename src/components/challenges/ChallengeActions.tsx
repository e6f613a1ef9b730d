import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSheet } from '@/components/account/RequestSheet';
import { Icon, ListGroup, ListRow } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import type { Challenge } from '@/services/companions/companions-types';
import { callBackend } from '@/stores/backend-requests';

import { RenameSheet } from './RenameSheet';

export function ChallengeActions({ challenge, userId }: { challenge: Challenge; userId: string }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isCreator = challenge.createdBy === userId;
  // The creator's leaving deletes the challenge.
  const leaveKind = isCreator ? 'delete' : 'leave';

  return (
    <>
      <ListGroup>
        {isCreator && (
          <ListRow
            title={t('challenges.detail.rename')}
            leading={<Icon name="edit" />}
            hasChevron={false}
            onPress={() => setOpenSheet('rename')}
          />
        )}
        <ListRow
          title={t(`challenges.detail.${leaveKind}`)}
          titleColor="negative"
          leading={<Icon name={isCreator ? 'delete' : 'signOut'} color="negative" />}
          hasChevron={false}
          onPress={() => setOpenSheet('leave')}
        />
      </ListGroup>
      {openSheet === 'rename' && <RenameSheet challenge={challenge} onClose={closeSheet} />}
      {openSheet === 'leave' && (
        <RequestSheet
          title={t(`challenges.detail.${leaveKind}Title`)}
          message={t(`challenges.detail.${leaveKind}Message`)}
          confirmLabel={t(`challenges.detail.${leaveKind}Confirm`)}
          action={() => callBackend((backend) => backend.leaveChallenge(challenge.id)).then(navigateBack)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

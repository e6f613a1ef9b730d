import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestError } from '@/components/account/RequestError';
import { Button } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useRequest } from '@/hooks/use-request';
import { callBackend } from '@/stores/backend-requests';

export function InvitationActions({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  const joinRequest = useRequest();
  const declineRequest = useRequest();
  return (
    <>
      <RequestError error={joinRequest.error ?? declineRequest.error} />
      <Button
        label={t('challenges.detail.join')}
        isBusy={joinRequest.isBusy}
        isDisabled={declineRequest.isBusy}
        onPress={() => joinRequest.run(() => callBackend((backend) => backend.joinChallenge(challengeId)))}
      />
      <Button
        label={t('challenges.detail.decline')}
        variant="plain"
        isBusy={declineRequest.isBusy}
        isDisabled={joinRequest.isBusy}
        onPress={() =>
          declineRequest.run(() =>
            callBackend((backend) => backend.leaveChallenge(challengeId)).then(navigateBack),
          )
        }
      />
    </>
  );
}

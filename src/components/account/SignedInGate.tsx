import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionNotices } from '@/components/companions/ConnectionNotices';
import { EmptyState, Screen, Skeleton } from '@/components/ui';
import { useSignedInUser, type SignedInUser } from '@/hooks/use-signed-in-user';
import { useAccountStore } from '@/stores/account-store';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

import { BackendGate } from './BackendGate';

type SignedInGateProps = { title: string; children: (user: SignedInUser) => ReactNode };

/** Renders the screen `children` for a signed-in user whose companionships and challenges have arrived. */
export function SignedInGate({ title, children }: SignedInGateProps): ReactNode {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { account, needsProfile } = useAccountStore();
  const hasSnapshot = useSnapshotStore(
    ({ companionships, challenges }) => companionships !== null && challenges !== null,
  );

  return (
    <BackendGate title={title}>
      {user && hasSnapshot ? (
        children(user)
      ) : (
        <Screen title={title}>
          {account && !needsProfile ? (
            <>
              <ConnectionNotices userId={account.userId} />
              <Skeleton height={72} />
              <Skeleton height={240} />
            </>
          ) : (
            <EmptyState
              icon="people"
              title={t('companions.signedOut.title')}
              message={t(account ? 'account.unfinished' : 'companions.signedOut.message')}
              action={{ label: t('companions.signedOut.action'), onPress: () => router.navigate('/account') }}
            />
          )}
        </Screen>
      )}
    </BackendGate>
  );
}

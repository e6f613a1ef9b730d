import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/companions/Avatar';
import { ConnectionNotices } from '@/components/companions/ConnectionNotices';
import { IconBadge, ListGroup, ListRow, Notice, Screen } from '@/components/ui';
import { formatEmail, isolateDirection } from '@/i18n/bidi';
import type { Account } from '@/services/companions/companions-types';

import { AccountActions } from './AccountActions';
import { SharingSummary } from './SharingSummary';

/** `username` is undefined until the profile has arrived. */
type AccountOverviewProps = { account: Account; username: string | undefined };

export function AccountOverview({ account, username }: AccountOverviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.title')}>
      <ConnectionNotices userId={account.userId} />
      {username === undefined ? (
        <Notice icon="sync" message={t('account.profile.waiting')} />
      ) : (
        <ListGroup>
          <ListRow
            leading={<Avatar username={username} />}
            title={isolateDirection(username)}
            subtitle={formatEmail(account.email)}
          />
          <ListRow
            leading={<IconBadge icon="people" />}
            title={t('companions.title')}
            onPress={() => router.navigate('/companions')}
          />
        </ListGroup>
      )}
      <SharingSummary />
      <AccountActions userId={account.userId} />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListGroup, ListRow } from '@/components/ui';
import { formatEmail, isolateDirection } from '@/i18n/bidi';
import { useAccountStore } from '@/stores/account-store';
import { isCompanionsAvailable } from '@/stores/companions-status-store';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { account, profile, needsProfile } = useAccountStore();

  function getSubtitle(): string {
    if (!isCompanionsAvailable()) return t('account.unavailable.title');
    if (!account) return t('account.optional');
    if (needsProfile) return t('account.unfinished');
    return profile ? isolateDirection(profile.username) : formatEmail(account.email);
  }

  return (
    <ListGroup>
      <ListRow
        title={t('account.title')}
        subtitle={getSubtitle()}
        leading={<IconBadge icon="person" />}
        onPress={() => router.navigate('/account')}
      />
      {profile && (
        <ListRow
          title={t('companions.title')}
          leading={<IconBadge icon="people" />}
          onPress={() => router.navigate('/companions')}
        />
      )}
    </ListGroup>
  );
}

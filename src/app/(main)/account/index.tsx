import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountIntro } from '@/components/account/AccountIntro';
import { AccountOverview } from '@/components/account/AccountOverview';
import { BackendGate } from '@/components/account/BackendGate';
import { ProfileForm } from '@/components/account/ProfileForm';
import { useAccountStore } from '@/stores/account-store';

export default function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, profile, needsProfile } = useAccountStore();
  return (
    <BackendGate title={t('account.title')}>
      {!account && <AccountIntro />}
      {account && needsProfile && <ProfileForm userId={account.userId} />}
      {account && !needsProfile && <AccountOverview account={account} username={profile?.username} />}
    </BackendGate>
  );
}

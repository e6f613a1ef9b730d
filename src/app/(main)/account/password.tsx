import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountIntro } from '@/components/account/AccountIntro';
import { BackendGate } from '@/components/account/BackendGate';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { useAccountStore } from '@/stores/account-store';

export default function NewPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const isSignedIn = useAccountStore(({ account }) => account !== null);
  return (
    <BackendGate title={t('account.newPassword.title')}>
      {isSignedIn ? <NewPasswordForm wasPasswordReplaced={reason === 'replaced'} /> : <AccountIntro />}
    </BackendGate>
  );
}

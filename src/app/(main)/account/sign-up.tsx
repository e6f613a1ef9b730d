import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackendGate } from '@/components/account/BackendGate';
import { CredentialsForm } from '@/components/account/CredentialsForm';

export default function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BackendGate title={t('account.signUp.title')}>
      <CredentialsForm mode="signUp" />
    </BackendGate>
  );
}

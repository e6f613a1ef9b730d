import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackendGate } from '@/components/account/BackendGate';
import { CodeEntryForm } from '@/components/account/CodeEntryForm';
import { CodeRequestForm } from '@/components/account/CodeRequestForm';

export default function CodeSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isSent }, setRecipient] = useState({ email: String(params.email ?? ''), isSent: false });
  return (
    <BackendGate title={t('account.code.title')}>
      {isSent ? (
        <CodeEntryForm email={email} onChangeEmail={() => setRecipient({ email, isSent: false })} />
      ) : (
        <CodeRequestForm
          initialEmail={email}
          onSent={(sentEmail) => setRecipient({ email: sentEmail, isSent: true })}
        />
      )}
    </BackendGate>
  );
}

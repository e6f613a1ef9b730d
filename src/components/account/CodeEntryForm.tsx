import { signInCodeSchema } from '@contract/fields';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@contract/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, EqualColumns, Screen } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';
import { formatEmail } from '@/i18n/bidi';
import { requestSignInCode, signInWithCode } from '@/stores/account-store';
import { showToast } from '@/stores/toast-store';

import { FormIntro } from './FormIntro';
import { IdentifierField } from './IdentifierField';
import { RequestError } from './RequestError';

const formSchema = z.object({ code: signInCodeSchema });

type CodeEntryFormProps = { email: string; onChangeEmail: () => void };

export function CodeEntryForm({ email, onChangeEmail }: CodeEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const signInRequest = useRequest();
  const resendRequest = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(({ code }) =>
    signInRequest.run(async () => {
      resendRequest.clearError();
      const { wasPasswordReplaced } = await signInWithCode(email, code);
      router.dismissTo('/account');
      router.push({
        pathname: '/account/password',
        params: wasPasswordReplaced ? { reason: 'replaced' } : {},
      });
    }),
  );

  async function resendCode(): Promise<void> {
    signInRequest.clearError();
    await requestSignInCode(email);
    showToast({ message: t('account.code.resent') });
  }

  return (
    <Screen
      title={t('account.code.title')}
      footer={
        <>
          <RequestError error={signInRequest.error ?? resendRequest.error} />
          <Button label={t('account.signIn.action')} isBusy={signInRequest.isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormIntro
        icon="mail"
        message={t('account.code.sent', {
          email: formatEmail(email),
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <IdentifierField
        control={control}
        name="code"
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <EqualColumns>
        <Button
          label={t('account.code.resend')}
          variant="plain"
          isCompact
          isBusy={resendRequest.isBusy}
          onPress={() => resendRequest.run(resendCode)}
        />
        <Button label={t('account.code.changeEmail')} variant="plain" isCompact onPress={onChangeEmail} />
      </EqualColumns>
    </Screen>
  );
}

import { emailSchema, newPasswordSchema } from '@contract/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Screen } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';
import { signInWithPassword, signUp } from '@/stores/account-store';

import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';
import { RequestError } from './RequestError';

const CONFIG_BY_MODE = {
  signUp: { authenticate: signUp, schema: z.object({ email: emailSchema, password: newPasswordSchema }) },
  signIn: {
    authenticate: signInWithPassword,
    schema: z.object({ email: emailSchema, password: z.string().min(1, 'passwordRequired') }),
  },
};

export function CredentialsForm({ mode }: { mode: keyof typeof CONFIG_BY_MODE }): ReactNode {
  const { t } = useTranslation();
  const request = useRequest();
  const { authenticate, schema } = CONFIG_BY_MODE[mode];
  const isSignUp = mode === 'signUp';
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(({ email, password }) =>
    request.run(async () => {
      await authenticate(email, password);
      router.dismissTo('/account');
    }),
  );

  return (
    <Screen
      title={t(`account.${mode}.title`)}
      footer={
        <>
          <RequestError error={request.error} />
          <Button label={t(`account.${mode}.action`)} isBusy={request.isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormIntro icon={isSignUp ? 'personAdd' : 'person'} message={t(`account.${mode}.message`)} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        isNew={isSignUp}
        onSubmitEditing={() => submitForm()}
      />
      {!isSignUp && (
        <Button
          label={t('account.signIn.useCode')}
          variant="plain"
          isCompact
          onPress={() =>
            router.navigate({ pathname: '/account/code', params: { email: getValues('email') } })
          }
        />
      )}
    </Screen>
  );
}

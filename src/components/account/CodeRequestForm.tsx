import { emailSchema } from '@contract/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Screen } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';
import { requestSignInCode } from '@/stores/account-store';

import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { RequestError } from './RequestError';

const formSchema = z.object({ email: emailSchema });

type CodeRequestFormProps = { initialEmail: string; onSent: (email: string) => void };

export function CodeRequestForm({ initialEmail, onSent }: CodeRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    request.run(() => requestSignInCode(email).then(() => onSent(email))),
  );

  return (
    <Screen
      title={t('account.code.title')}
      footer={
        <>
          <RequestError error={request.error} />
          <Button label={t('account.code.send')} isBusy={request.isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormIntro icon="mail" message={t('account.code.message')} />
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={() => submitForm()} />
    </Screen>
  );
}

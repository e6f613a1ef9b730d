import { newPasswordSchema } from '@contract/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Screen } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useRequest } from '@/hooks/use-request';
import { callBackend } from '@/stores/backend-requests';
import { showToast } from '@/stores/toast-store';

import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';
import { RequestError } from './RequestError';

const formSchema = z.object({ password: newPasswordSchema });

export function NewPasswordForm({ wasPasswordReplaced }: { wasPasswordReplaced: boolean }): ReactNode {
  const { t } = useTranslation();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) =>
    request.run(async () => {
      await callBackend((backend) => backend.setPassword(password));
      showToast({ message: t('account.newPassword.saved') });
      navigateBack();
    }),
  );

  return (
    <Screen
      title={t('account.newPassword.title')}
      footer={
        <>
          <RequestError error={request.error} />
          <Button label={t('account.newPassword.save')} isBusy={request.isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormIntro
        icon="key"
        message={t(`account.newPassword.${wasPasswordReplaced ? 'replaced' : 'offer'}`)}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.newPassword.label')}
        isNew
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('account.newPassword.skip')} variant="plain" isCompact onPress={navigateBack} />
    </Screen>
  );
}

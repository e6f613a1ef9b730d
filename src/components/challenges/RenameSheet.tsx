import { challengeTitleSchema } from '@contract/fields';
import { CHALLENGE_TITLE_MAX_LENGTH } from '@contract/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RequestError } from '@/components/account/RequestError';
import { Button, FormSheet, FormTextField } from '@/components/ui';
import { useFieldErrorTranslator } from '@/hooks/use-field-error';
import { useRequest } from '@/hooks/use-request';
import type { Challenge } from '@/services/companions/companions-types';
import { callBackend } from '@/stores/backend-requests';

const formSchema = z.object({ title: challengeTitleSchema });

export function RenameSheet({
  challenge,
  onClose,
}: {
  challenge: Challenge;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const translateError = useFieldErrorTranslator();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: challenge.title },
  });
  const hasUnsavedText = useWatch({ control, name: 'title' }) !== challenge.title;
  const submitForm = handleSubmit(({ title }) =>
    request.run(() => callBackend((backend) => backend.renameChallenge(challenge.id, title)).then(onClose)),
  );

  return (
    <FormSheet
      title={t('challenges.detail.rename')}
      hasUnsavedText={hasUnsavedText}
      onClose={onClose}
      footer={<Button label={t('common.save')} isBusy={request.isBusy} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('challenges.form.title')}
        lengthLimit={CHALLENGE_TITLE_MAX_LENGTH}
        translateError={translateError}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={request.error} />
    </FormSheet>
  );
}

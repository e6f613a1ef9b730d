import { VISIBILITIES } from '@contract/enums';
import { usernameSchema } from '@contract/fields';
import { USERNAME_MAX_LENGTH, USERNAME_MIN_LENGTH } from '@contract/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ListGroup, OptionRow, Screen, Section } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';
import { createProfile } from '@/stores/prayer-sharing';

import { AccountActions } from './AccountActions';
import { FormIntro } from './FormIntro';
import { IdentifierField } from './IdentifierField';
import { RequestError } from './RequestError';

const formSchema = z.object({ username: usernameSchema, visibility: z.enum(VISIBILITIES) });

export function ProfileForm({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { username: '', visibility: 'none' as const },
  });
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const submitForm = handleSubmit(({ username, visibility }) =>
    request.run(async () => {
      await createProfile(userId, username, visibility);
      router.replace('/companions');
    }),
  );

  return (
    <Screen
      title={t('account.title')}
      footer={
        <>
          <RequestError error={request.error} />
          <Button label={t('account.profile.save')} isBusy={request.isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormIntro icon="people" title={t('account.profile.title')} />
      <IdentifierField
        control={control}
        name="username"
        label={t('account.profile.username')}
        hint={t('account.profile.usernameHint', { min: USERNAME_MIN_LENGTH, max: USERNAME_MAX_LENGTH })}
        keyboardType="ascii-capable"
        autoComplete="username"
      />
      <Section title={t('companions.visibility.title')}>
        <ListGroup role="radiogroup" aria-label={t('companions.visibility.title')}>
          {VISIBILITIES.map((visibility) => (
            <OptionRow
              key={visibility}
              title={t(`companions.visibility.options.${visibility}`)}
              subtitle={t(`companions.visibility.descriptions.${visibility}`)}
              isSelected={visibility === visibilityField.value}
              onPress={() => visibilityField.onChange(visibility)}
            />
          ))}
        </ListGroup>
      </Section>
      <AccountActions userId={userId} />
    </Screen>
  );
}

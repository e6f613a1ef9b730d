import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';

import { FormIntro } from './FormIntro';
import { SharingSummary } from './SharingSummary';

export function AccountIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('account.title')}
      footer={
        <>
          <Button label={t('account.signUp.action')} onPress={() => router.navigate('/account/sign-up')} />
          <Button
            label={t('account.signIn.existing')}
            variant="plain"
            isCompact
            onPress={() => router.navigate('/account/sign-in')}
          />
        </>
      }
    >
      <FormIntro icon="people" title={t('account.intro.title')} message={t('account.intro.message')} />
      <SharingSummary />
    </Screen>
  );
}

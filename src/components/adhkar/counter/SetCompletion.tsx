import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import type { AdhkarCategory } from '@/lib/adhkar';

export function SetCompletion({ category }: { category: AdhkarCategory }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => router.dismissTo('/adhkar')} />}>
      <EmptyState
        icon="drop"
        tone="brand"
        title={t('adhkar.completion.title')}
        message={t('adhkar.completion.message', { category: t(`adhkar.categories.${category}`) })}
      />
    </Screen>
  );
}

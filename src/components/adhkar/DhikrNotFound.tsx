import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export function DhikrNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.adhkar')}>
      <EmptyState
        icon="beads"
        title={t('adhkar.notFound.title')}
        message={t('adhkar.notFound.message')}
        action={{ label: t('adhkar.notFound.action'), onPress: () => router.dismissTo('/adhkar') }}
      />
    </Screen>
  );
}

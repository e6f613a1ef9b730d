import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

/** The screen for a link whose parameters name a day or a week that cannot be opened. */
export function UnavailableState({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.muhasaba')}>
      <EmptyState
        icon="calendar"
        tone="neutral"
        title={title}
        message={message}
        action={{ label: t('muhasaba.returnToTab'), onPress: () => router.dismissTo('/muhasaba') }}
      />
    </Screen>
  );
}

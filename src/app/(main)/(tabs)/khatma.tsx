import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KhatmaOverview } from '@/components/khatma/KhatmaOverview';
import { Button, Screen } from '@/components/ui';

export default function KhatmaScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      title={t('common.tabs.khatma')}
      action={
        <Button
          isCompact
          variant="plain"
          icon="history"
          label={t('khatma.history.title')}
          onPress={() => router.navigate('/khatma/history')}
          style={{ paddingHorizontal: 0 }}
        />
      }
    >
      <KhatmaOverview />
    </Screen>
  );
}

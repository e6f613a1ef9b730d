import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KhatmaOverview } from '@/components/khatma/KhatmaOverview';
import { Button, LoadFallback, Screen } from '@/components/ui';
import { useKhatmaPlans } from '@/hooks/use-khatma-plans';
import { findCurrentPlan } from '@/lib/khatma';

export default function KhatmaScreen(): ReactNode {
  const { t } = useTranslation();
  const { loadState, plans } = useKhatmaPlans();
  const plan = findCurrentPlan(plans);
  return (
    <Screen
      // Resets the scroll position when a plan starts, ends or reopens.
      key={plan && `${plan.id}/${plan.state}`}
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
      {loadState === 'loaded' ? <KhatmaOverview plan={plan} /> : <LoadFallback loadState={loadState} />}
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KhatmaOverview } from '@/components/khatma/KhatmaOverview';
import { HeaderButton, LoadFallback, Screen } from '@/components/ui';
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
        <HeaderButton
          label={t('khatma.history.title')}
          icon="history"
          variant="plain"
          onPress={() => router.navigate('/khatma/history')}
        />
      }
    >
      {loadState === 'loaded' ? <KhatmaOverview plan={plan} /> : <LoadFallback loadState={loadState} />}
    </Screen>
  );
}

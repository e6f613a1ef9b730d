import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryButton } from '@/components/khatma/HistoryButton';
import { KhatmaOverview } from '@/components/khatma/KhatmaOverview';
import { LoadFallback, Screen } from '@/components/ui';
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
      action={<HistoryButton />}
    >
      {loadState === 'loaded' ? <KhatmaOverview plan={plan} /> : <LoadFallback loadState={loadState} />}
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { returnToKhatmaTab } from '@/components/khatma/navigation';
import { PlanDetail } from '@/components/khatma/PlanDetail';
import { EmptyState, LoadFallback, Screen } from '@/components/ui';
import { useKhatmaPlans } from '@/hooks/use-khatma-plans';
import { findActivePlan } from '@/lib/khatma';

export default function KhatmaPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const { loadState, plans } = useKhatmaPlans();
  const plan = plans.find(({ id }) => id === planId);

  if (plan) {
    return (
      <Screen title={t(`khatma.plan.states.${plan.state}`)} isScrollable={false}>
        <PlanDetail plan={plan} canResume={!findActivePlan(plans)} />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.khatma')}>
      {loadState === 'loaded' ? (
        <EmptyState
          icon="search"
          title={t('khatma.plan.notFoundTitle')}
          message={t('khatma.plan.notFoundMessage')}
          action={{ label: t('khatma.backToKhatma'), onPress: returnToKhatmaTab }}
        />
      ) : (
        <LoadFallback loadState={loadState} />
      )}
    </Screen>
  );
}

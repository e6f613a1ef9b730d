import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, IconBadge, ListRow, LoadFallback } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useKhatmaPlans } from '@/hooks/use-khatma-plans';

import { formatPlanDates } from './format-ranges';
import { GroupedList } from './GroupedList';
import { returnToKhatmaTab } from './navigation';

export function PlanHistory(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { loadState, plans } = useKhatmaPlans();
  if (loadState !== 'loaded') return <LoadFallback loadState={loadState} />;

  const pastPlans = plans.filter(({ state }) => state !== 'active');
  if (pastPlans.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('khatma.history.emptyTitle')}
        message={t('khatma.history.emptyMessage')}
        action={{ label: t('khatma.backToKhatma'), onPress: returnToKhatmaTab }}
      />
    );
  }

  const completedCount = pastPlans.filter(({ state }) => state === 'completed').length;
  return (
    <GroupedList
      items={pastPlans}
      getKey={({ id }) => id}
      title={completedCount > 0 ? t('khatma.history.completedCount', { value: completedCount }) : undefined}
      renderRow={(plan) => (
        <ListRow
          title={t(`khatma.plan.states.${plan.state}`)}
          subtitle={formatPlanDates(plan, formatter)}
          leading={
            plan.state === 'completed' ? (
              <IconBadge icon="check" tone="success" />
            ) : (
              <IconBadge icon="pause" tone="neutral" />
            )
          }
          onPress={() => router.navigate(`/khatma/plans/${plan.id}`)}
        />
      )}
    />
  );
}

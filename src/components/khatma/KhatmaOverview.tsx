import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, LoadFallback } from '@/components/ui';
import type { KhatmaPlan } from '@/lib/khatma';

import { ActivePlan } from './ActivePlan';
import { CompletionSummary } from './CompletionSummary';
import { RecentEntries } from './RecentEntries';
import { usePlanEntries } from './use-plan-entries';

function openNewPlanForm(): void {
  router.navigate('/khatma/new');
}

function CurrentPlan({ plan }: { plan: KhatmaPlan }): ReactNode {
  const { t } = useTranslation();
  const { loadState, entries } = usePlanEntries(plan.id);
  if (loadState !== 'loaded') return <LoadFallback loadState={loadState} />;
  if (plan.state === 'active') return <ActivePlan plan={plan} entries={entries} />;
  return (
    <>
      <CompletionSummary plan={plan} />
      <Button label={t('khatma.completion.action')} onPress={openNewPlanForm} />
      <RecentEntries planId={plan.id} entries={entries} />
    </>
  );
}

/** The tab's content: the active plan, the one just completed, or the empty state. */
export function KhatmaOverview({ plan }: { plan: KhatmaPlan | undefined }): ReactNode {
  const { t } = useTranslation();
  if (plan) return <CurrentPlan plan={plan} />;
  return (
    <EmptyState
      icon="book"
      title={t('khatma.empty.title')}
      message={t('khatma.empty.message')}
      action={{ label: t('khatma.empty.action'), onPress: openNewPlanForm }}
    />
  );
}

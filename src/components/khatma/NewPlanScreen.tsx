import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardSheet, EmptyState, LoadFallback, Screen } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useKhatmaPlans } from '@/hooks/use-khatma-plans';
import { findActivePlan, type JuzBoundaries } from '@/lib/khatma';
import { getServices } from '@/services';
import { startPlan } from '@/stores/khatma-actions';

import { DayCountField } from './DayCountField';
import { JuzBoundariesField } from './JuzBoundariesField';
import { returnToKhatmaTab } from './navigation';
import { SchedulePreview } from './SchedulePreview';
import { useDayCountForm } from './use-day-count-form';

const PRESET_DAY_COUNTS = [7, 20, 30, 40];
const DEFAULT_DAY_COUNT = 30;

export function NewPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { loadState, plans } = useKhatmaPlans();
  const form = useDayCountForm(PRESET_DAY_COUNTS, DEFAULT_DAY_COUNT);
  const [juzBoundaries, setJuzBoundaries] = useState<JuzBoundaries>('madinah');
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(form.hasCustomText && !isLeaving, setBlockedNavigation);
  const title = t('khatma.newPlan.title');

  const submitForm = form.handleSubmit(({ dayCount }) => {
    setIsLeaving(true);
    disablePrevention();
    startPlan({ startDate: today, days: dayCount, juzBoundaries });
    getServices().haptics.play('confirm');
    returnToKhatmaTab();
  });

  function discardForm(): void {
    setIsLeaving(true);
    blockedNavigation?.repeat();
  }

  if (loadState !== 'loaded') {
    return (
      <Screen title={title}>
        <LoadFallback loadState={loadState} />
      </Screen>
    );
  }
  if (findActivePlan(plans) && !isLeaving) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="book"
          title={t('khatma.newPlan.blockedTitle')}
          message={t('khatma.newPlan.blockedMessage')}
          action={{ label: t('khatma.backToKhatma'), onPress: returnToKhatmaTab }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<Button label={t('khatma.newPlan.submit')} onPress={submitForm} />}>
      <DayCountField title={t('khatma.newPlan.duration')} form={form} />
      <SchedulePreview
        schedule={form.dayCount === undefined ? undefined : { startDate: today, days: form.dayCount }}
        entries={[]}
      />
      <JuzBoundariesField value={juzBoundaries} onChange={setJuzBoundaries} />
      {blockedNavigation && !isLeaving && (
        <DiscardSheet onDiscard={discardForm} onClose={() => setBlockedNavigation(null)} />
      )}
    </Screen>
  );
}

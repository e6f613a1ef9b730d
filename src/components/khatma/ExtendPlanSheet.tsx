import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { extendSchedule, type KhatmaPlan, type PageEntry } from '@/lib/khatma';
import { getServices } from '@/services';
import { extendPlan } from '@/stores/khatma-actions';

import { DayCountField } from './DayCountField';
import { PlanFormSheet } from './PlanFormSheet';
import { SchedulePreview } from './SchedulePreview';
import { useDayCountForm } from './use-day-count-form';

type ExtendPlanSheetProps = { plan: KhatmaPlan; entries: readonly PageEntry[]; onClose: () => void };

const PRESET_DAY_COUNTS = [3, 7, 14, 30];
const DEFAULT_DAY_COUNT = 7;

export function ExtendPlanSheet({ plan, entries, onClose }: ExtendPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useDayCountForm(PRESET_DAY_COUNTS, DEFAULT_DAY_COUNT);
  const submitForm = form.handleSubmit(({ dayCount }) => {
    extendPlan(plan, dayCount, today);
    getServices().haptics.play('confirm');
    onClose();
  });

  return (
    <PlanFormSheet
      title={t('khatma.plan.extend')}
      hasUnsavedText={form.hasCustomText}
      onClose={onClose}
      footer={<Button label={t('khatma.plan.extendSubmit')} onPress={submitForm} />}
    >
      <DayCountField title={t('khatma.plan.extension')} form={form} />
      <SchedulePreview
        schedule={form.dayCount === undefined ? undefined : extendSchedule(plan, form.dayCount, today)}
        entries={entries}
      />
    </PlanFormSheet>
  );
}

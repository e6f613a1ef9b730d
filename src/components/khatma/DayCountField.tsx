import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, Section, SegmentedControl } from '@/components/ui';
import { MAX_PLAN_DAY_COUNT, type DayCountError } from '@/lib/khatma';

import type { DayCountForm } from './use-day-count-form';

const EXAMPLE_DAY_COUNT = 30;

/** A number of days, picked from the form's presets or typed. */
export function DayCountField({ title, form }: { title: string; form: DayCountForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={title}>
        <SegmentedControl
          label={title}
          options={form.presets.map((value) => ({ value, label: t('common.dayCount', { count: value }) }))}
          value={form.dayCount}
          onChange={form.selectPreset}
        />
      </Section>
      <FormTextField
        control={form.control}
        name="dayCount"
        label={t('khatma.dayCount.label')}
        hint={t('khatma.dayCount.hint', { min: 1, max: MAX_PLAN_DAY_COUNT })}
        inputMode="numeric"
        selectTextOnFocus
        translateError={(error) =>
          t(`khatma.dayCount.errors.${error as DayCountError}`, {
            example: EXAMPLE_DAY_COUNT,
            max: MAX_PLAN_DAY_COUNT,
          })
        }
      />
    </>
  );
}

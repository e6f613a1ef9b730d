import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, OptionRow, Section } from '@/components/ui';
import { JUZ_START_PAGES, type JuzBoundaries } from '@/lib/khatma';

type JuzBoundariesFieldProps = { value: JuzBoundaries; onChange: (value: JuzBoundaries) => void };

const BOUNDARY_OPTIONS: JuzBoundaries[] = ['madinah', 'twentyPages'];

export function JuzBoundariesField({ value, onChange }: JuzBoundariesFieldProps): ReactNode {
  const { t } = useTranslation();
  const title = t('khatma.newPlan.boundaries');
  return (
    <Section title={title}>
      <ListGroup role="radiogroup" aria-label={title}>
        {BOUNDARY_OPTIONS.map((option) => (
          <OptionRow
            key={option}
            title={t(`khatma.newPlan.${option}.title`)}
            subtitle={t(`khatma.newPlan.${option}.description`, { page: JUZ_START_PAGES[option][1] })}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

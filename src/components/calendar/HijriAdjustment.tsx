import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, Stepper } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '@/lib/settings';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function HijriAdjustment(): ReactNode {
  const { t } = useTranslation();
  const { formatHijriDate } = useFormatter();
  const today = useToday();
  const adjustmentDays = useSettingsStore((settings) => settings.hijriAdjust);
  return (
    <Section title={t('calendar.adjustment.title')} footer={t('calendar.adjustment.footer')}>
      <ListGroup>
        <ListRow
          title={t('calendar.adjustment.todayIs')}
          subtitle={formatHijriDate(today)}
          isTrailingWide
          trailing={
            <Stepper
              name={t('calendar.adjustment.name')}
              value={adjustmentDays}
              min={-MAX_HIJRI_ADJUSTMENT_DAYS}
              max={MAX_HIJRI_ADJUSTMENT_DAYS}
              onChange={(hijriAdjust) => updateSettings({ hijriAdjust })}
            />
          }
        />
      </ListGroup>
    </Section>
  );
}

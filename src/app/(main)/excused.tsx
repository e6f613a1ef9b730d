import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodList } from '@/components/excused/PeriodList';
import { PeriodSheet } from '@/components/excused/PeriodSheet';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { findOngoingPeriod, type ExcusedPeriod } from '@/lib/excused';

export default function ExcusedScreen(): ReactNode {
  const { t } = useTranslation();
  const periods = useExcusedPeriods();
  const ongoingPeriod = findOngoingPeriod(periods);
  const [editor, setEditor] = useState<{ period?: ExcusedPeriod; isEnding?: boolean } | null>(null);

  return (
    <Screen
      title={t('excused.title')}
      footer={
        ongoingPeriod ? (
          <Button
            label={t('excused.notice.end')}
            onPress={() => setEditor({ period: ongoingPeriod, isEnding: true })}
          />
        ) : (
          <Button label={t('excused.start')} onPress={() => setEditor({})} />
        )
      }
    >
      {periods.length === 0 ? (
        <EmptyState icon="pause" title={t('excused.emptyTitle')} message={t('excused.explanation')} />
      ) : (
        <PeriodList periods={periods} onSelect={(period) => setEditor({ period })} />
      )}
      {editor && <PeriodSheet {...editor} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

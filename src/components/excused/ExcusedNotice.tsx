import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { findOngoingPeriod, isReviewDue } from '@/lib/excused';
import { confirmPeriodContinues } from '@/stores/excused-period-store';

import { PeriodSheet } from './PeriodSheet';

/** Says on Today that an excused period is ongoing, without its reason. */
export function ExcusedNotice(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const period = findOngoingPeriod(useExcusedPeriods());
  const [isEnding, setIsEnding] = useState(false);
  if (!period) return null;

  const endAction = { label: t('excused.notice.end'), onPress: () => setIsEnding(true) };
  const continueAction = {
    label: t('excused.notice.continues'),
    onPress: () => confirmPeriodContinues(period, today),
  };
  return (
    <>
      {isReviewDue(period, today) ? (
        <Notice
          tone="current"
          icon="pause"
          message={t('excused.notice.review')}
          actions={[endAction, continueAction]}
        />
      ) : (
        <Notice tone="neutral" icon="pause" message={t('excused.notice.on')} actions={[endAction]} />
      )}
      {isEnding && <PeriodSheet period={period} isEnding onClose={() => setIsEnding(false)} />}
    </>
  );
}

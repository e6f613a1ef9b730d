import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthReviews } from '@/components/muhasaba/MonthReviews';
import { MonthStepper } from '@/components/muhasaba/MonthStepper';
import { useEditableWeekStart } from '@/components/muhasaba/use-reviews';
import { Screen } from '@/components/ui';
import { getMonth } from '@/lib/time';

export default function PastReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const lastMonth = getMonth(useEditableWeekStart());
  const [month, setMonth] = useState(lastMonth);
  return (
    <Screen title={t('muhasaba.history.reviews')}>
      <MonthStepper month={month} lastMonth={lastMonth} onChange={setMonth} />
      <MonthReviews month={month} />
    </Screen>
  );
}

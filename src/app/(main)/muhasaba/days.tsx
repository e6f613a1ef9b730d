import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthDays } from '@/components/muhasaba/MonthDays';
import { MonthStepper } from '@/components/muhasaba/MonthStepper';
import { Screen } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { getMonth } from '@/lib/time';

export default function EarlierDaysScreen(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  return (
    <Screen title={t('muhasaba.history.days')} isScrollable={false}>
      <MonthStepper month={month} lastMonth={currentMonth} onChange={setMonth} />
      <MonthDays key={month} month={month} />
    </Screen>
  );
}

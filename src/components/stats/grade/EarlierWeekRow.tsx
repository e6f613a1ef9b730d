import { useState, type ReactNode } from 'react';

import { ListRow, ProgressRing, Sheet } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { summarizeWeek, type StatsInput } from '@/lib/stats';
import { getDateParts, type LocalDate } from '@/lib/time';
import { useSettingsStore } from '@/stores/settings-store';

import { formatWeekRange, formatWeekResult } from '../format-stats';
import { WeekCalculation } from './WeekCalculation';

export function EarlierWeekRow({ input, startDate }: { input: StatsInput; startDate: LocalDate }): ReactNode {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const countsHomeInFull = useSettingsStore((settings) => settings.countsHomeInFull);
  const week = summarizeWeek(input, startDate, countsHomeInFull);
  const range = formatWeekRange(week, getDateParts(input.today).year, formatter);

  return (
    <>
      <ListRow
        leading={<ProgressRing progress={(week.result?.percent ?? 0) / 100} size={32} strokeWidth={4} />}
        title={formatWeekResult(week, formatter)}
        subtitle={range}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={range} onClose={() => setIsOpen(false)}>
          <WeekCalculation week={week} />
        </Sheet>
      )}
    </>
  );
}

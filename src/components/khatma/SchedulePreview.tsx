import type { ReactNode } from 'react';

import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { calculatePace, getEndDate, type PageEntry, type PlanSchedule } from '@/lib/khatma';

import { PagesPerDayStat } from './PaceStats';
import { Stat, StatGroup } from './StatGroup';

type SchedulePreviewProps = {
  /** Undefined while the form is invalid. */
  schedule: PlanSchedule | undefined;
  entries: readonly PageEntry[];
};

const NO_VALUE = '–';

/** The daily pages and end date that `schedule` would give. */
export function SchedulePreview({ schedule, entries }: SchedulePreviewProps): ReactNode {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <StatGroup>
      {schedule ? (
        <PagesPerDayStat pageCount={calculatePace(schedule, entries, today).pagesPerDay} />
      ) : (
        <Stat value={NO_VALUE} label={t('khatma.stats.perDay')} />
      )}
      <Stat
        value={schedule ? formatRelativeDate(getEndDate(schedule), today) : NO_VALUE}
        label={t('khatma.stats.endDate')}
      />
    </StatGroup>
  );
}

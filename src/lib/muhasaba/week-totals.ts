import { countCompletedSets } from '@/lib/adhkar';
import type { DhikrSession } from '@/lib/adhkar/records';
import { isPrayerExcused, type ExcusedPeriod } from '@/lib/excused';
import type { PrayerLog } from '@/lib/prayer-log';
import { getWeekEnd, type LocalDate } from '@/lib/time';

import type { Covenant, DeedEntry } from './records';

/** No list may contain deleted records. */
type WeekRecords = {
  prayerLogs: readonly PrayerLog[];
  excusedPeriods: readonly ExcusedPeriod[];
  sessions: readonly DhikrSession[];
  covenants: readonly Covenant[];
  entries: readonly DeedEntry[];
};

type WeekTotals = Record<'prayers' | 'adhkarSets' | 'covenants' | 'goodDeeds' | 'shortcomings', number>;

/** Counts the records from Saturday `weekStart` to its Friday. Missed and excused prayers are not counted. */
export function calculateWeekTotals(weekStart: LocalDate, records: WeekRecords): WeekTotals {
  const weekEnd = getWeekEnd(weekStart);
  const isInWeek = ({ date }: { date: LocalDate }): boolean => date >= weekStart && date <= weekEnd;
  const entries = records.entries.filter(isInWeek);
  return {
    prayers: records.prayerLogs.filter(
      (log) => isInWeek(log) && log.status !== 'missed' && !isPrayerExcused(records.excusedPeriods, log),
    ).length,
    adhkarSets: countCompletedSets(records.sessions.filter(isInWeek)),
    covenants: records.covenants.filter((covenant) => isInWeek(covenant) && covenant.confirmedAt !== null)
      .length,
    goodDeeds: entries.filter((entry) => entry.kind === 'good').length,
    shortcomings: entries.filter((entry) => entry.kind === 'shortcoming').length,
  };
}

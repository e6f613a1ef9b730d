import { isPrayerExcused, type ExcusedPeriod } from '@/lib/excused';
import { comparePrayerRefs } from '@/lib/prayer-times';
import { listActiveRecords, type Partition } from '@/lib/records';

import type { PrayerLog } from './prayer-log';

/** Partitions are immutable, so each is scanned once however often the list is rebuilt. */
const owedLogsByPartition = new WeakMap<Partition<PrayerLog>, PrayerLog[]>();

function listOwedLogs(partition: Partition<PrayerLog>): PrayerLog[] {
  const logs =
    owedLogsByPartition.get(partition) ??
    listActiveRecords(partition).filter((log) => log.status === 'missed' && log.madeUpAt === undefined);
  owedLogsByPartition.set(partition, logs);
  return logs;
}

/** Returns the missed prayers that are neither made up nor excused, oldest first. */
export function listPrayersToMakeUp(
  partitions: readonly Partition<PrayerLog>[],
  excusedPeriods: readonly ExcusedPeriod[],
): PrayerLog[] {
  return partitions
    .flatMap(listOwedLogs)
    .filter((log) => !isPrayerExcused(excusedPeriods, log))
    .sort(comparePrayerRefs);
}

import { isPrayerExcused, type ExcusedPeriod } from '@/lib/excused';
import { comparePrayerRefs } from '@/lib/prayer-times';
import { listActiveRecords, type Partition } from '@/lib/records';

import type { PrayerLog } from './prayer-log';

/** Partitions are immutable, so each is scanned once however often the list is rebuilt. */
const pendingLogsByPartition = new WeakMap<Partition<PrayerLog>, PrayerLog[]>();

function listPendingLogs(partition: Partition<PrayerLog>): PrayerLog[] {
  const logs =
    pendingLogsByPartition.get(partition) ??
    listActiveRecords(partition).filter((log) => log.status === 'missed' && log.madeUpAt === undefined);
  pendingLogsByPartition.set(partition, logs);
  return logs;
}

/** Returns the missed prayers that are neither made up nor excused, oldest first. */
export function listPrayersToMakeUp(
  partitions: readonly Partition<PrayerLog>[],
  excusedPeriods: readonly ExcusedPeriod[],
): PrayerLog[] {
  return partitions
    .flatMap(listPendingLogs)
    .filter((log) => !isPrayerExcused(excusedPeriods, log))
    .sort(comparePrayerRefs);
}

import {
  canLogPrayer,
  getPrayerLogKey,
  prayerLogSchema,
  type GetPrayerStatus,
  type PrayerLog,
  type PrayerStatus,
} from '@/lib/prayer-log';
import type { Prayer, PrayerRef } from '@/lib/prayer-times';
import { getActiveRecord, listActiveRecords, type Partition } from '@/lib/records';
import { getMonth, type LocalDate } from '@/lib/time';

import { createRecordStore, type RecordStoreState } from './persistence';
import { getPrayerSchedule } from './prayer-schedule';

export const prayerLogStore = createRecordStore<PrayerLog>({
  name: 'prayer-logs',
  schema: prayerLogSchema,
  getKey: getPrayerLogKey,
  getPartitionId: (log) => getMonth(log.date),
});

export const usePrayerLogStore = prayerLogStore.useStore;

type PrayerLogPartitions = RecordStoreState<PrayerLog>['partitions'];
type PrayerLoggedListener = (ref: PrayerRef) => void;
type StatusIndex = Record<LocalDate, Partial<Record<Prayer, PrayerStatus>>>;

const statusIndexes = new WeakMap<Partition<PrayerLog>, StatusIndex>();
const prayerLoggedListeners = new Set<PrayerLoggedListener>();

export function selectPrayerLog(partitions: PrayerLogPartitions, ref: PrayerRef): PrayerLog | undefined {
  return getActiveRecord(partitions[getMonth(ref.date)], getPrayerLogKey(ref));
}

function getStatusIndex(partition: Partition<PrayerLog>): StatusIndex {
  let index = statusIndexes.get(partition);
  if (!index) {
    index = {};
    for (const { date, prayer, status } of listActiveRecords(partition))
      (index[date] ??= {})[prayer] = status;
    statusIndexes.set(partition, index);
  }
  return index;
}

/** Returns a lookup for scans over many days. It indexes each month once, until that month changes. */
export function createStatusGetter(partitions: PrayerLogPartitions): GetPrayerStatus {
  let lastDate: LocalDate | undefined;
  let lastStatuses: StatusIndex[LocalDate] | undefined;
  return (date, prayer) => {
    if (date !== lastDate) {
      const partition = partitions[getMonth(date)];
      lastDate = date;
      lastStatuses = partition && getStatusIndex(partition)[date];
    }
    return lastStatuses?.[prayer];
  };
}

/** Calls `listener` when the user sets or clears a status, but not for loaded or imported logs. */
export function subscribeToPrayerLogging(listener: PrayerLoggedListener): () => void {
  prayerLoggedListeners.add(listener);
  return () => prayerLoggedListeners.delete(listener);
}

/** Sets the status of a prayer, or clears it with null. Returns false if `ref` cannot be logged at `loggedAt`. */
export function logPrayer(
  ref: PrayerRef,
  status: PrayerStatus | null,
  loggedAt: number = Date.now(),
): boolean {
  const schedule = getPrayerSchedule();
  if (!schedule || !canLogPrayer(schedule, ref, loggedAt)) return false;
  const existingLog = selectPrayerLog(usePrayerLogStore.getState().partitions, ref);
  if (status !== null) prayerLogStore.save({ date: ref.date, prayer: ref.prayer, status, loggedAt });
  else if (existingLog) prayerLogStore.save({ ...existingLog, isDeleted: true });
  for (const listener of prayerLoggedListeners) listener(ref);
  return true;
}

/** Sets `status`, or clears it if it is the prayer's current status. */
export function togglePrayerStatus(ref: PrayerRef, status: PrayerStatus): boolean {
  const currentStatus = selectPrayerLog(usePrayerLogStore.getState().partitions, ref)?.status;
  return logPrayer(ref, currentStatus === status ? null : status);
}

/** Marks a missed prayer as made up, or takes the mark back. Its status stays `missed`. */
export function setPrayerMadeUp(ref: PrayerRef, isMadeUp: boolean): void {
  const log = selectPrayerLog(usePrayerLogStore.getState().partitions, ref);
  if (log?.status === 'missed') prayerLogStore.save({ ...log, madeUpAt: isMadeUp ? Date.now() : undefined });
}

import { usePartitions } from '@/hooks/use-partitions';
import { listActiveRecords, type StoredRecord } from '@/lib/records';
import { addMonths, getMonth, type LocalDate, type LocalMonth } from '@/lib/time';
import type { LoadState, RecordStore } from '@/stores/persistence';

type LoadedRecords<T> = { loadState: LoadState; records: T[] };

/** Loads `months` of `store` and returns their records that are not deleted. */
export function useMonthRecords<T extends StoredRecord>(
  store: RecordStore<T>,
  months: readonly LocalMonth[],
): LoadedRecords<T> {
  const { loadState, partitions } = usePartitions(store, months);
  return {
    loadState,
    records: Object.values(partitions).flatMap((partition) => listActiveRecords(partition)),
  };
}

/** Returns the records of the month of `date` and of the month before. */
export function useRecentRecords<T extends StoredRecord>(
  store: RecordStore<T>,
  date: LocalDate,
): LoadedRecords<T> {
  const month = getMonth(date);
  return useMonthRecords(store, [addMonths(month, -1), month]);
}

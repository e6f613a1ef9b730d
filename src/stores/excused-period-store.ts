import {
  excusedPeriodSchema,
  validatePeriod,
  type ExcusedPeriod,
  type PeriodError,
  type PeriodRange,
} from '@/lib/excused';
import { listActiveRecords } from '@/lib/records';
import { getLocalDate, listDates, type LocalDate } from '@/lib/time';
import { getServices } from '@/services';

import { getSavedTimeZone } from './location-store';
import { createRecordStore, SINGLE_PARTITION_ID, type RecordStoreState } from './persistence';

export const excusedPeriodStore = createRecordStore<ExcusedPeriod>({
  name: 'excused-periods',
  schema: excusedPeriodSchema,
  getKey: (period) => period.id,
  getPartitionId: () => SINGLE_PARTITION_ID,
});

export const useExcusedPeriodStore = excusedPeriodStore.useStore;

type PeriodEditListener = (dates: LocalDate[]) => void;

const periodEditListeners = new Set<PeriodEditListener>();

export function selectExcusedPeriods(state: RecordStoreState<ExcusedPeriod>): ExcusedPeriod[] {
  return listActiveRecords(state.partitions[SINGLE_PARTITION_ID]);
}

export function getExcusedPeriods(): ExcusedPeriod[] {
  return selectExcusedPeriods(excusedPeriodStore.useStore.getState());
}

/** Calls `listener` with the dates that a period covered before or after the user's edit. Not called for imports. */
export function subscribeToExcusedPeriodEdits(listener: PeriodEditListener): () => void {
  periodEditListeners.add(listener);
  return () => periodEditListeners.delete(listener);
}

function notifyPeriodEdit(ranges: readonly PeriodRange[]): void {
  const today = getLocalDate(Date.now(), getSavedTimeZone());
  const dates = new Set(ranges.flatMap(({ start, end }) => listDates(start.date, end?.date ?? today)));
  for (const listener of periodEditListeners) listener([...dates]);
}

/** Creates a period, or changes the range of `existingPeriod`. Returns the reason if `range` is refused. */
export function saveExcusedPeriod(range: PeriodRange, existingPeriod?: ExcusedPeriod): PeriodError | null {
  const id = existingPeriod?.id ?? getServices().system.createId();
  // Merging a backup can leave overlapping periods, and each of those must stay editable.
  const separatePeriods = getExcusedPeriods().filter(
    (period) => !existingPeriod || validatePeriod(existingPeriod, [period]) === null,
  );
  const error = validatePeriod(range, separatePeriods);
  if (error) return error;
  excusedPeriodStore.save({ ...existingPeriod, id, start: range.start, end: range.end });
  notifyPeriodEdit(existingPeriod ? [existingPeriod, range] : [range]);
  return null;
}

export function deleteExcusedPeriod(period: ExcusedPeriod): void {
  excusedPeriodStore.save({ ...period, isDeleted: true });
  notifyPeriodEdit([period]);
}

export function confirmPeriodContinues(period: ExcusedPeriod, today: LocalDate): void {
  excusedPeriodStore.save({ ...period, confirmedDate: today });
}

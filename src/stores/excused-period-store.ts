import { excusedPeriodSchema, type ExcusedPeriod } from '@/lib/excused';
import { listActiveRecords } from '@/lib/records';

import { createRecordStore, SINGLE_PARTITION_ID, type RecordStoreState } from './persistence';

export const excusedPeriodStore = createRecordStore<ExcusedPeriod>({
  name: 'excused-periods',
  schema: excusedPeriodSchema,
  getKey: (period) => period.id,
  getPartitionId: () => SINGLE_PARTITION_ID,
});

export function selectExcusedPeriods(state: RecordStoreState<ExcusedPeriod>): ExcusedPeriod[] {
  return listActiveRecords(state.partitions[SINGLE_PARTITION_ID]);
}

export function getExcusedPeriods(): ExcusedPeriod[] {
  return selectExcusedPeriods(excusedPeriodStore.useStore.getState());
}

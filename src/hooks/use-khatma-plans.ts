import { sortPlansNewestFirst, type KhatmaPlan } from '@/lib/khatma';
import { listActiveRecords } from '@/lib/records';
import { khatmaPlanStore } from '@/stores/khatma-store';
import { SINGLE_PARTITION_ID, type LoadState } from '@/stores/persistence';

import { usePartitions } from './use-partitions';

const PARTITION_IDS = [SINGLE_PARTITION_ID];

/** Loads the plans, without their entries, and returns them newest first. */
export function useKhatmaPlans(): { loadState: LoadState; plans: KhatmaPlan[] } {
  const { loadState, partitions } = usePartitions(khatmaPlanStore, PARTITION_IDS);
  return { loadState, plans: sortPlansNewestFirst(listActiveRecords(partitions[SINGLE_PARTITION_ID])) };
}

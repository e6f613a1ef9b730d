import { usePartitions } from '@/hooks/use-partitions';
import type { PageEntry } from '@/lib/khatma';
import { listActiveRecords } from '@/lib/records';
import { pageEntryStore } from '@/stores/khatma-store';
import type { LoadState } from '@/stores/persistence';

export function usePlanEntries(planId: string): { loadState: LoadState; entries: PageEntry[] } {
  const { loadState, partitions } = usePartitions(pageEntryStore, [planId]);
  return { loadState, entries: listActiveRecords(partitions[planId]) };
}

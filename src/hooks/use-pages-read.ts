import { overlapsDateRange, sumPages } from '@/lib/khatma';
import { listActiveRecords } from '@/lib/records';
import type { LocalDate } from '@/lib/time';
import { pageEntryStore } from '@/stores/khatma-store';
import type { LoadState } from '@/stores/persistence';

import { useKhatmaPlans } from './use-khatma-plans';
import { combineLoadStates, usePartitions } from './use-partitions';

type PagesRead = { loadState: LoadState; pageCount: number };

/** Returns the pages logged from `firstDate` to `lastDate`, inclusive. Loads only the plans that overlap. */
export function usePagesRead(firstDate: LocalDate, lastDate: LocalDate): PagesRead {
  const { loadState: plansLoadState, plans } = useKhatmaPlans();
  const planIds = plans.filter((plan) => overlapsDateRange(plan, firstDate, lastDate)).map(({ id }) => id);
  const { loadState, partitions } = usePartitions(pageEntryStore, planIds);
  const entries = Object.values(partitions).flatMap(listActiveRecords);
  return {
    loadState: combineLoadStates(plansLoadState, loadState),
    pageCount: sumPages(entries.filter(({ date }) => date >= firstDate && date <= lastDate)),
  };
}

import { useState } from 'react';

import type { Deed, DeedKind } from '@/content/deeds';
import { listRecentDeeds } from '@/lib/muhasaba';
import type { LocalDate } from '@/lib/time';
import { deedEntryStore } from '@/stores/muhasaba-store';

import { useRecentRecords } from './use-records';

/** Returns null while loading, and then one list for the screen's lifetime, so that logging moves no row. */
export function useRecentDeeds(kind: DeedKind, date: LocalDate): Deed[] | null {
  const { loadState, records } = useRecentRecords(deedEntryStore, date);
  const [recentDeeds, setRecentDeeds] = useState<Deed[] | null>(null);
  if (recentDeeds === null && loadState !== 'loading') setRecentDeeds(listRecentDeeds(records, kind));
  return recentDeeds;
}

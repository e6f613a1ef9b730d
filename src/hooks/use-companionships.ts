import { useShallow } from 'zustand/react/shallow';

import { getRemoteDate } from '@/lib/companions';
import type { LocalDate } from '@/lib/time';
import type { Companionship } from '@/services/companions/companions-types';
import { selectCompanionships, useSnapshotStore } from '@/stores/companions-snapshot-store';

import { useNow, useToday } from './use-clock';

export function useCompanionships(state: Companionship['state']): Companionship[] {
  return useSnapshotStore(useShallow((snapshot) => selectCompanionships(snapshot, state)));
}

/** Returns the date where `companion` is, which may differ from the user's. */
export function useCompanionToday(companion: Companionship): LocalDate {
  return getRemoteDate(useNow(), companion.timeZone, useToday());
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ExcusedPeriod } from '@/lib/excused';
import { excusedPeriodStore, selectExcusedPeriods } from '@/stores/excused-period-store';

export function useExcusedPeriods(): ExcusedPeriod[] {
  return useStore(excusedPeriodStore.useStore, useShallow(selectExcusedPeriods));
}

import { useShallow } from 'zustand/react/shallow';

import type { ExcusedPeriod } from '@/lib/excused';
import { selectExcusedPeriods, useExcusedPeriodStore } from '@/stores/excused-period-store';

export function useExcusedPeriods(): ExcusedPeriod[] {
  return useExcusedPeriodStore(useShallow(selectExcusedPeriods));
}

import { usageSchema, type Usage } from '@/lib/usage';

import { createValueStore } from './persistence';

export const usageStore = createValueStore<Usage>({
  key: 'usage',
  schema: usageSchema,
  defaultValue: { firstUseDate: null, skippedDates: [] },
});

export const useUsageStore = usageStore.useStore;

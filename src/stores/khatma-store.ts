import { khatmaPlanSchema, pageEntrySchema, type KhatmaPlan, type PageEntry } from '@/lib/khatma/records';

import { createRecordStore, SINGLE_PARTITION_ID } from './persistence';

export const khatmaPlanStore = createRecordStore<KhatmaPlan>({
  name: 'khatma-plans',
  schema: khatmaPlanSchema,
  getKey: (plan) => plan.id,
  getPartitionId: () => SINGLE_PARTITION_ID,
});

export const pageEntryStore = createRecordStore<PageEntry>({
  name: 'page-entries',
  schema: pageEntrySchema,
  getKey: (entry) => entry.id,
  getPartitionId: (entry) => entry.planId,
});

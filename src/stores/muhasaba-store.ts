import {
  covenantSchema,
  deedEntrySchema,
  weeklyReviewSchema,
  type Covenant,
  type DeedEntry,
  type WeeklyReview,
} from '@/lib/muhasaba/records';
import { getMonth } from '@/lib/time';

import { createRecordStore } from './persistence';

export const covenantStore = createRecordStore<Covenant>({
  name: 'covenants',
  schema: covenantSchema,
  getKey: (covenant) => covenant.date,
  getPartitionId: (covenant) => getMonth(covenant.date),
});

export const deedEntryStore = createRecordStore<DeedEntry>({
  name: 'deed-entries',
  schema: deedEntrySchema,
  getKey: (entry) => entry.id,
  getPartitionId: (entry) => getMonth(entry.date),
});

export const weeklyReviewStore = createRecordStore<WeeklyReview>({
  name: 'weekly-reviews',
  schema: weeklyReviewSchema,
  getKey: (review) => review.weekStart,
  getPartitionId: (review) => getMonth(review.weekStart),
});

import { z } from 'zod';

import { instantSchema, recordIdSchema, storedRecordFields } from '@/lib/records/record-fields';
import { localDateSchema } from '@/lib/time';

export const MUSHAF_PAGE_COUNT = 604;

/** A century, which keeps a plan's end date within the range of `localDateSchema`. */
const MAX_STORED_DAY_COUNT = 36_500;

export const khatmaPlanSchema = z.object({
  id: recordIdSchema,
  startDate: localDateSchema,
  /** An extension can raise this above the limit for a new plan. */
  days: z.int().positive().max(MAX_STORED_DAY_COUNT),
  /** The date of the last extension or resumption, from which days behind are counted. */
  baselineDate: localDateSchema.optional(),
  juzBoundaries: z.enum(['madinah', 'twentyPages']),
  state: z.enum(['active', 'completed', 'abandoned']),
  /** The date on which the plan was completed or abandoned. */
  closedDate: localDateSchema.nullable(),
  ...storedRecordFields,
});

export const pageEntrySchema = z.object({
  id: recordIdSchema,
  planId: recordIdSchema,
  date: localDateSchema,
  pages: z.int().min(1).max(MUSHAF_PAGE_COUNT),
  createdAt: instantSchema,
  ...storedRecordFields,
});

export type KhatmaPlan = z.infer<typeof khatmaPlanSchema>;
export type PageEntry = z.infer<typeof pageEntrySchema>;
export type JuzBoundaries = KhatmaPlan['juzBoundaries'];

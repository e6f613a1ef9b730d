import { z } from 'zod';

import { prayerSchema } from '@/lib/prayer-times';
import { recordIdSchema, storedRecordFields } from '@/lib/records/record-fields';
import { localDateSchema } from '@/lib/time';

export const ADHKAR_CATEGORIES = ['morning', 'evening', 'afterPrayer', 'sleep'] as const;

/** One recitation of a category. A record per dhikr would make a month of counts three times as large. */
export const dhikrSessionSchema = z.object({
  date: localDateSchema,
  category: z.enum(ADHKAR_CATEGORIES),
  /** Set for `afterPrayer` only. */
  prayer: prayerSchema.optional(),
  /** Counts by dhikr id. */
  counts: z.record(recordIdSchema, z.int().nonnegative()),
  ...storedRecordFields,
});

export type DhikrSession = z.infer<typeof dhikrSessionSchema>;

import { z } from 'zod';

import { localDateSchema } from '@/lib/time';

export const usageSchema = z.object({
  /** Null until onboarding is complete. */
  firstUseDate: localDateSchema.nullable(),
  /** Dates that a time-zone change jumped over. They neither count toward a streak nor break it. */
  skippedDates: z.array(localDateSchema),
});

export type Usage = z.infer<typeof usageSchema>;

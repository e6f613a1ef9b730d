import { z } from 'zod';

import { localDateSchema } from '@/lib/time';

export const usageSchema = z.object({
  /** Null until onboarding is complete. */
  firstUseDate: localDateSchema.nullable(),
  /** Dates that a time-zone change jumped over. Their unlogged prayers break no streak; their logs still count. */
  skippedDates: z.array(localDateSchema),
});

export type Usage = z.infer<typeof usageSchema>;

/** Returns the usage of two phones combined: the earlier first use and the skipped dates of both. */
export function mergeUsage(first: Usage, second: Usage): Usage {
  const firstUseDates = [first.firstUseDate, second.firstUseDate].filter((date) => date !== null);
  return {
    firstUseDate: firstUseDates.sort()[0] ?? null,
    skippedDates: [...new Set([...first.skippedDates, ...second.skippedDates])],
  };
}

import { z } from 'zod';

import { tasbihSchema } from '@/lib/adhkar';
import { dhikrSessionSchema } from '@/lib/adhkar/records';
import { excusedPeriodSchema } from '@/lib/excused';
import { khatmaPlanSchema, pageEntrySchema } from '@/lib/khatma/records';
import { savedLocationSchema } from '@/lib/location';
import {
  covenantSchema,
  deedEntrySchema,
  reviewDraftsSchema,
  weeklyReviewSchema,
} from '@/lib/muhasaba/records';
import { prayerLogSchema } from '@/lib/prayer-log';
import { instantSchema } from '@/lib/records/record-fields';
import { settingsSchema } from '@/lib/settings';
import { usageSchema } from '@/lib/usage';

export const BACKUP_APP_ID = 'deemah';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

export const backupSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  version: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: instantSchema,
  settings: settingsSchema,
  location: savedLocationSchema.nullable(),
  usage: usageSchema,
  tasbih: tasbihSchema,
  prayerLogs: z.array(prayerLogSchema),
  excusedPeriods: z.array(excusedPeriodSchema),
  dhikrSessions: z.array(dhikrSessionSchema),
  khatmaPlans: z.array(khatmaPlanSchema),
  pageEntries: z.array(pageEntrySchema),
  // The muhasaba sections are empty if the user left them out.
  covenants: z.array(covenantSchema),
  deedEntries: z.array(deedEntrySchema),
  weeklyReviews: z.array(weeklyReviewSchema),
  reviewDrafts: reviewDraftsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

export const RECORD_SECTION_NAMES = [
  'prayerLogs',
  'excusedPeriods',
  'dhikrSessions',
  'khatmaPlans',
  'pageEntries',
  'covenants',
  'deedEntries',
  'weeklyReviews',
] as const;

export type RecordSectionName = (typeof RECORD_SECTION_NAMES)[number];

/** Includes tombstones. */
export function countRecords(sections: Record<RecordSectionName, unknown[]>): number {
  return RECORD_SECTION_NAMES.reduce((count, name) => count + sections[name].length, 0);
}

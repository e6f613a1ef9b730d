import type { Backup, RecordSectionName } from '@/lib/backup';

import { dhikrSessionStore } from '../dhikr-session-store';
import { excusedPeriodStore } from '../excused-period-store';
import { khatmaPlanStore, pageEntryStore } from '../khatma-store';
import { locationStore } from '../location-store';
import { covenantStore, deedEntryStore, weeklyReviewStore } from '../muhasaba-store';
import type { RecordStore } from '../persistence';
import { prayerLogStore } from '../prayer-log-store';
import { reviewDraftStore } from '../review-draft-store';
import { settingsStore } from '../settings-store';
import { tasbihStore } from '../tasbih-store';
import { usageStore } from '../usage-store';

export type SectionRecords = { [Name in RecordSectionName]: Backup[Name][number] };

export const RECORD_STORES: { [Name in RecordSectionName]: RecordStore<SectionRecords[Name]> } = {
  prayerLogs: prayerLogStore,
  excusedPeriods: excusedPeriodStore,
  dhikrSessions: dhikrSessionStore,
  khatmaPlans: khatmaPlanStore,
  pageEntries: pageEntryStore,
  covenants: covenantStore,
  deedEntries: deedEntryStore,
  weeklyReviews: weeklyReviewStore,
};

/** Loads everything that a backup holds. Resolves to false if any key could not be read. */
export async function loadBackupStores(): Promise<boolean> {
  const results = await Promise.all(
    [settingsStore, locationStore, usageStore, tasbihStore, reviewDraftStore].map((store) => store.load()),
  );
  // One store at a time, so that parsing stays within one time slice a frame.
  for (const store of Object.values(RECORD_STORES)) results.push(await store.loadAll());
  return results.every(Boolean);
}

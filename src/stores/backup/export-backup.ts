import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type Backup, type RecordSectionName } from '@/lib/backup';
import { getLocalDate } from '@/lib/time';
import { getServices } from '@/services';

import { getSavedTimeZone, useLocationStore } from '../location-store';
import { useReviewDraftStore } from '../review-draft-store';
import { useSettingsStore } from '../settings-store';
import { useTasbihStore } from '../tasbih-store';
import { useUsageStore } from '../usage-store';
import { loadBackupStores, RECORD_STORES, type SectionRecords } from './backup-stores';

export type ExportFailure = 'unread' | 'notShared';

/** Returns the section's records with their tombstones, which carry deletions to another phone. */
function listRecords<Name extends RecordSectionName>(name: Name): SectionRecords[Name][] {
  const { partitions } = RECORD_STORES[name].useStore.getState();
  return Object.keys(partitions)
    .sort()
    .flatMap((id) => Object.values(partitions[id] ?? {}));
}

function createBackup(includesMuhasaba: boolean): Backup {
  return {
    app: BACKUP_APP_ID,
    version: BACKUP_FORMAT_VERSION,
    exportedAt: Date.now(),
    settings: useSettingsStore.getState(),
    location: useLocationStore.getState().location,
    usage: useUsageStore.getState(),
    tasbih: useTasbihStore.getState(),
    prayerLogs: listRecords('prayerLogs'),
    excusedPeriods: listRecords('excusedPeriods'),
    dhikrSessions: listRecords('dhikrSessions'),
    khatmaPlans: listRecords('khatmaPlans'),
    pageEntries: listRecords('pageEntries'),
    covenants: includesMuhasaba ? listRecords('covenants') : [],
    deedEntries: includesMuhasaba ? listRecords('deedEntries') : [],
    weeklyReviews: includesMuhasaba ? listRecords('weeklyReviews') : [],
    reviewDrafts: includesMuhasaba ? useReviewDraftStore.getState().drafts : {},
  };
}

/** Opens the share sheet with a complete backup. Resolves to the reason if none was offered. */
export async function exportBackup({
  includesMuhasaba,
}: {
  includesMuhasaba: boolean;
}): Promise<ExportFailure | null> {
  if (!(await loadBackupStores())) return 'unread';
  const backup = createBackup(includesMuhasaba);
  const date = getLocalDate(backup.exportedAt, getSavedTimeZone());
  try {
    await getServices().files.shareJsonFile(`deemah-backup-${date}.json`, JSON.stringify(backup));
    return null;
  } catch {
    return 'notShared';
  }
}

import {
  MAX_BACKUP_MEGABYTES,
  mergePreferences,
  parseBackup,
  type Backup,
  type BackupResult,
} from '@/lib/backup';
import { listPeriodCorrections } from '@/lib/excused';
import { getMonth } from '@/lib/time';
import { mergeUsage } from '@/lib/usage';
import { getServices } from '@/services';
import type { PickedFile } from '@/services/files';

import { excusedPeriodStore, getExcusedPeriods } from '../excused-period-store';
import { reconcileKhatmaPlans } from '../khatma-store';
import { locationStore, useLocationStore } from '../location-store';
import { weeklyReviewStore } from '../muhasaba-store';
import { flushWrites } from '../persistence';
import { saveReviewDraft, useReviewDraftStore } from '../review-draft-store';
import { settingsStore, useSettingsStore } from '../settings-store';
import { tasbihStore, useTasbihStore } from '../tasbih-store';
import { usageStore, useUsageStore } from '../usage-store';
import { loadBackupStores } from './backup-stores';
import { mergeRecords } from './merge-records';
import { createProgressReporter, type ProgressListener } from './progress-reporter';

export type ImportFailure = 'unread' | 'unsaved';

let previousImport: Promise<unknown> = Promise.resolve();

/** Lets the user pick a file and validates it, changing nothing. Resolves to null if the user cancels. */
export async function pickBackup(onProgress?: ProgressListener): Promise<BackupResult | null> {
  let file: PickedFile | null = null;
  try {
    file = await getServices().files.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) return { error: { cause: 'tooLarge' } };
    return await parseBackup(await file.readText(), createProgressReporter(onProgress));
  } catch {
    return { error: { cause: 'unreadable' } };
  } finally {
    file?.release();
  }
}

/** Keeps the higher total of each phrase. A phone that has counted nothing also takes the phrase and target. */
function mergeTasbih({ tasbih }: Backup): void {
  const totals: Record<string, number> = { ...useTasbihStore.getState().totals };
  const isUnused = Object.keys(totals).length === 0;
  for (const [id, total] of Object.entries(tasbih.totals)) totals[id] = Math.max(total, totals[id] ?? 0);
  tasbihStore.save(isUnused ? tasbih : { totals });
}

/** Adds each draft unless this phone has its own, or saved that week's review after the export. */
function mergeReviewDrafts({ reviewDrafts, exportedAt }: Backup): void {
  const { partitions } = weeklyReviewStore.useStore.getState();
  for (const [weekStart, draft] of Object.entries(reviewDrafts)) {
    const savedAt = partitions[getMonth(weekStart)]?.[weekStart]?.savedAt ?? 0;
    if (savedAt <= exportedAt && !useReviewDraftStore.getState().drafts[weekStart])
      saveReviewDraft(weekStart, draft);
  }
}

async function mergeBackup(backup: Backup, onProgress?: ProgressListener): Promise<ImportFailure | null> {
  if (!(await loadBackupStores())) return 'unread';
  await mergeRecords(backup, onProgress);
  mergeTasbih(backup);
  mergeReviewDrafts(backup);
  usageStore.save(mergeUsage(useUsageStore.getState(), backup.usage));
  const { settings, location } = mergePreferences(
    { settings: useSettingsStore.getState(), location: useLocationStore.getState().location },
    backup,
  );
  settingsStore.save(settings);
  locationStore.save({ location });
  for (const period of listPeriodCorrections(getExcusedPeriods())) excusedPeriodStore.save(period);
  await reconcileKhatmaPlans();
  return (await flushWrites()) ? null : 'unsaved';
}

/**
 * Merges `backup` into the local data; the newer of two records wins. Each key is written whole and the merge
 * is idempotent, so an interrupted import loses nothing and can be repeated.
 */
export function importBackup(backup: Backup, onProgress?: ProgressListener): Promise<ImportFailure | null> {
  const result = previousImport.then(() => mergeBackup(backup, onProgress));
  previousImport = result.catch(() => undefined);
  return result;
}

/** Resolves once no import is in progress. An import continues after its screen is unmounted. */
export async function waitForImports(): Promise<void> {
  await previousImport;
}

import type { DayCovenant, Reflections } from '@/lib/muhasaba';
import {
  type Covenant,
  covenantSchema,
  type DeedEntry,
  deedEntrySchema,
  type WeeklyReview,
  weeklyReviewSchema,
} from '@/lib/muhasaba/records';
import { getActiveRecord, listActiveRecords } from '@/lib/records';
import { addDays, DAYS_PER_WEEK, getMonth, getWeekStart, listMonths, type LocalDate } from '@/lib/time';
import { getServices } from '@/services';

import { createRecordStore, flushWrites } from './persistence';
import { deleteReviewDraft } from './review-draft-store';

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

/** Reads the entries and reviews of the week of `today` and the next week. Resolves to false if a read failed. */
export async function loadMuhasabaRecords(today: LocalDate): Promise<boolean> {
  const months = listMonths(getWeekStart(today), addDays(today, DAYS_PER_WEEK));
  const results = await Promise.all([deedEntryStore.load(months), weeklyReviewStore.load(months)]);
  return results.every(Boolean);
}

/** Requires the month of `date` to be loaded. */
export function hasDeedEntries(date: LocalDate): boolean {
  const partition = deedEntryStore.useStore.getState().partitions[getMonth(date)];
  return listActiveRecords(partition).some((entry) => entry.date === date);
}

/** Requires the month of `weekStart` to be loaded. */
export function hasWeeklyReview(weekStart: LocalDate): boolean {
  const partition = weeklyReviewStore.useStore.getState().partitions[getMonth(weekStart)];
  return getActiveRecord(partition, weekStart) !== undefined;
}

/** Confirms `covenant`. One that is already confirmed keeps its first confirmation time. */
export function confirmCovenant(covenant: DayCovenant): void {
  covenantStore.save({ ...covenant, confirmedAt: covenant.confirmedAt ?? Date.now() });
}

export function addDeedEntry(fields: Pick<DeedEntry, 'date' | 'kind' | 'catalogId' | 'text'>): DeedEntry {
  const now = Date.now();
  const entry = { ...fields, id: getServices().system.createId(), createdAt: now, updatedAt: now };
  deedEntryStore.save(entry);
  return entry;
}

/** Leaves a tombstone without the text or the catalogue id. Saving `entry` again restores it. */
export function deleteDeedEntry(entry: DeedEntry): void {
  deedEntryStore.save({ ...entry, catalogId: null, text: '', isDeleted: true });
}

/** Saves the review and deletes its draft. Resolves to false, with the draft kept, if the write failed. */
export async function saveWeeklyReview(weekStart: LocalDate, reflections: Reflections): Promise<boolean> {
  weeklyReviewStore.save({ weekStart, ...reflections, savedAt: Date.now() });
  const isStored = await flushWrites();
  if (isStored) deleteReviewDraft(weekStart);
  return isStored;
}

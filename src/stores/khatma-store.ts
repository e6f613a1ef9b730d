import { findActivePlan, listCatchUpDates, listPlanCorrections, reconcilePlan } from '@/lib/khatma';
import { khatmaPlanSchema, pageEntrySchema, type KhatmaPlan, type PageEntry } from '@/lib/khatma/records';
import { listActiveRecords } from '@/lib/records';
import type { LocalDate } from '@/lib/time';

import { getExcusedPeriods } from './excused-period-store';
import { createRecordStore, getLoadState, SINGLE_PARTITION_ID } from './persistence';

export const khatmaPlanStore = createRecordStore<KhatmaPlan>({
  name: 'khatma-plans',
  schema: khatmaPlanSchema,
  getKey: (plan) => plan.id,
  getPartitionId: () => SINGLE_PARTITION_ID,
});

export const pageEntryStore = createRecordStore<PageEntry>({
  name: 'page-entries',
  schema: pageEntrySchema,
  getKey: (entry) => entry.id,
  getPartitionId: (entry) => entry.planId,
});

export const usePageEntryStore = pageEntryStore.useStore;

export function getKhatmaPlans(): KhatmaPlan[] {
  return listActiveRecords(khatmaPlanStore.useStore.getState().partitions[SINGLE_PARTITION_ID]);
}

export function getPageEntries(planId: string): PageEntry[] {
  return listActiveRecords(pageEntryStore.useStore.getState().partitions[planId]);
}

function areEntriesLoaded(planId: string): boolean {
  return getLoadState(pageEntryStore.useStore.getState(), [planId]) === 'loaded';
}

/** Completes or reopens the plan `planId` to match its entries, which must be loaded. */
export function reconcileKhatmaPlan(planId: string): void {
  const plans = getKhatmaPlans();
  const plan = plans.find(({ id }) => id === planId);
  if (!plan) return;
  const canBeActive = (findActivePlan(plans) ?? plan) === plan;
  const reconciledPlan = reconcilePlan(plan, getPageEntries(planId), canBeActive);
  if (reconciledPlan !== plan) khatmaPlanStore.save(reconciledPlan);
}

/** Loads the plans and the entries of the active one. Resolves to false if a read failed. */
export async function loadActiveKhatma(): Promise<boolean> {
  if (!(await khatmaPlanStore.load([SINGLE_PARTITION_ID]))) return false;
  const plan = findActivePlan(getKhatmaPlans());
  if (!plan) return true;
  if (!(await pageEntryStore.load([plan.id]))) return false;
  // An entry and its plan are separate writes, and the process can end between them.
  reconcileKhatmaPlan(plan.id);
  return true;
}

/**
 * Returns those of the `dayCount` dates from `today` on which the catch-up reminder is due if nothing more
 * is read. Empty until `loadActiveKhatma` has succeeded. Ignores `settings.reminders.khatmaCatchUp`.
 */
export function listKhatmaCatchUpDates(today: LocalDate, dayCount: number): LocalDate[] {
  const plan = findActivePlan(getKhatmaPlans());
  if (!plan || !areEntriesLoaded(plan.id)) return [];
  const entries = getPageEntries(plan.id);
  return listCatchUpDates({ plan, entries, excusedPeriods: getExcusedPeriods(), today, dayCount });
}

/** Makes every plan match its entries and leaves at most one active. Changes nothing if a read fails. */
export async function reconcileKhatmaPlans(): Promise<void> {
  const loadResults = await Promise.all([khatmaPlanStore.loadAll(), pageEntryStore.loadAll()]);
  if (loadResults.includes(false)) return;
  for (const plan of listPlanCorrections(getKhatmaPlans(), getPageEntries)) khatmaPlanStore.save(plan);
}

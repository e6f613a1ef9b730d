import {
  calculatePace,
  extendSchedule,
  findActivePlan,
  findLastEntryDate,
  type KhatmaPlan,
  type PageEntry,
} from '@/lib/khatma';
import type { LocalDate } from '@/lib/time';
import { getServices } from '@/services';

import {
  getPageEntries,
  getKhatmaPlans,
  khatmaPlanStore,
  pageEntryStore,
  reconcileKhatmaPlan,
} from './khatma-store';
import type { RecordDraft } from './persistence';

// Every action requires the plans to be loaded, and the entries of the plan that it changes.

/** Returns `today`, or the plan's start date if westward travel has made that later. */
function clampToStartDate(plan: KhatmaPlan, today: LocalDate): LocalDate {
  return today > plan.startDate ? today : plan.startDate;
}

/** Does nothing while another plan is active. */
export function startPlan(plan: Pick<KhatmaPlan, 'startDate' | 'days' | 'juzBoundaries'>): void {
  if (findActivePlan(getKhatmaPlans())) return;
  khatmaPlanStore.save({ ...plan, id: getServices().system.createId(), state: 'active', closedDate: null });
}

export function extendPlan(plan: KhatmaPlan, dayCount: number, today: LocalDate): void {
  khatmaPlanStore.save(extendSchedule(plan, dayCount, today));
}

export function abandonPlan(plan: KhatmaPlan, today: LocalDate): void {
  const closedDate = findLastEntryDate(getPageEntries(plan.id), clampToStartDate(plan, today));
  khatmaPlanStore.save({ ...plan, state: 'abandoned', closedDate });
}

/** Makes an abandoned plan active again. Does nothing while another plan is active. */
export function resumePlan(plan: KhatmaPlan, today: LocalDate): void {
  if (findActivePlan(getKhatmaPlans())) return;
  khatmaPlanStore.save({ ...plan, state: 'active', closedDate: null, baselineDate: today });
}

/** Inserts, replaces or deletes an entry, then completes or reopens its plan accordingly. */
export function saveEntry(entry: RecordDraft<PageEntry>): void {
  pageEntryStore.save(entry);
  reconcileKhatmaPlan(entry.planId);
}

export function logPages(plan: KhatmaPlan, pageCount: number, today: LocalDate): RecordDraft<PageEntry> {
  const entry = {
    id: getServices().system.createId(),
    planId: plan.id,
    date: clampToStartDate(plan, today),
    pages: pageCount,
    createdAt: Date.now(),
  };
  saveEntry(entry);
  return entry;
}

/** Logs the unread part of today's portion. Returns undefined if there is none, as on a repeated tap. */
export function logPortion(plan: KhatmaPlan, today: LocalDate): RecordDraft<PageEntry> | undefined {
  const { unreadPageCount } = calculatePace(plan, getPageEntries(plan.id), today).portion;
  return unreadPageCount > 0 ? logPages(plan, unreadPageCount, today) : undefined;
}

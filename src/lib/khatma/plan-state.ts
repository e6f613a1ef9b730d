import { countPagesRead, findLastEntryDate } from './entries';
import { findActivePlan, sortPlansNewestFirst } from './plan-queries';
import { MUSHAF_PAGE_COUNT, type KhatmaPlan, type PageEntry } from './records';

function deriveState(plan: KhatmaPlan, pagesRead: number, canBeActive: boolean): KhatmaPlan['state'] {
  if (pagesRead === MUSHAF_PAGE_COUNT) return 'completed';
  return plan.state !== 'abandoned' && canBeActive ? 'active' : 'abandoned';
}

/**
 * Returns `plan` with the `state` and `closedDate` that `entries` imply, or the same object if it has them.
 * An unfinished plan is abandoned when `canBeActive` is false. `closedDate` is never before the last entry.
 */
export function reconcilePlan(
  plan: KhatmaPlan,
  entries: readonly PageEntry[],
  canBeActive: boolean,
): KhatmaPlan {
  const state = deriveState(plan, countPagesRead(entries), canBeActive);
  const closedDate =
    state === 'active' ? null : findLastEntryDate(entries, plan.closedDate ?? plan.startDate);
  return state === plan.state && closedDate === plan.closedDate ? plan : { ...plan, state, closedDate };
}

/**
 * Returns the plans that must change for all to match their entries with at most one active.
 * The newest active plan takes precedence over older ones and over any plan that would reopen.
 */
export function listPlanCorrections(
  plans: readonly KhatmaPlan[],
  getPageEntries: (planId: string) => readonly PageEntry[],
): KhatmaPlan[] {
  const candidates = sortPlansNewestFirst(plans).filter(
    (plan) => reconcilePlan(plan, getPageEntries(plan.id), true).state === 'active',
  );
  const activePlan = findActivePlan(candidates) ?? candidates[0];
  return plans.flatMap((plan) => {
    const reconciledPlan = reconcilePlan(plan, getPageEntries(plan.id), plan === activePlan);
    return reconciledPlan === plan ? [] : [reconciledPlan];
  });
}

import type { LocalDate } from '@/lib/time';

import type { KhatmaPlan } from './records';

export function findActivePlan(plans: readonly KhatmaPlan[]): KhatmaPlan | undefined {
  return plans.find((plan) => plan.state === 'active');
}

/** Returns the active plan or, without one, the plan that was closed last if it is completed. */
export function findCurrentPlan(plans: readonly KhatmaPlan[]): KhatmaPlan | undefined {
  const activePlan = findActivePlan(plans);
  if (activePlan) return activePlan;
  const [lastClosedPlan] = [...plans].sort(
    (first, second) =>
      Date.parse(second.closedDate ?? second.startDate) - Date.parse(first.closedDate ?? first.startDate) ||
      second.updatedAt - first.updatedAt,
  );
  return lastClosedPlan?.state === 'completed' ? lastClosedPlan : undefined;
}

/** Sorts by start date, then by the last change. */
export function sortPlansNewestFirst(plans: readonly KhatmaPlan[]): KhatmaPlan[] {
  return [...plans].sort(
    (first, second) =>
      Date.parse(second.startDate) - Date.parse(first.startDate) || second.updatedAt - first.updatedAt,
  );
}

/** Returns whether `plan` can have an entry from `firstDate` to `lastDate`, inclusive. */
export function overlapsDateRange(plan: KhatmaPlan, firstDate: LocalDate, lastDate: LocalDate): boolean {
  return plan.startDate <= lastDate && (plan.closedDate === null || plan.closedDate >= firstDate);
}

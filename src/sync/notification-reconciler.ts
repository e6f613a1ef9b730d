import { shallow } from 'zustand/shallow';

import {
  diffNotifications,
  listOverdueIds,
  MAX_DELIVERY_DELAY_MS,
  planNotifications,
  type PlannerInput,
} from '@/lib/notifications';
import { getPrayerLogKey } from '@/lib/prayer-log';
import { listUpcomingPrayers, type PrayerSchedule } from '@/lib/prayer-times';
import { getLocalDate, HOUR_MS } from '@/lib/time';
import { getServices } from '@/services';
import { getExcusedPeriods } from '@/stores/excused-period-store';
import { getFormatter } from '@/stores/formatter';
import { useNotificationStore } from '@/stores/notification-store';
import { selectPrayerLog, usePrayerLogStore } from '@/stores/prayer-log-store';
import { getPrayerSchedule } from '@/stores/prayer-schedule';
import { useSettingsStore } from '@/stores/settings-store';

import { createNotificationRequest, getNotificationLabels } from './notification-content';
import { listReminderDates, loadReminderRecords } from './notification-reminders';

/** A log made longer than this before its prayer is from a date that repeats after crossing the date line. */
const MAX_LOG_LEAD_MS = 12 * HOUR_MS;

/** The values from which the pending notifications were computed; null when unknown. */
let appliedDependencies: unknown[] | null = null;

async function loadPlannerInput(schedule: PrayerSchedule): Promise<PlannerInput> {
  const today = getLocalDate(Date.now(), schedule.tz);
  const loadResults = await loadReminderRecords(today);
  const hasFailedRead = [...loadResults.values()].includes(false);
  const pending = hasFailedRead ? await getServices().notifications.listPending() : [];

  const now = Date.now();
  const { adhanOn, reminderLeadMinutes } = useSettingsStore.getState();
  const { partitions } = usePrayerLogStore.getState();
  return {
    schedule,
    now,
    adhanOn,
    reminderLeadMinutes,
    excusedPeriods: getExcusedPeriods(),
    loggedPrayerKeys: listUpcomingPrayers(schedule, now - MAX_DELIVERY_DELAY_MS, 1)
      .filter((ref) => (selectPrayerLog(partitions, ref)?.loggedAt ?? 0) > ref.instant - MAX_LOG_LEAD_MS)
      .map(getPrayerLogKey),
    reminderDates: listReminderDates(
      loadResults,
      today,
      pending.map(({ id }) => id),
    ),
  };
}

/** The next prayer stands for the time, so the plan advances five times a day while the app stays open. */
function listDependencies({ schedule, now, ...records }: PlannerInput): unknown[] {
  const [nextPrayer] = listUpcomingPrayers(schedule, now, 1);
  const { access } = useNotificationStore.getState();
  return [schedule, nextPrayer?.instant, JSON.stringify(records), getFormatter(), access];
}

async function applyPlan(input: PlannerInput): Promise<void> {
  const { notifications } = getServices();
  const requests = planNotifications(input).map(createNotificationRequest);
  await notifications.setLabels(getNotificationLabels());
  const pending = await notifications.listPending();
  const { idsToCancel, requestsToSchedule } = diffNotifications(
    pending,
    requests,
    Date.now(),
    listOverdueIds(input),
  );

  // Cancelling first keeps the count within iOS's limit. One failed call must not stop the others.
  const results = [
    ...(await Promise.allSettled(idsToCancel.map(notifications.cancel))),
    ...(await Promise.allSettled(requestsToSchedule.map(notifications.schedule))),
  ];
  useNotificationStore.setState({ scheduled: requests });
  const failure = results.find((result) => result.status === 'rejected');
  // Scheduling is attempted without permission too, so that alerts resume as soon as it is granted in the
  // system settings. iOS may refuse then; the permission is a dependency, so granting it repeats the calls.
  if (failure && useNotificationStore.getState().access?.permission === 'granted') throw failure.reason;
}

async function removeNotifications(): Promise<void> {
  await getServices().notifications.removeAll();
  useNotificationStore.setState({ scheduled: [] });
}

/** Makes the next `reconcileNotifications` compare the plan with the OS even if no dependency has changed. */
export function invalidateNotificationPlan(): void {
  appliedDependencies = null;
}

/**
 * Schedules and cancels the difference between the plan and the pending notifications. Requires hydrated
 * stores, and calls must not overlap. Rejects when a native call fails; the next call retries.
 */
export async function reconcileNotifications(): Promise<void> {
  const schedule = getPrayerSchedule();
  const input = schedule && (await loadPlannerInput(schedule));
  const dependencies = input ? listDependencies(input) : [];
  if (shallow(dependencies, appliedDependencies)) return;

  appliedDependencies = null;
  await (input ? applyPlan(input) : removeNotifications());
  appliedDependencies = dependencies;
}

import { findOngoingPeriod, isPrayerExcused, type ExcusedPeriod } from '@/lib/excused';
import { getPrayerLogKey } from '@/lib/prayer-log';
import { listUpcomingPrayers, type PrayerOccurrence, type PrayerSchedule } from '@/lib/prayer-times';
import type { Settings } from '@/lib/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, type LocalDate } from '@/lib/time';

import {
  getPrayerNotificationId,
  getReminderId,
  REMINDER_KINDS,
  type PlannedNotification,
  type ReminderKind,
} from './planned-notification';
import { getReminderInstant } from './reminder-times';

/** Adhan alerts within this many days take precedence over reminders, which are planned no further ahead. */
export const PRIORITY_DAY_COUNT = 8;
const MAX_ADHAN_DAY_COUNT = 12;
/** iOS keeps 64 pending notifications. One is reserved for the renewal notice and one for the test alert. */
const MAX_ALERT_COUNT = 62;
const RENEWAL_DELAY_MS = 5 * MINUTE_MS;
/** Android delivers an inexact alarm up to an hour late. */
export const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export type PlannerInput = Pick<Settings, 'adhanOn' | 'reminderLeadMinutes'> & {
  schedule: PrayerSchedule;
  now: number;
  excusedPeriods: readonly ExcusedPeriod[];
  /** The `getPrayerLogKey` of each logged prayer whose time is after `now - MAX_DELIVERY_DELAY_MS`. */
  loggedPrayerKeys: readonly string[];
  /** The dates on which each reminder is due. */
  reminderDates: Partial<Record<ReminderKind, readonly LocalDate[]>>;
};

function sortByInstant(notifications: PlannedNotification[]): PlannedNotification[] {
  return notifications.sort((first, second) => first.instant - second.instant);
}

function omitExcusedAndLogged(prayers: PrayerOccurrence[], input: PlannerInput): PrayerOccurrence[] {
  return prayers.filter(
    (ref) =>
      !isPrayerExcused(input.excusedPeriods, ref) && !input.loggedPrayerKeys.includes(getPrayerLogKey(ref)),
  );
}

function listAdhanAlerts(prayers: PrayerOccurrence[], { adhanOn }: PlannerInput): PlannedNotification[] {
  return prayers
    .filter(({ prayer }) => adhanOn[prayer])
    .map(({ instant, ...ref }) => ({
      id: getPrayerNotificationId('adhan', ref),
      kind: 'adhan',
      instant,
      ref,
    }));
}

function listPrayerReminders(prayers: PrayerOccurrence[], input: PlannerInput): PlannedNotification[] {
  return prayers.flatMap(({ instant, ...ref }) => {
    const leadMinutes = input.reminderLeadMinutes[ref.prayer];
    if (leadMinutes === 0) return [];
    const id = getPrayerNotificationId('beforePrayer', ref);
    return { id, kind: 'beforePrayer', instant: instant - leadMinutes * MINUTE_MS, ref, leadMinutes };
  });
}

function listDailyReminders({ reminderDates, schedule }: PlannerInput): PlannedNotification[] {
  return REMINDER_KINDS.flatMap((kind) =>
    (reminderDates[kind] ?? []).map((date) => ({
      id: getReminderId(kind, date),
      kind,
      instant: getReminderInstant(kind, date, schedule),
    })),
  );
}

/**
 * Returns every local notification that should be pending at `input.now`, in chronological order. Capacity
 * goes to the adhan alerts of `PRIORITY_DAY_COUNT` days, then to the nearest reminders, then to later adhan
 * alerts. A renewal notice follows the last one, unless that is the last prayer before an ongoing excused period.
 */
export function planNotifications(input: PlannerInput): PlannedNotification[] {
  const { schedule, now, excusedPeriods } = input;
  const priorityEnd = now + PRIORITY_DAY_COUNT * DAY_MS;
  const hasPriority = ({ instant }: PlannedNotification): boolean => instant > now && instant <= priorityEnd;

  const prayers = omitExcusedAndLogged(listUpcomingPrayers(schedule, now, MAX_ADHAN_DAY_COUNT), input);
  const adhanAlerts = listAdhanAlerts(prayers, input);
  const reminders = sortByInstant([...listPrayerReminders(prayers, input), ...listDailyReminders(input)]);
  const plan = sortByInstant(
    [
      ...adhanAlerts.filter(hasPriority),
      ...reminders.filter(hasPriority),
      ...adhanAlerts.filter((alert) => !hasPriority(alert)),
    ].slice(0, MAX_ALERT_COUNT),
  );

  const lastAlert = plan.at(-1);
  if (!lastAlert || ('ref' in lastAlert && findOngoingPeriod(excusedPeriods))) return plan;
  return [...plan, { id: 'renewal', kind: 'renewal', instant: lastAlert.instant + RENEWAL_DELAY_MS }];
}

/** Returns the notifications that became due within `MAX_DELIVERY_DELAY_MS` and still apply at `input.now`. */
export function listOverdueIds(input: PlannerInput): string[] {
  const { schedule, now } = input;
  const startInstant = now - MAX_DELIVERY_DELAY_MS;
  const prayers = omitExcusedAndLogged(listUpcomingPrayers(schedule, startInstant, 1), input);
  const upcomingPrayers = prayers.filter(({ instant }) => instant > now);
  return [
    ...listAdhanAlerts(prayers, input),
    ...listPrayerReminders(upcomingPrayers, input),
    ...listDailyReminders(input),
  ]
    .filter(({ instant }) => instant > startInstant && instant <= now)
    .map(({ id }) => id);
}

import { calculateSetProgress } from '@/lib/adhkar';
import type { DhikrSession } from '@/lib/adhkar/records';
import {
  getReminderId,
  type PlannerInput,
  PRIORITY_DAY_COUNT,
  REMINDER_KINDS,
  type ReminderKind,
} from '@/lib/notifications';
import { addDays, getLocalDate, getWeekStart, isFriday, listDates, type LocalDate } from '@/lib/time';
import {
  dhikrSessionStore,
  isAdhkarSetComplete,
  loadAdhkarSessions,
  selectCounts,
} from '@/stores/dhikr-session-store';
import {
  khatmaPlanStore,
  listKhatmaCatchUpDates,
  loadActiveKhatma,
  pageEntryStore,
} from '@/stores/khatma-store';
import { getSavedTimeZone } from '@/stores/location-store';
import {
  deedEntryStore,
  hasDeedEntries,
  hasWeeklyReview,
  loadMuhasabaRecords,
  weeklyReviewStore,
} from '@/stores/muhasaba-store';
import type { RecordStoreState } from '@/stores/persistence';
import { useSettingsStore } from '@/stores/settings-store';

import { subscribeToRecords } from './record-subscription';
import { combineStopFunctions } from './stop-functions';

type ReminderSource = {
  load: (today: LocalDate) => Promise<boolean>;
  /** Returns those of `dates`, which start at `today`, on which the reminder is due. */
  listDueDates: (dates: LocalDate[], today: LocalDate) => LocalDate[];
};

/** Whether each enabled reminder's records were read. A reminder that is turned off is absent. */
type ReminderLoadResults = Map<ReminderKind, boolean>;

const REMINDER_SOURCES: Record<ReminderKind, ReminderSource> = {
  morningAdhkar: {
    load: loadAdhkarSessions,
    listDueDates: (dates) => dates.filter((date) => !isAdhkarSetComplete(date, 'morning')),
  },
  eveningAdhkar: {
    load: loadAdhkarSessions,
    listDueDates: (dates) => dates.filter((date) => !isAdhkarSetComplete(date, 'evening')),
  },
  khatmaCatchUp: {
    load: loadActiveKhatma,
    listDueDates: (dates, today) => listKhatmaCatchUpDates(today, dates.length),
  },
  eveningLog: {
    load: loadMuhasabaRecords,
    listDueDates: (dates) => dates.filter((date) => !hasDeedEntries(date)),
  },
  fridayReview: {
    load: loadMuhasabaRecords,
    listDueDates: (dates) => dates.filter((date) => isFriday(date) && !hasWeeklyReview(getWeekStart(date))),
  },
};

type SessionState = RecordStoreState<DhikrSession>;

function hasSetCompletionChanged(state: SessionState, previousState: SessionState): boolean {
  const date = getLocalDate(Date.now(), getSavedTimeZone());
  return (['morning', 'evening'] as const).some((category) => {
    const set = { date, category };
    const isComplete = (sessions: SessionState): boolean =>
      calculateSetProgress(set, selectCounts(sessions, set)).isComplete;
    return isComplete(state) !== isComplete(previousState);
  });
}

/** Calls `listener` when a record that `listReminderDates` reads has changed. Returns the unsubscribe function. */
export function subscribeToReminderRecords(listener: () => void): () => void {
  return combineStopFunctions([
    ...[khatmaPlanStore, pageEntryStore, deedEntryStore, weeklyReviewStore].map((store) =>
      subscribeToRecords(store, listener),
    ),
    // The counter changes this store on every tap.
    dhikrSessionStore.useStore.subscribe((state, previousState) => {
      if (hasSetCompletionChanged(state, previousState)) listener();
    }),
  ]);
}

export async function loadReminderRecords(today: LocalDate): Promise<ReminderLoadResults> {
  const { reminders } = useSettingsStore.getState();
  const results: ReminderLoadResults = new Map();
  for (const kind of REMINDER_KINDS) {
    if (reminders[kind]) results.set(kind, await REMINDER_SOURCES[kind].load(today));
  }
  return results;
}

/** A reminder whose records could not be read keeps the dates that it has in `pendingIds`. */
export function listReminderDates(
  loadResults: ReminderLoadResults,
  today: LocalDate,
  pendingIds: readonly string[],
): PlannerInput['reminderDates'] {
  const dates = listDates(today, addDays(today, PRIORITY_DAY_COUNT));
  return Object.fromEntries(
    [...loadResults].map(([kind, isLoaded]) => [
      kind,
      isLoaded
        ? REMINDER_SOURCES[kind].listDueDates(dates, today)
        : dates.filter((date) => pendingIds.includes(getReminderId(kind, date))),
    ]),
  );
}

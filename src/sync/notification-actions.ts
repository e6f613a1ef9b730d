import { parseAdhanId } from '@/lib/notifications';
import { getPrayerLogKey } from '@/lib/prayer-log';
import type { PrayerRef } from '@/lib/prayer-times';
import { getMonth } from '@/lib/time';
import { getServices } from '@/services';
import type { NotificationResponse, PrayerAction } from '@/services/notifications';
import { getFormatter } from '@/stores/formatter';
import { flushWrites } from '@/stores/persistence';
import { logPrayer, prayerLogStore, usePrayerLogStore } from '@/stores/prayer-log-store';
import { getPrayerSchedule } from '@/stores/prayer-schedule';
import { showToast } from '@/stores/toast-store';

type QueuedAction = NotificationResponse & { ref: PrayerRef; action: PrayerAction };

/** Actions that are not stored yet, by notification id. One stays here while storage is failing. */
const queuedActions = new Map<string, QueuedAction>();

/** Queues the action of an adhan alert. Any other response is ignored. */
export function queuePrayerAction(response: NotificationResponse): void {
  const { id, action } = response;
  const ref = parseAdhanId(id);
  if (ref && action) queuedActions.set(id, { ...response, ref, action });
}

function applyAction({ ref, action, deliveredAt, opensApp }: QueuedAction): void {
  const schedule = getPrayerSchedule();
  const log = usePrayerLogStore.getState().partitions[getMonth(ref.date)]?.[getPrayerLogKey(ref)];
  // A log or tombstone that is newer than the alert is either this action, reported again, or a later choice.
  if (!schedule || (log && log.updatedAt >= deliveredAt)) return;

  // The alert may be older than the backfill limit, or its prayer may have been moved later since.
  if (!logPrayer(ref, action)) logPrayer(ref, action, schedule.getTimes(ref.date)[ref.prayer]);
  if (!opensApp) return;
  const { t, formatPrayerName } = getFormatter();
  // Friday's noon prayer is Jumu'ah only at the mosque.
  const prayer = action === 'mosque' ? formatPrayerName(ref) : t(`prayers.names.${ref.prayer}`);
  showToast({ message: t(`notifications.logged.${action}`, { prayer }) });
}

/** Logs the queued actions and dismisses the alert of each one that is stored. Requires hydrated stores. */
export async function applyQueuedActions(): Promise<void> {
  for (const [id, queuedAction] of queuedActions) {
    if (!(await prayerLogStore.load([getMonth(queuedAction.ref.date)]))) continue;
    applyAction(queuedAction);
    if (!(await flushWrites())) continue;
    queuedActions.delete(id);
    await getServices().notifications.dismiss(id);
  }
}

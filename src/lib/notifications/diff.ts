import { TEST_NOTIFICATION_ID } from './planned-notification';

/** Two notifications with the same `id` and `signature` are identical. A null `signature` matches none. */
export type PendingNotification = { id: string; instant: number; signature: string | null };

type NotificationDiff<Request> = { idsToCancel: string[]; requestsToSchedule: Request[] };

/**
 * Returns the calls that turn `pending` into `requests`. The test alert is kept, and so is a notification
 * in `overdueIds` that is due at `now` but not yet delivered.
 */
export function diffNotifications<Request extends PendingNotification>(
  pending: readonly PendingNotification[],
  requests: readonly Request[],
  now: number,
  overdueIds: readonly string[],
): NotificationDiff<Request> {
  const pendingSignatures = new Map(pending.map(({ id, signature }) => [id, signature]));
  const keptIds = new Set([TEST_NOTIFICATION_ID, ...requests.map(({ id }) => id)]);
  const isAwaitingDelivery = ({ id, instant }: PendingNotification): boolean =>
    instant <= now && overdueIds.includes(id);

  return {
    idsToCancel: pending
      .filter((notification) => !keptIds.has(notification.id) && !isAwaitingDelivery(notification))
      .map(({ id }) => id),
    requestsToSchedule: requests.filter(
      ({ id, instant, signature }) => instant > now && pendingSignatures.get(id) !== signature,
    ),
  };
}

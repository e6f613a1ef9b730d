import { HOUR_MS } from '@/lib/time';

import { TEST_NOTIFICATION_ID } from './planned-notification';

/** Android delivers an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** Two notifications with the same `id` and `signature` are identical. A null `signature` matches none. */
export type PendingNotification = { id: string; instant: number; signature: string | null };

type NotificationDiff<Request> = { idsToCancel: string[]; requestsToSchedule: Request[] };

/**
 * Returns the calls that turn `pending` into `requests`. A notification that is due at `now` but not yet
 * delivered is kept, and so is the test alert.
 */
export function diffNotifications<Request extends PendingNotification>(
  pending: readonly PendingNotification[],
  requests: readonly Request[],
  now: number,
): NotificationDiff<Request> {
  const pendingSignatures = new Map(pending.map(({ id, signature }) => [id, signature]));
  const requestedSignatures = new Map(requests.map(({ id, signature }) => [id, signature]));
  const isAwaitingDelivery = (instant: number): boolean =>
    instant <= now && now - instant < MAX_DELIVERY_DELAY_MS;

  return {
    idsToCancel: pending
      .filter(({ id, instant }) => id !== TEST_NOTIFICATION_ID && !isAwaitingDelivery(instant))
      .filter(({ id }) => !requestedSignatures.has(id))
      .map(({ id }) => id),
    requestsToSchedule: requests.filter(
      ({ id, instant, signature }) => instant > now && pendingSignatures.get(id) !== signature,
    ),
  };
}

import type { PlannedNotification } from './planned-notification';

/** The screen that each kind of notification opens. */
export const NOTIFICATION_PATHS = {
  adhan: '/',
  beforePrayer: '/',
  morningAdhkar: '/adhkar/morning',
  eveningAdhkar: '/adhkar/evening',
  khatmaCatchUp: '/khatma',
  eveningLog: '/muhasaba',
  fridayReview: '/muhasaba',
  renewal: '/',
  test: '/settings/notifications',
} as const satisfies Record<PlannedNotification['kind'], string>;

export type NotificationPath =
  (typeof NOTIFICATION_PATHS)[PlannedNotification['kind']] | `/companions/${string}`;

const TAB_PATHS: readonly NotificationPath[] = ['/', '/khatma', '/muhasaba'];
const COMPANION_PATH_PATTERN = /^\/companions\/[\w-]{1,128}$/;

/**
 * Returns the screen that a tapped notification opens: `data.url`, or the companion that a push names.
 * `data` is untrusted, so anything but a known in-app path gives null.
 */
export function parseNotificationPath(data: Record<string, unknown>): NotificationPath | null {
  const path = typeof data.companionId === 'string' ? `/companions/${data.companionId}` : data.url;
  if (typeof path !== 'string') return null;
  const isKnown =
    Object.values<string>(NOTIFICATION_PATHS).includes(path) || COMPANION_PATH_PATTERN.test(path);
  return isKnown ? (path as NotificationPath) : null;
}

export function isTabPath(path: NotificationPath): boolean {
  return TAB_PATHS.includes(path);
}

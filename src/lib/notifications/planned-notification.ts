import { prayerRefSchema, type PrayerRef } from '@/lib/prayer-times';
import type { Settings } from '@/lib/settings';
import type { LocalDate } from '@/lib/time';

export type ReminderKind = keyof Settings['reminders'];

export const REMINDER_KINDS: readonly ReminderKind[] = [
  'morningAdhkar',
  'eveningAdhkar',
  'khatmaCatchUp',
  'eveningLog',
  'fridayReview',
];

/** `id` names the occasion and not its time, so scheduling a moved notification replaces the earlier one. */
export type PlannedNotification = { id: string; instant: number } & (
  | { kind: 'adhan'; ref: PrayerRef }
  | { kind: 'beforePrayer'; ref: PrayerRef; leadMinutes: number }
  | { kind: ReminderKind | 'renewal' | 'test' }
);

export const TEST_NOTIFICATION_ID = 'test';

export function getPrayerNotificationId(kind: 'adhan' | 'beforePrayer', { date, prayer }: PrayerRef): string {
  return `${kind}/${date}/${prayer}`;
}

export function getReminderId(kind: ReminderKind, date: LocalDate): string {
  return `${kind}/${date}`;
}

/** Returns the prayer that the adhan alert `id` is for, or null for any other id. */
export function parseAdhanId(id: string): PrayerRef | null {
  const [kind, date, prayer] = id.split('/');
  return kind === 'adhan' ? (prayerRefSchema.safeParse({ date, prayer }).data ?? null) : null;
}

import type { SharedPrayerStatus, Visibility } from './enums';

/** Returns whether `visibility` permits a shared row with `status`. firestore.rules enforces the same rule. */
export function isStatusShared(status: SharedPrayerStatus, visibility: Visibility): boolean {
  return visibility === 'all' || (visibility === 'prayedOnly' && status !== 'missed');
}

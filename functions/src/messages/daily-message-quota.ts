import type { ProfileDocument } from '../../../contract/documents';
import type { MessageType } from '../../../contract/enums';
import { DUA_PUSHES_PER_DAY, REMINDERS_PER_DAY } from '../../../contract/limits';
import type { Quota } from '../common/rate-limit';
import { DAY_MS, getToday } from '../common/time';

/**
 * Returns the quota of reminders, or of du'a pushes, for the recipient's current date. The counter is
 * separate from the companionship, so removing and re-adding a companion does not reset it.
 */
export function getDailyMessageQuota(type: MessageType, senderId: string, recipient: ProfileDocument): Quota {
  return {
    id: `${type}_${senderId}_${recipient.userId}_${getToday(recipient.timeZone)}`,
    userIds: [senderId, recipient.userId],
    limit: type === 'reminder' ? REMINDERS_PER_DAY : DUA_PUSHES_PER_DAY,
    // The date in the id ends the quota. `windowMs` only has to cover that date.
    windowMs: 2 * DAY_MS,
  };
}

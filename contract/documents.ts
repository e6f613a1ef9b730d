import type {
  ChallengeTemplate,
  Language,
  MessageType,
  SharedPrayerName,
  SharedPrayerStatus,
  Visibility,
} from './enums';
import type { PresetId } from './presets';

// The Firestore documents that a client can read. Every date is an ASCII `YYYY-MM-DD` string.

/** The part of `Timestamp` that the client SDK and the Admin SDK have in common. */
interface StoredTimestamp {
  toMillis(): number;
}

/** `profiles/{userId}` */
export interface ProfileDocument {
  userId: string;
  username: string;
  pairCode: string;
  visibility: Visibility;
  language: Language;
  timeZone: string;
  pushToken: string | null;
}

/** `sharedPrayers/{userId}_{date}_{prayer}` */
export interface SharedPrayerDocument {
  userId: string;
  date: string;
  prayer: SharedPrayerName;
  status: SharedPrayerStatus;
}

/** `companionships/{smaller userId}_{larger userId}` */
export interface CompanionshipDocument {
  userIds: string[];
  requester: string;
  addressee: string;
  requesterUsername: string;
  addresseeUsername: string;
  /** By user id. Empty unless `state` is `accepted`. */
  timeZones: Record<string, string>;
  state: 'pending' | 'accepted' | 'declined' | 'removed';
  removedBy: string | null;
  createdAt: StoredTimestamp;
  stateChangedAt: StoredTimestamp;
}

/** `messages/{messageId}` */
export interface MessageDocument {
  from: string;
  to: string;
  type: MessageType;
  presetId: PresetId;
  note: string;
  sentAt: StoredTimestamp;
}

/** `challenges/{challengeId}` */
export interface ChallengeDocument {
  template: ChallengeTemplate;
  title: string;
  target: number;
  total: number;
  startDate: string;
  endDate: string;
  /** The zone of `startDate` and `endDate`: the creator's at creation. */
  timeZone: string;
  createdBy: string;
  creatorUsername: string;
  /** `expired` is not stored; `getChallengeState` derives it. */
  state: 'open' | 'done';
  /** Everyone who can read the challenge, whether invited or joined. */
  memberIds: string[];
  /** The members who have not joined. */
  invitedIds: string[];
  createdAt: StoredTimestamp;
}

/** `challenges/{challengeId}/members/{userId}`, created when the user joins. */
export interface ChallengeMemberDocument {
  userId: string;
  username: string;
  count: number;
  /** The highest tap count reported by each installation. Empty in a Fajr challenge. */
  countsByInstallation: Record<string, number>;
}

export function getCompanionshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}

export function getSharedPrayerId({ userId, date, prayer }: Omit<SharedPrayerDocument, 'status'>): string {
  return `${userId}_${date}_${prayer}`;
}

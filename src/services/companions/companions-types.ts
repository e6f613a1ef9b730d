import type {
  ChallengeDocument,
  ChallengeMemberDocument,
  MessageDocument,
  ProfileDocument,
  SharedPrayerDocument,
} from '@contract/documents';
import type { DuaPresetId } from '@contract/presets';

import type { CompanionsError } from './companions-error';

// A date is an ASCII `YYYY-MM-DD` string, and an instant is epoch milliseconds.

export interface Account {
  userId: string;
  email: string;
}

export type Profile = ProfileDocument;
export type ProfileChanges = Partial<Pick<Profile, 'visibility' | 'language' | 'timeZone' | 'pushToken'>>;

/** The relation to one other user, from the signed-in user's side. */
export interface Companionship {
  companionId: string;
  username: string;
  state: 'incoming' | 'outgoing' | 'accepted';
  /** The zone of the companion's "today". Null until the server copies it, shortly after acceptance. */
  timeZone: string | null;
  /** The instant of the request. A new request from the same user has a new value. */
  createdAt: number;
}

export type SharedPrayer = SharedPrayerDocument;
export type SharedPrayerKey = Omit<SharedPrayer, 'status'>;

export interface Message extends Omit<MessageDocument, 'from' | 'to' | 'sentAt'> {
  id: string;
  senderId: string;
  sentAt: number;
}

export interface DuaInput {
  recipientId: string;
  presetId: DuaPresetId;
  note?: string;
}

/** Pass it to `getChallengeState` to distinguish an open challenge from an expired one. */
export interface Challenge extends Omit<ChallengeDocument, 'memberIds' | 'invitedIds' | 'createdAt'> {
  id: string;
  membership: 'invited' | 'joined';
  joinedCount: number;
  createdAt: number;
}

export type ChallengeMember = ChallengeMemberDocument;

export type Unsubscribe = () => void;

export interface Observer<Value> {
  /**
   * Receives the whole current value, first and after each change, without unconfirmed local writes.
   * When `isFromCache` is true the server has not confirmed `value`: it can be stale or, after an
   * offline start, empty. It must not advance "Last updated".
   */
  onValue(value: Value, metadata: { isFromCache: boolean }): void;
  /** The subscription has ended. Losing the connection is not an error. */
  onError(error: CompanionsError): void;
}

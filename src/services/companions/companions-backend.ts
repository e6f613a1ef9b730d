import type { CallableInput, Capabilities, CompanionRequestResult } from '@contract/callables';

import type {
  Account,
  Challenge,
  ChallengeMember,
  Companionship,
  DuaInput,
  Message,
  Observer,
  Profile,
  ProfileChanges,
  SharedPrayer,
  SharedPrayerKey,
  Unsubscribe,
} from './companions-types';

export interface AuthService {
  /** Reports the restored account or null, then each sign-in and sign-out. Works offline. */
  watchAccount(onAccount: (account: Account | null) => void): Unsubscribe;
  /** Needs no account. */
  getCapabilities(): Promise<Capabilities>;
  /** Creates an account without a profile and signs in. Codes: `emailInUse`, `weakPassword`. */
  signUp(email: string, password: string): Promise<Account>;
  /** Codes: `wrongCredentials`, `tooManyAttempts`. */
  signInWithPassword(email: string, password: string): Promise<Account>;
  /** Also succeeds for an unknown address. Codes: `codeSignInUnavailable`, `signInCodeLimitReached`. */
  requestSignInCode(input: CallableInput<'requestSignInCode'>): Promise<void>;
  /**
   * `wasPasswordReplaced` is true at an account's first code sign-in: the old password no longer works.
   * Code: `signInCodeRejected`, for a wrong, expired, used or exhausted code.
   */
  signInWithCode(
    input: CallableInput<'verifySignInCode'>,
  ): Promise<Account & { wasPasswordReplaced: boolean }>;
  /** Codes: `weakPassword`, `recentSignInRequired`. */
  setPassword(password: string): Promise<void>;
  /** Clears the push token if the server answers within 3 s, and ends every subscription. Works offline. */
  signOut(): Promise<void>;
  /** Deletes everything that the server holds about the account, then signs out. Safe to repeat. */
  deleteAccount(): Promise<void>;
}

export interface ProfileService {
  /** Reports null only when the server confirms that the account has no profile. */
  watchProfile(observer: Observer<Profile | null>): Unsubscribe;
  /** Does nothing if the profile exists. Codes: `usernameTaken`, `accountDeleted`. */
  createProfile(input: CallableInput<'createProfile'>): Promise<void>;
  /**
   * After `visibility` is lowered, the server deletes the rows that it no longer permits.
   * Code: `notSignedIn`, without a request, if `userId` is not the signed-in user.
   */
  updateProfile(userId: string, changes: ProfileChanges): Promise<void>;
}

export interface CompanionshipService {
  /** Reports pending and accepted companionships, ordered by username. */
  watchCompanionships(observer: Observer<Companionship[]>): Unsubscribe;
  /**
   * Repeating a pending request succeeds.
   * Codes: `userNotFound`, `selfRequest`, `alreadyCompanions`, `requestCooldown`, `lookupLimitReached`.
   */
  requestCompanionship(codeOrUsername: string): Promise<CompanionRequestResult>;
  /** Code: `refused`, if the request was withdrawn or already answered. */
  answerRequest(requesterId: string, answer: 'accepted' | 'declined'): Promise<void>;
  /** Removes a companion, with the messages between the two, or withdraws a request. Safe to repeat. */
  removeCompanionship(companionId: string): Promise<void>;
}

export interface SharedPrayerService {
  /**
   * Reports the rows of `userId`, an accepted companion or the signed-in user, from `fromDate` on.
   * Unsubscribe when `watchCompanionships` drops the companion: a revoked subscription can stay silent.
   */
  watchSharedPrayers(userId: string, fromDate: string, observer: Observer<SharedPrayer[]>): Unsubscribe;
  /**
   * Safe to repeat. Offline, it rejects with `timeout`. Codes: `refused`, if the profile's visibility does
   * not permit the status; `notSignedIn`, without a request, if `prayer.userId` is not the signed-in user.
   */
  setSharedPrayer(prayer: SharedPrayer): Promise<void>;
  /** Succeeds if the row does not exist. Otherwise like `setSharedPrayer`. */
  deleteSharedPrayer(key: SharedPrayerKey): Promise<void>;
}

export interface MessageService {
  /** Reports the 30 newest received messages, newest first. */
  watchMessages(observer: Observer<Message[]>): Unsubscribe;
  /** Do not retry after `timeout`: the du'a is still sent on reconnection. Code: `refused`. */
  sendDua(input: DuaInput): Promise<void>;
  /**
   * `messageId` is a random UUID; a retry with the same id sends and counts once.
   * Codes: `reminderLimitReached`, `notCompanions`.
   */
  sendReminder(input: CallableInput<'sendReminder'>): Promise<{ remainingCount: number }>;
}

export interface ChallengeService {
  /** Reports the 50 newest challenges that the user is invited to or has joined, newest first. */
  watchChallenges(observer: Observer<Challenge[]>): Unsubscribe;
  /** Reports the joined members, highest count first. Code: `refused`, until the user has joined. */
  watchChallengeMembers(challengeId: string, observer: Observer<ChallengeMember[]>): Unsubscribe;
  /**
   * `challengeId` is a random UUID; a retry with the same id creates one challenge, which starts today.
   * Codes: `notCompanions`, `endDateOutOfRange`, `challengeLimitReached`.
   */
  createChallenge(input: CallableInput<'createChallenge'>): Promise<void>;
  /** Code: `refused`, unless the user is the creator. */
  renameChallenge(challengeId: string, title: string): Promise<void>;
  /** Safe to repeat. Codes: `challengeNotFound`, `challengeClosed`. */
  joinChallenge(challengeId: string): Promise<void>;
  /** Leaves, or declines an invitation. The creator's leaving deletes the challenge. Safe to repeat. */
  leaveChallenge(challengeId: string): Promise<void>;
  /**
   * `count` is the total of this user's taps on this installation; the server keeps the maximum, so it is
   * safe to repeat. Not for Fajr challenges. Codes: `challengeNotFound`, `challengeClosed`.
   */
  reportChallengeCount(input: CallableInput<'reportChallengeCount'>): Promise<void>;
}

/**
 * The server side of companions. Every promise settles within 15 s and rejects only with a
 * `CompanionsError`. Besides the codes listed on a method, any call can fail with `offline`, `timeout`,
 * `invalidInput`, `notSignedIn`, `profileRequired` or `unknown`. Text input is normalized by the schemas
 * of `@contract/fields`. Every `watch` method but `watchAccount` throws `notSignedIn` while signed out.
 */
export interface CompanionsBackend
  extends
    AuthService,
    ProfileService,
    CompanionshipService,
    SharedPrayerService,
    MessageService,
    ChallengeService {
  /** Reconnects the subscriptions at once, instead of after a backoff of up to a minute. */
  resetConnection(): Promise<void>;
}

// firestore.rules repeats the length limits; backend-tests/rules checks that the two agree.
export const USERNAME_MIN_LENGTH = 3;
export const USERNAME_MAX_LENGTH = 20;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const PUSH_TOKEN_MAX_LENGTH = 4096;

export const PAIR_CODE_LENGTH = 8;
/** Omits the look-alikes 0, O, 1, I and L. */
export const PAIR_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODES_PER_DAY = 5;

export const LOOKUPS_PER_HOUR = 10;
/** Days that a declined or removed user waits before sending the same person another request. */
export const REQUEST_COOLDOWN_DAYS = 7;

export const NOTE_MAX_LENGTH = 140;
export const REMINDERS_PER_DAY = 3;
/** Per sender and recipient. Further du'as are delivered without a push. */
export const DUA_PUSHES_PER_DAY = 5;

export const CHALLENGE_TITLE_MAX_LENGTH = 60;
export const CHALLENGE_MAX_TARGET = 1_000_000;
/** Companions per challenge, not counting its creator. */
export const CHALLENGE_MAX_INVITEES = 20;
export const CHALLENGE_MAX_DURATION_DAYS = 365;
export const CHALLENGES_PER_DAY = 10;
export const INSTALLATIONS_PER_MEMBER = 20;

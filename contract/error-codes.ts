/** A callable sends one of these as `details.code` of its error. */
export const SERVER_ERROR_CODES = [
  'invalidInput',
  'notSignedIn',
  'profileRequired',
  'accountDeleted',
  'usernameTaken',
  'codeSignInUnavailable',
  'signInCodeLimitReached',
  'signInCodeRejected',
  'lookupLimitReached',
  'userNotFound',
  'selfRequest',
  'alreadyCompanions',
  'requestCooldown',
  'notCompanions',
  'reminderLimitReached',
  'challengeLimitReached',
  'challengeNotFound',
  'challengeClosed',
  'endDateOutOfRange',
  'unknown',
] as const;

export type ServerErrorCode = (typeof SERVER_ERROR_CODES)[number];

/** The `message` of a zod issue from fields.ts. A form maps it to a text in the user's language. */
export type FieldErrorCode =
  | 'emailInvalid'
  | 'passwordTooShort'
  | 'passwordTooLong'
  | 'usernameInvalid'
  | 'signInCodeInvalid'
  | 'codeOrUsernameInvalid'
  | 'noteTooLong'
  | 'titleRequired'
  | 'titleTooLong'
  | 'targetInvalid'
  | 'endDateInvalid'
  | 'inviteesRequired'
  | 'tooManyInvitees';

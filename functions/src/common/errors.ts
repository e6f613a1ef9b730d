import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { ServerErrorCode } from '../../../contract/error-codes';

const STATUS_BY_CODE: Record<ServerErrorCode, FunctionsErrorCode> = {
  invalidInput: 'invalid-argument',
  notSignedIn: 'unauthenticated',
  profileRequired: 'failed-precondition',
  accountDeleted: 'failed-precondition',
  usernameTaken: 'already-exists',
  codeSignInUnavailable: 'unimplemented',
  signInCodeLimitReached: 'resource-exhausted',
  signInCodeRejected: 'permission-denied',
  lookupLimitReached: 'resource-exhausted',
  userNotFound: 'not-found',
  selfRequest: 'invalid-argument',
  alreadyCompanions: 'already-exists',
  requestCooldown: 'failed-precondition',
  notCompanions: 'permission-denied',
  reminderLimitReached: 'resource-exhausted',
  challengeLimitReached: 'resource-exhausted',
  challengeNotFound: 'not-found',
  challengeClosed: 'failed-precondition',
  endDateOutOfRange: 'out-of-range',
  unknown: 'internal',
};

/** Returns the error of a callable. The client receives both `code` and `message`. */
export function createError(code: ServerErrorCode, message: string): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code], message, { code });
}

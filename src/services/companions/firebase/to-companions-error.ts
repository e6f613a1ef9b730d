import { SERVER_ERROR_CODES } from '@contract/error-codes';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z, ZodError } from 'zod';

import { CompanionsError, type CompanionsErrorCode } from '../companions-error';

const serverDetailsSchema = z.object({ code: z.enum(SERVER_ERROR_CODES) });

/** Firestore's codes have no prefix. */
const CODE_BY_FIREBASE_CODE: Record<string, CompanionsErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'invalidInput',
  'auth/missing-password': 'wrongCredentials',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'refused',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-token-expired': 'notSignedIn',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
  'functions/deadline-exceeded': 'timeout',
  // The SDK's code for a failed request. The functions' own internal errors have details.
  'functions/internal': 'offline',
  'functions/unauthenticated': 'notSignedIn',
  'functions/unavailable': 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'refused',
  unauthenticated: 'notSignedIn',
  unavailable: 'offline',
};

function classifyError(error: unknown): CompanionsErrorCode {
  if (error instanceof ZodError) return 'invalidInput';
  if (!(error instanceof FirebaseError)) return 'unknown';

  const details =
    error instanceof FunctionsError ? serverDetailsSchema.safeParse(error.details).data : undefined;
  return details?.code ?? CODE_BY_FIREBASE_CODE[error.code] ?? 'unknown';
}

export function toCompanionsError(error: unknown): CompanionsError {
  return error instanceof CompanionsError
    ? error
    : new CompanionsError(classifyError(error), { cause: error });
}

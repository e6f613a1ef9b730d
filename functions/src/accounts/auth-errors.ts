import { FirebaseAuthError } from 'firebase-admin/auth';

/** A rejection handler that turns `auth/user-not-found` into undefined and rethrows any other error. */
export function ignoreUserNotFound(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return undefined;
  throw error;
}

import { emailSchema, newPasswordSchema } from '@contract/fields';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';

import type { AuthService } from '../companions-backend';
import { CompanionsError } from '../companions-error';
import type { Account } from '../companions-types';
import type { Connection } from './connection';
import { writeProfile } from './profile-service';
import { callFunction, runRequest } from './requests';
import { createSignInRunner } from './sign-in-runner';

const CLEAR_PUSH_TOKEN_TIMEOUT_MS = 3_000;

function toAccount(user: User): Account {
  return { userId: user.uid, email: user.email ?? '' };
}

function parseNewPassword(password: string): string {
  const parsed = newPasswordSchema.safeParse(password);
  if (parsed.success) return parsed.data;
  const isTooShort = parsed.error.issues[0]?.code === 'too_small';
  throw new CompanionsError(isTooShort ? 'weakPassword' : 'invalidInput', { cause: parsed.error });
}

export function createAuthService(connection: Connection): AuthService {
  const { auth } = connection;
  const runSignIn = createSignInRunner(auth);

  async function clearPushToken(): Promise<void> {
    try {
      const clearToken = (): Promise<void> =>
        writeProfile(connection, connection.requireUserId(), { pushToken: null });
      await runRequest(clearToken, CLEAR_PUSH_TOKEN_TIMEOUT_MS);
    } catch {
      // Sign-out must work offline and without a profile. `PushSender.unregister` then stops the pushes.
    }
  }

  return {
    watchAccount: (onAccount) => onAuthStateChanged(auth, (user) => onAccount(user && toAccount(user))),

    getCapabilities: () => callFunction(connection, 'getCapabilities', {}),

    signUp: (email, password) =>
      runSignIn(async () => {
        const { user } = await createUserWithEmailAndPassword(
          auth,
          emailSchema.parse(email),
          parseNewPassword(password),
        );
        return toAccount(user);
      }),

    signInWithPassword: (email, password) =>
      runSignIn(async () => {
        const { user } = await signInWithEmailAndPassword(auth, emailSchema.parse(email), password);
        return toAccount(user);
      }),

    requestSignInCode: (input) => callFunction(connection, 'requestSignInCode', input),

    signInWithCode: (input) =>
      runSignIn(async () => {
        const { customToken, wasPasswordReplaced } = await callFunction(
          connection,
          'verifySignInCode',
          input,
        );
        const { user } = await signInWithCustomToken(auth, customToken);
        return { ...toAccount(user), wasPasswordReplaced };
      }),

    setPassword: (password) =>
      runRequest(() => {
        if (!auth.currentUser) throw new CompanionsError('notSignedIn');
        return updatePassword(auth.currentUser, parseNewPassword(password));
      }),

    signOut: () =>
      runRequest(async () => {
        await clearPushToken();
        await signOut(auth);
      }),

    deleteAccount: () =>
      runRequest(async () => {
        await callFunction(connection, 'deleteAccount', {});
        await signOut(auth);
      }),
  };
}

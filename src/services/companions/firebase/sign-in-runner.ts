import { beforeAuthStateChanged, signOut, type Auth } from 'firebase/auth';

import { runRequest } from './requests';

/**
 * Returns a `runRequest` for sign-ins, after whose failure no new user is signed in. Auth cannot cancel a
 * request and has a longer timeout of its own, so a user that arrives while no caller waits is refused.
 */
export function createSignInRunner(auth: Auth): <Result>(signIn: () => Promise<Result>) => Promise<Result> {
  let pendingCount = 0;
  /** The user from before the pending requests, or the one that a successful request signed in. */
  let expectedUserId: string | undefined;

  beforeAuthStateChanged(auth, (user) => {
    if (user && pendingCount === 0) throw new Error('The sign-in completed after its request timed out');
  });

  return async (signIn) => {
    if (pendingCount === 0) expectedUserId = auth.currentUser?.uid;
    pendingCount += 1;
    try {
      const result = await runRequest(signIn);
      expectedUserId = auth.currentUser?.uid;
      return result;
    } catch (error) {
      // An earlier request that timed out may have completed while this one was pending.
      if (auth.currentUser?.uid !== expectedUserId) await signOut(auth);
      throw error;
    } finally {
      pendingCount -= 1;
    }
  };
}

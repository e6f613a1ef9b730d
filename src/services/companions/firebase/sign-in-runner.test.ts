import { signOut } from 'firebase/auth';

import { createSignInRunner } from './sign-in-runner';

jest.mock('firebase/auth', () => ({ beforeAuthStateChanged: jest.fn(), signOut: jest.fn() }));

afterEach(() => jest.useRealTimers());

it('keeps the user of a second attempt when the first times out afterwards', async () => {
  jest.useFakeTimers();
  const auth = { currentUser: null };
  const runSignIn = createSignInRunner(auth);
  const firstErrorCode = runSignIn(() => new Promise(() => undefined)).catch((error) => error.code);
  await runSignIn(async () => (auth.currentUser = { uid: 'amal' }));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await firstErrorCode).toBe('timeout');
  expect(signOut).not.toHaveBeenCalled();
});

import { pairCodeSchema } from '@contract/fields';

import { readPushToken } from '../support/admin';
import {
  buildProfileInput,
  closeBackend,
  createAccount,
  createBackend,
  createUser,
  generateUsername,
  PASSWORD,
  readAccount,
} from '../support/users';
import { collectOutcomes, observeValue, readOnce, waitUntil } from '../support/wait';

describe('password accounts', () => {
  it('signs in with the address in another case and with surrounding spaces', async () => {
    const { email, userId } = await createAccount();

    expect(await createBackend().signInWithPassword(` ${email.toUpperCase()} `, PASSWORD)).toEqual({
      email,
      userId,
    });
  });

  it('gives a wrong password and an unknown address the same error', async () => {
    const { email } = await createAccount();

    const outcomes = await collectOutcomes([
      createBackend().signInWithPassword(email, 'wrong-password'),
      createBackend().signInWithPassword(`unknown_${email}`, PASSWORD),
    ]);

    expect(outcomes).toEqual(['wrongCredentials', 'wrongCredentials']);
  });

  it('refuses a second sign-up with the same address', async () => {
    const { email } = await createAccount();

    await expect(createBackend().signUp(email, PASSWORD)).rejects.toMatchObject({ code: 'emailInUse' });
  });

  it('refuses a password of 7 characters', async () => {
    await expect(createBackend().signUp('short@example.test', '1234567')).rejects.toMatchObject({
      code: 'weakPassword',
    });
  });

  it('restores the session after a restart', async () => {
    const { backend, appName, userId, email } = await createAccount();
    await closeBackend(backend);

    expect(await readAccount(createBackend(appName))).toEqual({ userId, email });
  });
});

describe('createProfile', () => {
  it('replaces the missing profile with one that has a pair code and shares nothing', async () => {
    const { backend } = await createAccount();
    const username = generateUsername();
    const profile = await observeValue(backend.watchProfile);
    expect(profile.value).toBeNull();

    await backend.createProfile(buildProfileInput({ username: ` ${username.toUpperCase()} ` }));

    await waitUntil(() =>
      expect(profile.value).toMatchObject({ username, visibility: 'none', pushToken: null }),
    );
    expect(pairCodeSchema.parse(profile.value.pairCode)).toBe(profile.value.pairCode);
  });

  it('grants a username to exactly 1 of 3 concurrent claims', async () => {
    const accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
    const input = buildProfileInput();

    const outcomes = await collectOutcomes(accounts.map(({ backend }) => backend.createProfile(input)));

    expect(outcomes).toEqual(['ok', 'usernameTaken', 'usernameTaken']);
  });

  it('keeps the profile when it is called again', async () => {
    const { backend } = await createUser();
    const expectedProfile = await readOnce(backend.watchProfile);

    await backend.createProfile(buildProfileInput());

    expect(await readOnce(backend.watchProfile)).toEqual(expectedProfile);
  });
});

describe('signOut', () => {
  it('clears the push token', async () => {
    const { backend, userId } = await createUser();
    await backend.updateProfile(userId, { pushToken: 'token' });

    await backend.signOut();

    expect(await readPushToken(userId)).toBeNull();
  });

  it('works for an account without a profile', async () => {
    const { backend } = await createAccount();

    await backend.signOut();

    expect(await readAccount(backend)).toBeNull();
  });

  it('ends a subscription without reporting an error', async () => {
    const { backend, email } = await createUser();
    const observer = { onValue: jest.fn(), onError: jest.fn() };
    backend.watchMessages(observer);
    await waitUntil(() => expect(observer.onValue).toHaveBeenCalled());

    await backend.signOut();
    await backend.signInWithPassword(email, PASSWORD);
    await readOnce(backend.watchProfile);

    expect(observer.onError).not.toHaveBeenCalled();
  });

  it('lets another user sign in on the same client', async () => {
    const { backend } = await createUser();
    const nextUser = await createUser();
    await readOnce(backend.watchProfile);

    await backend.signOut();
    await backend.signInWithPassword(nextUser.email, PASSWORD);

    expect(await readOnce(backend.watchProfile)).toMatchObject({ username: nextUser.username });
  });
});

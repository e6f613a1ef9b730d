import { setTimeout as delay } from 'node:timers/promises';

import { REQUEST_SCHEMAS } from '@contract/callables';
import { getApp } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { CompanionsError } from '@/services/companions/companions-error';

import { sharePrayer, watchPrayers } from '../support/user-actions';
import {
  buildProfileInput,
  createAccount,
  createBackend,
  createCompanions,
  createPendingRequest,
  createUser,
  PASSWORD,
  readAccount,
} from '../support/users';
import { observeValue, readOnce, waitUntil } from '../support/wait';

/** A refused sign-in emits no event, so the tests wait this long for the emulator's two responses. */
const AUTH_RESPONSE_WAIT_MS = 1_000;

function failNextRequest() {
  jest.mocked(fetch).mockRejectedValueOnce(new TypeError('Network request failed'));
}

function getClientFirestore(user) {
  return getFirestore(getApp(user.appName));
}

afterEach(() => jest.useRealTimers());

describe('without a connection', () => {
  it('fails a sign-in with "offline" and stays signed out', async () => {
    const { email } = await createAccount();
    const backend = createBackend();
    failNextRequest();

    await expect(backend.signInWithPassword(email, PASSWORD)).rejects.toMatchObject({ code: 'offline' });
    expect(await readAccount(backend)).toBeNull();
  });

  it('fails a callable with "offline"', async () => {
    const { backend } = await createUser();
    failNextRequest();

    await expect(backend.requestCompanionship('anyone')).rejects.toMatchObject({ code: 'offline' });
  });

  it('fails a write with "timeout" after exactly 15 s', async () => {
    const user = await createUser();
    await readOnce(user.backend.watchProfile);
    await disableNetwork(getClientFirestore(user));
    const onError = jest.fn();
    jest.useFakeTimers();

    sharePrayer(user, 'asr', 'home').catch(onError);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('marks the last value as cached, and updates it on reconnection', async () => {
    const [owner, viewer] = await createCompanions();
    const prayers = await observeValue(watchPrayers(viewer, owner));
    await disableNetwork(getClientFirestore(viewer));
    await waitUntil(() => expect(prayers.isFromCache).toBe(true));
    await sharePrayer(owner, 'asr', 'home');

    await enableNetwork(getClientFirestore(viewer));

    await waitUntil(() => expect(prayers).toMatchObject({ isFromCache: false, value: [{ prayer: 'asr' }] }));
  });

  it('reconnects the subscriptions at resetConnection', async () => {
    const user = await createUser();
    const messages = await observeValue(user.backend.watchMessages);
    await disableNetwork(getClientFirestore(user));
    await waitUntil(() => expect(messages.isFromCache).toBe(true));

    await user.backend.resetConnection();

    await waitUntil(() => expect(messages.isFromCache).toBe(false));
  });

  it('does not report an unloaded profile as missing', async () => {
    const user = await createUser();
    await readOnce(user.backend.watchMessages);
    await disableNetwork(getClientFirestore(user));
    const observer = { onValue: jest.fn(), onError: jest.fn() };

    user.backend.watchProfile(observer);
    await enableNetwork(getClientFirestore(user));

    await waitUntil(() => expect(observer.onValue).toHaveBeenCalled());
    expect(observer.onValue.mock.calls[0][0]).toMatchObject({ username: user.username });
  });

  it('reports an accepted request only once the server has confirmed it', async () => {
    const [requester, addressee] = await createPendingRequest();
    const companionships = await observeValue(addressee.backend.watchCompanionships);
    await disableNetwork(getClientFirestore(addressee));

    const answer = addressee.backend.answerRequest(requester.userId, 'accepted');
    await readOnce(requester.backend.watchCompanionships);
    expect(companionships.value).toMatchObject([{ state: 'incoming' }]);

    await enableNetwork(getClientFirestore(addressee));
    await answer;
    await waitUntil(() => expect(companionships.value).toMatchObject([{ state: 'accepted' }]));
  });

  it('signs out', async () => {
    const user = await createUser();
    await readOnce(user.backend.watchProfile);
    await disableNetwork(getClientFirestore(user));

    await user.backend.signOut();

    expect(await readAccount(user.backend)).toBeNull();
  });
});

describe('a sign-in whose response arrives after the timeout', () => {
  const sendRequest = jest.mocked(fetch).getMockImplementation();

  /** Holds back the next request. The returned function sends it and resolves once Auth has handled it. */
  function deferNextRequest() {
    let resumeRequest;
    const resumed = new Promise((resolve) => (resumeRequest = resolve));
    jest.mocked(fetch).mockImplementationOnce((...request) => resumed.then(() => sendRequest(...request)));
    return async () => {
      resumeRequest();
      await delay(AUTH_RESPONSE_WAIT_MS);
    };
  }

  async function exceedTimeout(signIn) {
    const completeRequest = deferNextRequest();
    jest.useFakeTimers();
    const errorCode = signIn().catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(15_000);
    jest.useRealTimers();
    expect(await errorCode).toBe('timeout');
    return completeRequest;
  }

  it('leaves the user signed out', async () => {
    const { email } = await createAccount();
    const backend = createBackend();
    const completeRequest = await exceedTimeout(() => backend.signInWithPassword(email, PASSWORD));

    await completeRequest();

    expect(await readAccount(backend)).toBeNull();
  });

  it('does not replace an account that signed in meanwhile', async () => {
    const [first, second] = [await createAccount(), await createAccount()];
    const backend = createBackend();
    const completeRequest = await exceedTimeout(() => backend.signInWithPassword(first.email, PASSWORD));
    await backend.signInWithPassword(second.email, PASSWORD);

    await completeRequest();

    expect(await readAccount(backend)).toMatchObject({ userId: second.userId });
  });

  it('is undone if it completes during a second attempt that fails', async () => {
    const { email } = await createAccount();
    const backend = createBackend();
    const completeFirstRequest = await exceedTimeout(() => backend.signInWithPassword(email, PASSWORD));
    const completeSecondRequest = deferNextRequest();
    const errorCode = backend.signInWithPassword(email, 'wrong-password').catch((error) => error.code);

    await completeFirstRequest();
    await completeSecondRequest();

    expect(await errorCode).toBe('wrongCredentials');
    expect(await readAccount(backend)).toBeNull();
  });
});

it('refuses invalid input with a CompanionsError and no request', async () => {
  const { backend } = await createAccount();
  jest.mocked(fetch).mockClear();

  const error = await backend
    .createProfile(buildProfileInput({ username: 'no spaces' }))
    .catch((reason) => reason);

  expect(error).toBeInstanceOf(CompanionsError);
  expect(error.code).toBe('invalidInput');
  expect(fetch).not.toHaveBeenCalled();
});

it('refuses a signed-out caller', async () => {
  await expect(createBackend().createProfile(buildProfileInput())).rejects.toMatchObject({
    code: 'notSignedIn',
  });
});

describe('a client that skips validation', () => {
  async function callWithoutValidation(name: string, data: object) {
    const { appName } = await createAccount();
    return httpsCallable(getFunctions(getApp(appName)), name)(data);
  }

  it.each(Object.keys(REQUEST_SCHEMAS))('is refused an unknown field by %s', async (name) => {
    await expect(callWithoutValidation(name, { role: 'admin' })).rejects.toMatchObject({
      details: { code: 'invalidInput' },
    });
  });

  it('cannot add a paid flag to a valid profile', async () => {
    await expect(
      callWithoutValidation('createProfile', buildProfileInput({ isPaid: true })),
    ).rejects.toMatchObject({
      details: { code: 'invalidInput' },
    });
  });
});

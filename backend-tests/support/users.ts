import { randomBytes, randomUUID } from 'node:crypto';

import { EMULATOR_HOST, EMULATOR_OPTIONS } from '@dev/emulators/emulator-config';
import { inMemoryPersistence } from 'firebase/auth';

import {
  createFirebaseBackend,
  type FirebaseBackend,
} from '@/services/companions/firebase/create-firebase-backend';

import { TIME_ZONE } from './dates';
import { readOnce } from './wait';

export const PASSWORD = 'correct-password';

const openBackends = new Set<FirebaseBackend>();

export async function closeBackend(backend: FirebaseBackend) {
  openBackends.delete(backend);
  await backend.close();
}

afterEach(() => Promise.all([...openBackends].map(closeBackend)));

export function createBackend(appName?: string) {
  const backend = createFirebaseBackend({
    options: EMULATOR_OPTIONS,
    persistence: inMemoryPersistence,
    emulatorHost: EMULATOR_HOST,
    appName,
  });
  openBackends.add(backend);
  return backend;
}

/** Every test has its own users, so that the tests need no cleanup and can reuse running emulators. */
export function generateUsername() {
  return `user_${randomBytes(6).toString('hex')}`;
}

/** Returns a signed-in client whose account has no profile. */
export async function createAccount() {
  const appName = randomUUID();
  const backend = createBackend(appName);
  const account = await backend.signUp(`${generateUsername()}@example.test`, PASSWORD);
  return { backend, appName, ...account };
}

export function buildProfileInput(overrides = {}) {
  return { username: generateUsername(), language: 'en', timeZone: TIME_ZONE, ...overrides } as const;
}

export async function createUser(profileOverrides = {}) {
  const account = await createAccount();
  const input = buildProfileInput({ visibility: 'all', ...profileOverrides });
  await account.backend.createProfile(input);
  return { ...account, username: input.username };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Returns two users who have no companionship. */
export async function createUnrelatedUsers() {
  return [await createUser(), await createUser()] as const;
}

/** Returns the requester and the addressee of an unanswered request. */
export async function createPendingRequest() {
  const [requester, addressee] = await createUnrelatedUsers();
  await requester.backend.requestCompanionship(addressee.username);
  return [requester, addressee] as const;
}

/** Resolves to the signed-in account of `backend`, or to null. */
export function readAccount(backend: FirebaseBackend) {
  return new Promise((resolve) => backend.watchAccount(resolve));
}

export async function readPairCode(user: TestUser) {
  return (await readOnce(user.backend.watchProfile))!.pairCode;
}

export async function connectUsers(requester: TestUser, addressee: TestUser) {
  await requester.backend.requestCompanionship(addressee.username);
  await addressee.backend.answerRequest(requester.userId, 'accepted');
}

/** Returns two accepted companions. */
export async function createCompanions(firstProfile = {}, secondProfile = {}) {
  const first = await createUser(firstProfile);
  const second = await createUser(secondProfile);
  await connectUsers(first, second);
  return [first, second] as const;
}

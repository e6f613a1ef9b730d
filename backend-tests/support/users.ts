import { randomBytes, randomUUID } from 'node:crypto';

import { EMULATOR_HOST, EMULATOR_OPTIONS } from '@dev/emulators/emulator-config';
import { inMemoryPersistence } from 'firebase/auth';

import {
  createFirebaseBackend,
  type FirebaseBackend,
} from '@/services/companions/firebase/create-firebase-backend';

import { readOnce } from './wait';

export const PASSWORD = 'correct-password';
export const DAY_MS = 86_400_000;

/** Returns the fixed-offset zone in which it is now `localHour` o'clock, for a `localHour` of 0 to 23. */
function getZoneAtHour(localHour: number) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** The test users' zone. It is noon there, so that no test crosses midnight. */
export const TIME_ZONE = getZoneAtHour(12);

export function getDate(dayOffset = 0, timeZone = TIME_ZONE) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv-SE', { timeZone });
}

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

export function sendReminder(sender: TestUser, recipient: TestUser, overrides = {}) {
  return sender.backend.sendReminder({
    messageId: randomUUID(),
    recipientId: recipient.userId,
    presetId: 'fajr',
    ...overrides,
  });
}

export function sharePrayer(user: TestUser, prayer, status, date = getDate()) {
  return user.backend.setSharedPrayer({ userId: user.userId, date, prayer, status });
}

export function watchPrayers(viewer: TestUser, owner: TestUser) {
  return (observer) => viewer.backend.watchSharedPrayers(owner.userId, getDate(-6), observer);
}

export async function createChallenge(creator: TestUser, invitees: TestUser[], overrides = {}) {
  const input = {
    challengeId: randomUUID(),
    template: 'istighfar',
    title: 'Together',
    target: 100,
    endDate: getDate(7),
    inviteeIds: invitees.map((invitee) => invitee.userId),
    ...overrides,
  } as const;
  await creator.backend.createChallenge(input);
  return input.challengeId;
}

import { randomUUID } from 'node:crypto';

import { adminFirestore, findPathsContaining, getPastTimestamp } from '../support/admin';
import { createChallenge, sendReminder, sharePrayer } from '../support/user-actions';
import {
  buildProfileInput,
  connectUsers,
  createAccount,
  createBackend,
  createCompanions,
  createUnrelatedUsers,
  createUser,
  PASSWORD,
} from '../support/users';
import { collectOutcomes, readOnce, waitUntil } from '../support/wait';

/** Returns a user who is named in every collection. */
async function createActiveUser() {
  const [user, companion] = await createCompanions();
  const [requester, formerCompanion] = await createUnrelatedUsers();
  await requester.backend.requestCompanionship(user.username);
  await connectUsers(formerCompanion, user);
  await user.backend.removeCompanionship(formerCompanion.userId);

  await user.backend.updateProfile(user.userId, { pushToken: randomUUID() });
  await user.backend.requestSignInCode({ email: user.email, language: 'en' });
  await sharePrayer(user, 'fajr', 'mosque');
  await sendReminder(user, companion);
  await sendReminder(companion, user);
  await companion.backend.sendDua({ recipientId: user.userId, presetId: 'ease' });

  await companion.backend.joinChallenge(await createChallenge(user, [companion]));
  await user.backend.joinChallenge(await createChallenge(companion, [user], { template: 'fajrJamaah' }));
  await createChallenge(companion, [user]);
  return { user, companion };
}

it('leaves no document that names the user except the deletion marker', async () => {
  const { user } = await createActiveUser();

  await user.backend.deleteAccount();

  expect(await findPathsContaining(user.userId)).toEqual([`deletions/${user.userId}`]);
  expect(await findPathsContaining(user.username)).toEqual([]);
});

it("keeps a companion's own challenges, without the user's count", async () => {
  const { user, companion } = await createActiveUser();

  await user.backend.deleteAccount();

  const expectedChallenge = { createdBy: companion.userId, joinedCount: 1, total: 0 };
  expect(await readOnce(companion.backend.watchChallenges)).toMatchObject([
    expectedChallenge,
    expectedChallenge,
  ]);
});

it("finishes an interrupted deletion from the marker's trigger", async () => {
  const [user] = await createCompanions();
  await sharePrayer(user, 'asr', 'home');
  const { pairCode } = await readOnce(user.backend.watchProfile);
  const batch = adminFirestore.batch();
  for (const path of [`profiles/${user.userId}`, `usernames/${user.username}`, `pairCodes/${pairCode}`])
    batch.delete(adminFirestore.doc(path));

  await batch.set(adminFirestore.doc(`deletions/${user.userId}`), { expiresAt: getPastTimestamp() }).commit();

  await waitUntil(async () =>
    expect(await findPathsContaining(user.userId)).toEqual([`deletions/${user.userId}`]),
  );
});

it('releases the address and the username', async () => {
  const { backend, email, username } = await createUser();

  await backend.deleteAccount();

  await backend.signUp(email, PASSWORD);
  await backend.createProfile(buildProfileInput({ username }));
  expect(await readOnce(backend.watchProfile)).toMatchObject({ username });
});

it('deletes an account that has no profile', async () => {
  const { backend, email } = await createAccount();

  await backend.deleteAccount();

  await expect(backend.signInWithPassword(email, PASSWORD)).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
});

it("lets the deleted user's other client, whose token is still valid, write nothing", async () => {
  const [user, companion] = await createCompanions();
  const otherClient = { ...user, backend: createBackend() };
  await otherClient.backend.signInWithPassword(user.email, PASSWORD);
  const challengeId = await createChallenge(companion, [user]);

  await user.backend.deleteAccount();

  const { backend } = otherClient;
  await expect(backend.createProfile(buildProfileInput())).rejects.toMatchObject({ code: 'accountDeleted' });
  await expect(sharePrayer(otherClient, 'asr', 'home')).rejects.toMatchObject({ code: 'refused' });
  const outcomes = await collectOutcomes([
    backend.requestCompanionship(companion.username),
    backend.removeCompanionship(companion.userId),
    sendReminder(otherClient, companion),
    createChallenge(otherClient, [companion]),
    backend.joinChallenge(challengeId),
    backend.leaveChallenge(challengeId),
    backend.reportChallengeCount({ challengeId, installationId: randomUUID(), count: 1 }),
  ]);
  expect(outcomes).toEqual(Array(7).fill('profileRequired'));
});

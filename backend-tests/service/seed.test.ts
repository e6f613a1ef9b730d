import { seedEmulators } from '@dev/emulators/seed-emulators';
import { getTestEmail, MAIN_TEST_USERNAME, TEST_PASSWORD } from '@dev/emulators/test-logins';

import { createBackend } from '../support/users';
import { readOnce } from '../support/wait';

it('seeds the main test login with companions, a request, messages and challenges, once', async () => {
  await seedEmulators();
  await seedEmulators();

  const backend = createBackend();
  await backend.signInWithPassword(getTestEmail(MAIN_TEST_USERNAME), TEST_PASSWORD);
  expect(await readOnce(backend.watchCompanionships)).toMatchObject([
    { username: 'no_sharing', state: 'accepted' },
    { username: 'prayed_only', state: 'accepted' },
    { username: 'requester', state: 'incoming' },
    { username: 'shares_all', state: 'accepted' },
  ]);
  expect(await readOnce(backend.watchMessages)).toHaveLength(2);
  expect(await readOnce(backend.watchChallenges)).toMatchObject([
    { membership: 'invited' },
    { membership: 'joined' },
  ]);
});

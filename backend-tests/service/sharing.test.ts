import { getSharedPrayerId } from '@contract/documents';

import { findDocuments } from '../support/admin';
import { getDate } from '../support/dates';
import { sharePrayer, watchPrayers } from '../support/user-actions';
import { createCompanions, createUnrelatedUsers, createUser } from '../support/users';
import { observeValue, readOnce, waitUntil } from '../support/wait';

it('shows a companion each new status of a prayer in one row', async () => {
  const [owner, viewer] = await createCompanions();
  const prayers = await observeValue(watchPrayers(viewer, owner));

  for (const status of ['mosque', 'missed']) {
    await sharePrayer(owner, 'asr', status);
    await waitUntil(() =>
      expect(prayers.value).toEqual([{ userId: owner.userId, date: getDate(), prayer: 'asr', status }]),
    );
  }
});

it('reports no row before fromDate', async () => {
  const [owner, viewer] = await createCompanions();
  await sharePrayer(owner, 'asr', 'home', getDate(-7));
  await sharePrayer(owner, 'asr', 'home', getDate(-6));

  expect(await readOnce(watchPrayers(viewer, owner))).toMatchObject([{ date: getDate(-6) }]);
});

it('sends only the four shared fields of a local record', async () => {
  const { backend, userId } = await createUser();
  const row = { userId, date: getDate(), prayer: 'isha', status: 'home' } as const;

  await backend.setSharedPrayer({ ...row, loggedAt: 1, city: 'Makkah' });

  const [stored] = await findDocuments('sharedPrayers', 'userId', userId);
  expect([stored.id, stored.data()]).toEqual([getSharedPrayerId(row), row]);
});

it("does not send one account's write as another's", async () => {
  const [previousUser, { backend }] = await createUnrelatedUsers();
  const key = { userId: previousUser.userId, date: getDate(), prayer: 'asr' } as const;
  const expectedError = { code: 'notSignedIn' };

  await expect(backend.setSharedPrayer({ ...key, status: 'home' })).rejects.toMatchObject(expectedError);
  await expect(backend.deleteSharedPrayer(key)).rejects.toMatchObject(expectedError);
  await expect(backend.updateProfile(key.userId, { visibility: 'all' })).rejects.toMatchObject(expectedError);
});

it.each([
  ['prayedOnly', [{ prayer: 'dhuhr' }]],
  ['none', []],
])('deletes the rows that lowering visibility to %s no longer permits', async (visibility, expectedRows) => {
  const [owner, viewer] = await createCompanions();
  await sharePrayer(owner, 'dhuhr', 'home');
  await sharePrayer(owner, 'asr', 'missed');
  const prayers = await observeValue(watchPrayers(viewer, owner));

  await owner.backend.updateProfile(owner.userId, { visibility });

  await waitUntil(() => expect(prayers.value).toMatchObject(expectedRows));
});

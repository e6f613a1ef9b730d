import { getDate } from '../support/dates';
import { sendReminder, sharePrayer, watchPrayers } from '../support/user-actions';
import { createCompanions, createUser, readPairCode } from '../support/users';
import { observeValue, readOnce, waitUntil } from '../support/wait';

it("acceptance check 9: A enters B's code and B accepts, so each sees the other", async () => {
  const userA = await createUser();
  const userB = await createUser();
  const listOfA = await observeValue(userA.backend.watchCompanionships);
  const listOfB = await observeValue(userB.backend.watchCompanionships);

  await userA.backend.requestCompanionship(await readPairCode(userB));
  await waitUntil(() =>
    expect(listOfB.value).toMatchObject([{ username: userA.username, state: 'incoming' }]),
  );
  await userB.backend.answerRequest(userA.userId, 'accepted');

  await waitUntil(() =>
    expect(listOfA.value).toMatchObject([{ username: userB.username, state: 'accepted' }]),
  );
  await waitUntil(() =>
    expect(listOfB.value).toMatchObject([{ username: userA.username, state: 'accepted' }]),
  );
});

it('acceptance check 10: under prayedOnly, the Asr that A marks missed is not shared with B', async () => {
  const [userA, userB] = await createCompanions({ visibility: 'prayedOnly' });
  const prayers = await observeValue(watchPrayers(userB, userA));
  await sharePrayer(userA, 'dhuhr', 'mosque');
  await sharePrayer(userA, 'asr', 'home');
  await waitUntil(() => expect(prayers.value).toHaveLength(2));

  await expect(sharePrayer(userA, 'asr', 'missed')).rejects.toMatchObject({ code: 'refused' });
  await userA.backend.deleteSharedPrayer({ userId: userA.userId, date: getDate(), prayer: 'asr' });

  await waitUntil(() => expect(prayers.value).toMatchObject([{ prayer: 'dhuhr', status: 'mosque' }]));
});

it('acceptance check 11: the fourth reminder from A to B in a day is refused with the limit error', async () => {
  const [userA, userB] = await createCompanions();
  for (const remainingCount of [2, 1, 0])
    expect(await sendReminder(userA, userB)).toEqual({ remainingCount });

  await expect(sendReminder(userA, userB)).rejects.toMatchObject({ code: 'reminderLimitReached' });
  expect(await readOnce(userB.backend.watchMessages)).toHaveLength(3);
});

it("acceptance check 12: a deleted user disappears from their companions' lists and is signed out", async () => {
  const [userA, userB] = await createCompanions();
  const listOfB = await observeValue(userB.backend.watchCompanionships);
  const onAccount = jest.fn();
  userA.backend.watchAccount(onAccount);
  expect(listOfB.value).toHaveLength(1);

  await userA.backend.deleteAccount();

  await waitUntil(() => expect(listOfB.value).toEqual([]));
  expect(onAccount).toHaveBeenLastCalledWith(null);
});

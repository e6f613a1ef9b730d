import { randomUUID } from 'node:crypto';

import { INSTALLATIONS_PER_MEMBER } from '@contract/limits';

import { adminFirestore } from '../support/admin';
import { getDate } from '../support/dates';
import { createChallenge, sharePrayer, watchMembers } from '../support/user-actions';
import { createCompanions } from '../support/users';
import { observeValue, readOnce, waitUntil } from '../support/wait';

const PHONE_ID = randomUUID();
const TABLET_ID = randomUUID();

/** Returns a challenge that the creator has joined and `invitee` has not. */
async function setUpChallenge(overrides = {}) {
  const [creator, invitee] = await createCompanions();
  const challengeId = await createChallenge(creator, [invitee], overrides);
  const challenges = await observeValue(creator.backend.watchChallenges);
  return {
    creator,
    invitee,
    challengeId,
    reportCount: (user, count, installationId = PHONE_ID) =>
      user.backend.reportChallengeCount({ challengeId, installationId, count }),
    updateChallenge: (changes) => adminFirestore.doc(`challenges/${challengeId}`).update(changes),
    readChallenge: async () => (await adminFirestore.doc(`challenges/${challengeId}`).get()).data(),
    waitForChallenge: (expected) => waitUntil(() => expect(challenges.value).toMatchObject([expected])),
  };
}

describe('a tap challenge', () => {
  it('keeps the highest count of an installation', async () => {
    const { creator, reportCount, readChallenge } = await setUpChallenge();

    for (const count of [10, 30, 30, 20]) await reportCount(creator, count);

    expect(await readChallenge()).toMatchObject({ total: 30 });
  });

  it('adds concurrent counts of installations and members', async () => {
    const { creator, invitee, challengeId, reportCount, waitForChallenge } = await setUpChallenge();
    await invitee.backend.joinChallenge(challengeId);

    await Promise.all([
      reportCount(creator, 10),
      reportCount(creator, 5, TABLET_ID),
      reportCount(invitee, 33),
    ]);

    await waitForChallenge({ total: 48, state: 'open' });
    expect(await readOnce(watchMembers(creator, challengeId))).toMatchObject([
      { userId: invitee.userId, count: 33 },
      { userId: creator.userId, count: 15, countsByInstallation: { [PHONE_ID]: 10, [TABLET_ID]: 5 } },
    ]);
  });

  it('refuses a count from a user who has not joined', async () => {
    const { invitee, reportCount } = await setUpChallenge();

    await expect(reportCount(invitee, 1)).rejects.toMatchObject({ code: 'challengeNotFound' });
  });

  it('refuses a count from too many installations', async () => {
    const { creator, reportCount } = await setUpChallenge();
    for (let count = 0; count < INSTALLATIONS_PER_MEMBER; count += 1)
      await reportCount(creator, 1, randomUUID());

    await expect(reportCount(creator, 1)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('subtracts the count of a member who leaves', async () => {
    const { invitee, challengeId, reportCount, readChallenge } = await setUpChallenge();
    await invitee.backend.joinChallenge(challengeId);
    await reportCount(invitee, 40);

    await invitee.backend.leaveChallenge(challengeId);

    expect(await readChallenge()).toMatchObject({ total: 0 });
  });

  describe('at the collective target', () => {
    async function completeChallenge() {
      const fixture = await setUpChallenge({ target: 100 });
      await fixture.invitee.backend.joinChallenge(fixture.challengeId);
      await fixture.reportCount(fixture.creator, 60);
      await fixture.reportCount(fixture.invitee, 40);
      return fixture;
    }

    it('stays done when a member leaves', async () => {
      const { invitee, challengeId, readChallenge } = await completeChallenge();

      await invitee.backend.leaveChallenge(challengeId);

      expect(await readChallenge()).toMatchObject({ state: 'done', total: 100 });
    });

    it('refuses a further count', async () => {
      const { creator, reportCount } = await completeChallenge();

      await expect(reportCount(creator, 61)).rejects.toMatchObject({ code: 'challengeClosed' });
    });
  });

  it('accepts a count on its end date', async () => {
    const { creator, reportCount, readChallenge } = await setUpChallenge({ endDate: getDate() });

    await reportCount(creator, 1);

    expect(await readChallenge()).toMatchObject({ total: 1 });
  });

  it('refuses a count after its end date', async () => {
    const { creator, reportCount, updateChallenge } = await setUpChallenge();
    await updateChallenge({ endDate: getDate(-1) });

    await expect(reportCount(creator, 1)).rejects.toMatchObject({ code: 'challengeClosed' });
  });

  it('refuses a new member after its end date', async () => {
    const { invitee, challengeId, updateChallenge } = await setUpChallenge();
    await updateChallenge({ endDate: getDate(-1) });

    await expect(invitee.backend.joinChallenge(challengeId)).rejects.toMatchObject({
      code: 'challengeClosed',
    });
  });
});

describe('a Fajr challenge', () => {
  const FAJR_FIELDS = { template: 'fajrJamaah', target: 40 };

  it('never counts a re-logged Fajr twice', async () => {
    const { creator, updateChallenge, waitForChallenge } = await setUpChallenge(FAJR_FIELDS);
    await updateChallenge({ startDate: getDate(-1) });

    for (const status of ['mosque', 'mosque', 'home', 'mosque', 'mosque'])
      await sharePrayer(creator, 'fajr', status);
    await waitForChallenge({ total: 1 });
    await sharePrayer(creator, 'fajr', 'mosque', getDate(-1));

    await waitForChallenge({ total: 2 });
  });

  it.each([
    ['changed to home', (user) => sharePrayer(user, 'fajr', 'home')],
    [
      'cleared',
      ({ backend, userId }) => backend.deleteSharedPrayer({ userId, date: getDate(), prayer: 'fajr' }),
    ],
    [
      'hidden by visibility none',
      ({ backend, userId }) => backend.updateProfile(userId, { visibility: 'none' }),
    ],
  ])('stops counting a Fajr that is %s', async (_name, changeLog) => {
    const { creator, waitForChallenge } = await setUpChallenge(FAJR_FIELDS);
    await sharePrayer(creator, 'fajr', 'mosque');
    await waitForChallenge({ total: 1 });

    await changeLog(creator);

    await waitForChallenge({ total: 0 });
  });

  it('counts an invitee only once they join, and only mosque Fajrs within its dates', async () => {
    const { invitee, challengeId, updateChallenge, readChallenge } = await setUpChallenge(FAJR_FIELDS);
    await updateChallenge({ startDate: getDate(-1) });
    await sharePrayer(invitee, 'fajr', 'mosque');
    await sharePrayer(invitee, 'dhuhr', 'mosque');
    await sharePrayer(invitee, 'fajr', 'home', getDate(-1));
    await sharePrayer(invitee, 'fajr', 'mosque', getDate(-2));
    await sharePrayer(invitee, 'fajr', 'mosque', getDate(8));
    expect(await readChallenge()).toMatchObject({ total: 0 });

    await invitee.backend.joinChallenge(challengeId);

    expect(await readChallenge()).toMatchObject({ total: 1 });
  });

  it('stays done when a counted Fajr is changed', async () => {
    const [creator, invitee] = await createCompanions();
    await sharePrayer(creator, 'fajr', 'mosque');
    await createChallenge(creator, [invitee], { ...FAJR_FIELDS, target: 1 });
    await createChallenge(creator, [invitee], FAJR_FIELDS);
    const challenges = await observeValue(creator.backend.watchChallenges);

    await sharePrayer(creator, 'fajr', 'home');

    await waitUntil(() =>
      expect(challenges.value).toMatchObject([
        { state: 'open', total: 0 },
        { state: 'done', total: 1 },
      ]),
    );
  });

  it('refuses a tap count', async () => {
    const { creator, reportCount } = await setUpChallenge(FAJR_FIELDS);

    await expect(reportCount(creator, 40)).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

import { CHALLENGE_MAX_DURATION_DAYS, CHALLENGE_MAX_INVITEES, CHALLENGES_PER_DAY } from '@contract/limits';

import { findPathsContaining } from '../support/admin';
import { getDate } from '../support/dates';
import { createChallenge, watchMembers } from '../support/user-actions';
import { connectUsers, createCompanions, createUser } from '../support/users';
import { readOnce } from '../support/wait';

function readMembers(user, challengeId: string) {
  return readOnce(watchMembers(user, challengeId));
}

describe('createChallenge', () => {
  it('joins the creator and shows no invitee as a member', async () => {
    const [creator, invitee] = await createCompanions();

    const id = await createChallenge(creator, [invitee]);

    expect(await readOnce(creator.backend.watchChallenges)).toMatchObject([
      { id, membership: 'joined', joinedCount: 1, state: 'open', total: 0, startDate: getDate() },
    ]);
    expect(await readMembers(creator, id)).toMatchObject([{ username: creator.username, count: 0 }]);
  });

  it('shows an invitee the invitation but not the members', async () => {
    const [creator, invitee] = await createCompanions();

    const id = await createChallenge(creator, [invitee]);

    expect(await readOnce(invitee.backend.watchChallenges)).toMatchObject([
      { membership: 'invited', creatorUsername: creator.username },
    ]);
    await expect(readMembers(invitee, id)).rejects.toMatchObject({ code: 'refused' });
  });

  it('creates one challenge for a repeated challengeId', async () => {
    const [creator, invitee] = await createCompanions();
    const challengeId = await createChallenge(creator, [invitee]);

    await createChallenge(creator, [invitee], { challengeId, title: 'Second' });

    expect(await readOnce(creator.backend.watchChallenges)).toMatchObject([{ title: 'Together' }]);
  });

  it("refuses the id of another user's challenge", async () => {
    const [creator, invitee] = await createCompanions();
    const challengeId = await createChallenge(creator, [invitee]);

    await expect(createChallenge(invitee, [creator], { challengeId })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('refuses an invitee who is not an accepted companion', async () => {
    const [creator, invitee] = await createCompanions();

    await expect(createChallenge(creator, [invitee, await createUser()])).rejects.toMatchObject({
      code: 'notCompanions',
    });
  });

  it('accepts 20 invitees and refuses 21', async () => {
    const creator = await createUser();
    const invitees = [];
    while (invitees.length <= CHALLENGE_MAX_INVITEES) {
      invitees.push(await createUser());
      await connectUsers(invitees.at(-1), creator);
    }

    await expect(createChallenge(creator, invitees)).rejects.toMatchObject({ code: 'invalidInput' });
    await expect(createChallenge(creator, invitees.slice(1))).resolves.toEqual(expect.any(String));
  });

  it.each([-1, CHALLENGE_MAX_DURATION_DAYS + 1])(
    'refuses an end date %i days from today',
    async (dayOffset) => {
      const [creator, invitee] = await createCompanions();

      await expect(
        createChallenge(creator, [invitee], { endDate: getDate(dayOffset) }),
      ).rejects.toMatchObject({ code: 'endDateOutOfRange' });
    },
  );

  it('refuses the eleventh challenge of a day', async () => {
    const [creator, invitee] = await createCompanions();
    for (let count = 0; count < CHALLENGES_PER_DAY; count += 1) await createChallenge(creator, [invitee]);

    await expect(createChallenge(creator, [invitee])).rejects.toMatchObject({
      code: 'challengeLimitReached',
    });
  });
});

it('lets the creator rename a challenge', async () => {
  const [creator, invitee] = await createCompanions();
  const id = await createChallenge(creator, [invitee]);

  await creator.backend.renameChallenge(id, ' معًا ');

  expect(await readOnce(invitee.backend.watchChallenges)).toMatchObject([{ title: 'معًا' }]);
});

it('joins an invitee once when joinChallenge is repeated', async () => {
  const [creator, invitee] = await createCompanions();
  const id = await createChallenge(creator, [invitee]);

  await invitee.backend.joinChallenge(id);
  await invitee.backend.joinChallenge(id);

  expect(await readOnce(invitee.backend.watchChallenges)).toMatchObject([
    { membership: 'joined', joinedCount: 2 },
  ]);
  expect(await readMembers(invitee, id)).toHaveLength(2);
});

it('does not let a user join after declining the invitation', async () => {
  const [creator, invitee] = await createCompanions();
  const id = await createChallenge(creator, [invitee]);

  await invitee.backend.leaveChallenge(id);

  await expect(invitee.backend.joinChallenge(id)).rejects.toMatchObject({ code: 'challengeNotFound' });
});

it('deletes the challenge and its members when the creator leaves', async () => {
  const [creator, invitee] = await createCompanions();
  const id = await createChallenge(creator, [invitee]);
  await invitee.backend.joinChallenge(id);

  await creator.backend.leaveChallenge(id);

  expect(await findPathsContaining(id)).toEqual([]);
});

it("removes two former companions from each other's challenges, but not from a third user's", async () => {
  const [first, second] = await createCompanions();
  const third = await createUser();
  await connectUsers(third, first);
  await connectUsers(third, second);
  const firstId = await createChallenge(first, [second]);
  const secondId = await createChallenge(second, [first]);
  const thirdId = await createChallenge(third, [first, second]);
  await second.backend.joinChallenge(firstId);

  await first.backend.removeCompanionship(second.userId);

  expect(await readOnce(first.backend.watchChallenges)).toMatchObject([
    { id: thirdId },
    { id: firstId, joinedCount: 1 },
  ]);
  expect(await readOnce(second.backend.watchChallenges)).toMatchObject([{ id: thirdId }, { id: secondId }]);
});

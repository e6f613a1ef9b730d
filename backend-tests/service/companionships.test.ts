import { getCompanionshipId } from '@contract/documents';
import { LOOKUPS_PER_HOUR, REQUEST_COOLDOWN_DAYS } from '@contract/limits';

import { DAY_MS } from '@/lib/time';

import { adminFirestore, getPastTimestamp } from '../support/admin';
import { TIME_ZONE } from '../support/dates';
import { sendReminder, sharePrayer, watchPrayers } from '../support/user-actions';
import {
  createCompanions,
  createPendingRequest,
  createUnrelatedUsers,
  createUser,
  readPairCode,
} from '../support/users';
import { collectOutcomes, observeValue, readOnce, waitUntil } from '../support/wait';

function getCompanionshipReference(first, second) {
  return adminFirestore.doc(`companionships/${getCompanionshipId(first.userId, second.userId)}`);
}

describe('requestCompanionship', () => {
  it('finds a pair code typed in lower case with a hyphen', async () => {
    const [requester, addressee] = await createUnrelatedUsers();
    const code = (await readPairCode(addressee)).toLowerCase();

    const result = await requester.backend.requestCompanionship(` ${code.slice(0, 4)}-${code.slice(4)} `);

    expect(result).toEqual({ companionId: addressee.userId, username: addressee.username, state: 'pending' });
  });

  it('prefers a pair code to a username with the same spelling', async () => {
    const [requester, addressee] = await createUnrelatedUsers();
    const code = await readPairCode(addressee);
    await createUser({ username: code });

    expect(await requester.backend.requestCompanionship(code.toLowerCase())).toMatchObject({
      companionId: addressee.userId,
    });
  });

  it('keeps one outgoing request, without a time zone, when it is repeated', async () => {
    const [requester, addressee] = await createPendingRequest();

    await requester.backend.requestCompanionship(addressee.username);

    expect(await readOnce(requester.backend.watchCompanionships)).toMatchObject([
      { state: 'outgoing', timeZone: null },
    ]);
  });

  it("refuses the user's own code", async () => {
    const user = await createUser();

    await expect(user.backend.requestCompanionship(await readPairCode(user))).rejects.toMatchObject({
      code: 'selfRequest',
    });
  });

  it('refuses an existing companion', async () => {
    const [first, second] = await createCompanions();

    await expect(second.backend.requestCompanionship(first.username)).rejects.toMatchObject({
      code: 'alreadyCompanions',
    });
  });

  it('makes one accepted companionship of two simultaneous mutual requests', async () => {
    const [first, second] = await createUnrelatedUsers();

    const results = await Promise.all([
      first.backend.requestCompanionship(second.username),
      second.backend.requestCompanionship(first.username),
    ]);

    expect(results.map(({ state }) => state).sort()).toEqual(['accepted', 'pending']);
    expect(await readOnce(first.backend.watchCompanionships)).toMatchObject([{ state: 'accepted' }]);
  });

  it('counts failed lookups toward the hourly limit, until the hour has passed', async () => {
    const { backend, userId } = await createUser();
    const lookUpUnknownUser = () => collectOutcomes([backend.requestCompanionship('nobody_has_this_name')]);
    for (let count = 0; count < LOOKUPS_PER_HOUR; count += 1)
      expect(await lookUpUnknownUser()).toEqual(['userNotFound']);
    expect(await lookUpUnknownUser()).toEqual(['lookupLimitReached']);

    await adminFirestore.doc(`rateLimits/lookup_${userId}`).update({ expiresAt: getPastTimestamp() });

    expect(await lookUpUnknownUser()).toEqual(['userNotFound']);
  });
});

describe('a declined request', () => {
  it('cannot be repeated until the cooldown ends, even after an attempt to withdraw it', async () => {
    const [requester, addressee] = await createPendingRequest();
    await addressee.backend.answerRequest(requester.userId, 'declined');
    await requester.backend.removeCompanionship(addressee.userId);
    await expect(requester.backend.requestCompanionship(addressee.username)).rejects.toMatchObject({
      code: 'requestCooldown',
    });

    await getCompanionshipReference(requester, addressee).update({
      stateChangedAt: getPastTimestamp(REQUEST_COOLDOWN_DAYS * DAY_MS),
    });

    expect(await requester.backend.requestCompanionship(addressee.username)).toMatchObject({
      state: 'pending',
    });
  });

  it('does not stop the addressee from sending a request', async () => {
    const [requester, addressee] = await createPendingRequest();
    await addressee.backend.answerRequest(requester.userId, 'declined');

    expect(await addressee.backend.requestCompanionship(requester.username)).toMatchObject({
      state: 'pending',
    });
  });
});

describe('removeCompanionship', () => {
  it('withdraws a request, which can then no longer be accepted', async () => {
    const [requester, addressee] = await createPendingRequest();

    await requester.backend.removeCompanionship(addressee.userId);

    await expect(addressee.backend.answerRequest(requester.userId, 'accepted')).rejects.toMatchObject({
      code: 'refused',
    });
  });

  it("revokes access to the remover's prayers, including cached rows", async () => {
    const [remover, removed] = await createCompanions();
    await sharePrayer(remover, 'asr', 'home');
    expect(await readOnce(watchPrayers(removed, remover))).toHaveLength(1);
    const observer = { onValue: jest.fn(), onError: jest.fn() };

    await remover.backend.removeCompanionship(removed.userId);
    watchPrayers(removed, remover)(observer);

    await waitUntil(() =>
      expect(observer.onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'refused' })),
    );
    expect(observer.onValue).not.toHaveBeenCalled();
  });

  it('deletes the messages in both directions', async () => {
    const [remover, removed] = await createCompanions();
    await sendReminder(remover, removed);
    await sendReminder(removed, remover);

    await remover.backend.removeCompanionship(removed.userId);

    expect(await readOnce(remover.backend.watchMessages)).toEqual([]);
    expect(await readOnce(removed.backend.watchMessages)).toEqual([]);
  });

  it('applies the cooldown to the removed user, even if they also call removeCompanionship', async () => {
    const [remover, removed] = await createCompanions();

    await remover.backend.removeCompanionship(removed.userId);
    await removed.backend.removeCompanionship(remover.userId);

    await expect(removed.backend.requestCompanionship(remover.username)).rejects.toMatchObject({
      code: 'requestCooldown',
    });
  });
});

describe("a companion's time zone", () => {
  it('is copied on acceptance and after each change', async () => {
    const [traveller, viewer] = await createCompanions();
    const companionships = await observeValue(viewer.backend.watchCompanionships);
    await waitUntil(() => expect(companionships.value).toMatchObject([{ timeZone: TIME_ZONE }]));

    await traveller.backend.updateProfile(traveller.userId, { timeZone: 'Asia/Jakarta' });

    await waitUntil(() => expect(companionships.value).toMatchObject([{ timeZone: 'Asia/Jakarta' }]));
  });

  it('is copied as UTC when it is not an IANA zone', async () => {
    const [, viewer] = await createCompanions({ timeZone: 'Mars/Olympus' });

    await waitUntil(async () =>
      expect(await readOnce(viewer.backend.watchCompanionships)).toMatchObject([{ timeZone: 'UTC' }]),
    );
  });

  it('is erased on removal', async () => {
    const [remover, removed] = await createCompanions();
    const readTimeZones = async () =>
      (await getCompanionshipReference(remover, removed).get()).get('timeZones');
    await waitUntil(async () => expect(await readTimeZones()).toHaveProperty(remover.userId));

    await remover.backend.removeCompanionship(removed.userId);

    expect(await readTimeZones()).toEqual({});
  });
});

import { randomUUID } from 'node:crypto';

import { DUA_PUSHES_PER_DAY, REMINDERS_PER_DAY } from '@contract/limits';
import { PRESET_TEXTS } from '@contract/presets';

import { readOutbox, readPushToken } from '../support/admin';
import { getDate } from '../support/dates';
import { sendReminder } from '../support/user-actions';
import { connectUsers, createCompanions, createPendingRequest, createUnrelatedUsers } from '../support/users';
import { collectOutcomes, observeValue, readOnce, waitUntil } from '../support/wait';

const LIMIT_REACHED_ERROR = { code: 'reminderLimitReached' };

async function sendAllReminders(sender, recipient) {
  for (let count = 0; count < REMINDERS_PER_DAY; count += 1) await sendReminder(sender, recipient);
}

async function registerPushToken(user) {
  const pushToken = randomUUID();
  await user.backend.updateProfile(user.userId, { pushToken });
  return pushToken;
}

it('delivers messages to the listener, newest first, with the note as plain text', async () => {
  const [sender, recipient] = await createCompanions();
  const messages = await observeValue(recipient.backend.watchMessages);

  await sendReminder(sender, recipient);
  await sender.backend.sendDua({ recipientId: recipient.userId, presetId: 'ease', note: ' <b>آمين</b> ' });

  await waitUntil(() =>
    expect(messages.value).toMatchObject([
      {
        senderId: sender.userId,
        type: 'dua',
        presetId: 'ease',
        note: '<b>آمين</b>',
        sentAt: expect.any(Number),
      },
      { senderId: sender.userId, type: 'reminder', presetId: 'fajr', note: '' },
    ]),
  );
});

describe('sendReminder', () => {
  it('accepts exactly 3 of 5 concurrent reminders', async () => {
    const [sender, recipient] = await createCompanions();

    const outcomes = await collectOutcomes(Array.from({ length: 5 }, () => sendReminder(sender, recipient)));

    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'reminderLimitReached', 'reminderLimitReached']);
    expect(await readOnce(recipient.backend.watchMessages)).toHaveLength(3);
  });

  it('sends and counts a repeated messageId once', async () => {
    const [sender, recipient] = await createCompanions();
    const messageId = randomUUID();
    await sendReminder(sender, recipient, { messageId });

    expect(await sendReminder(sender, recipient, { messageId })).toEqual({ remainingCount: 2 });
    expect(await readOnce(recipient.backend.watchMessages)).toHaveLength(1);
  });

  it("refuses the id of another user's message", async () => {
    const [sender, recipient] = await createCompanions();
    const messageId = randomUUID();
    await sendReminder(sender, recipient, { messageId });

    await expect(sendReminder(recipient, sender, { messageId })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('counts each direction separately', async () => {
    const [sender, recipient] = await createCompanions();
    await sendAllReminders(sender, recipient);

    expect(await sendReminder(recipient, sender)).toEqual({ remainingCount: 2 });
  });

  it('keeps the count when the recipient is removed and added again', async () => {
    const [sender, recipient] = await createCompanions();
    await sendAllReminders(sender, recipient);

    await sender.backend.removeCompanionship(recipient.userId);
    await connectUsers(sender, recipient);

    await expect(sendReminder(sender, recipient)).rejects.toMatchObject(LIMIT_REACHED_ERROR);
  });

  it("starts a new count with the recipient's date, not with the sender's", async () => {
    const [sender, recipient] = await createCompanions();
    const timeZone = ['Etc/GMT-14', 'Etc/GMT+12'].find((zone) => getDate(0, zone) !== getDate());
    await sendAllReminders(sender, recipient);

    await sender.backend.updateProfile(sender.userId, { timeZone });
    await expect(sendReminder(sender, recipient)).rejects.toMatchObject(LIMIT_REACHED_ERROR);

    await recipient.backend.updateProfile(recipient.userId, { timeZone });
    expect(await sendReminder(sender, recipient)).toEqual({ remainingCount: 2 });
  });

  it('refuses a recipient who has not accepted', async () => {
    const [sender, recipient] = await createPendingRequest();

    await expect(sendReminder(sender, recipient)).rejects.toMatchObject({ code: 'notCompanions' });
  });
});

it('removes a push token from its previous profile when another account registers it', async () => {
  const [previousUser, nextUser] = await createUnrelatedUsers();
  const pushToken = await registerPushToken(previousUser);

  await nextUser.backend.updateProfile(nextUser.userId, { pushToken });

  await waitUntil(async () => expect(await readPushToken(previousUser.userId)).toBeNull());
  expect(await readPushToken(nextUser.userId)).toBe(pushToken);
});

describe('sendMessagePush', () => {
  it("pushes in the recipient's language, with the companion to open", async () => {
    const [sender, recipient] = await createCompanions({ language: 'en' }, { language: 'ar' });
    const pushToken = await registerPushToken(recipient);
    const messageId = randomUUID();

    await sendReminder(sender, recipient, { messageId, note: 'See you' });

    await waitUntil(async () =>
      expect(await readOutbox(pushToken)).toMatchObject([
        {
          title: `تذكير من \u2066${sender.username}\u2069`,
          body: `${PRESET_TEXTS.fajr.ar}\nSee you`,
          data: { companionId: sender.userId, messageId },
        },
      ]),
    );
  });

  it("delivers du'as past the daily cap without a push, and still pushes a reminder", async () => {
    const [sender, recipient] = await createCompanions();
    const pushToken = await registerPushToken(recipient);
    const sendDua = () => sender.backend.sendDua({ recipientId: recipient.userId, presetId: 'ease' });
    for (let count = 1; count <= DUA_PUSHES_PER_DAY; count += 1) {
      await sendDua();
      await waitUntil(async () => expect(await readOutbox(pushToken)).toHaveLength(count));
    }

    await sendDua();
    await sendReminder(sender, recipient);

    await waitUntil(async () =>
      expect(await readOutbox(pushToken)).toContainEqual(
        expect.objectContaining({ body: PRESET_TEXTS.fajr.en }),
      ),
    );
    expect(await readOutbox(pushToken)).toHaveLength(DUA_PUSHES_PER_DAY + 1);
    expect(await readOnce(recipient.backend.watchMessages)).toHaveLength(DUA_PUSHES_PER_DAY + 2);
  });
});

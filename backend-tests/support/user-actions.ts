import { randomUUID } from 'node:crypto';

import { getDate } from './dates';
import type { TestUser } from './users';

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

export function watchMembers(user: TestUser, challengeId: string) {
  return (observer) => user.backend.watchChallengeMembers(challengeId, observer);
}

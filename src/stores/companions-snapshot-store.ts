import { getChallengeStatus, snapshotSchema, type Snapshot } from '@/lib/companions';
import type { Companionship, Message } from '@/services/companions/companions-types';

import { createValueStore } from './persistence';

export const EMPTY_SNAPSHOT: Snapshot = {
  companionships: null,
  statusesByCompanion: {},
  messages: null,
  challenges: null,
  updatedAt: null,
  announcedUntil: 0,
  readUntil: 0,
};

/** Firestore's cache ends with the process, so this store is what an offline start shows. */
export const snapshotStore = createValueStore({
  key: 'companions-snapshot',
  schema: snapshotSchema,
  defaultValue: EMPTY_SNAPSHOT,
});

export const useSnapshotStore = snapshotStore.useStore;

export function selectCompanionships(snapshot: Snapshot, state: Companionship['state']): Companionship[] {
  return (snapshot.companionships ?? []).filter((companionship) => companionship.state === state);
}

export function selectCompanion(snapshot: Snapshot, companionId: string): Companionship | undefined {
  return selectCompanionships(snapshot, 'accepted').find((other) => other.companionId === companionId);
}

function selectUnreadMessages({ messages, readUntil }: Snapshot): Message[] {
  return (messages ?? []).filter(({ sentAt }) => sentAt > readUntil);
}

/** Counts the incoming requests, the unread messages and the open invitations. */
export function countNewItems(snapshot: Snapshot, now: number): number {
  return [
    ...selectCompanionships(snapshot, 'incoming'),
    ...selectUnreadMessages(snapshot),
    ...(snapshot.challenges ?? []).filter((challenge) => getChallengeStatus(challenge, now) === 'invited'),
  ].length;
}

/** Advances `readUntil`, unless an unread message is not among `shownMessages`. */
export function markMessagesRead(shownMessages: readonly Message[]): void {
  const unreadMessages = selectUnreadMessages(useSnapshotStore.getState());
  const [newestMessage] = unreadMessages;
  if (newestMessage && unreadMessages.every((message) => shownMessages.includes(message))) {
    snapshotStore.save({ readUntil: newestMessage.sentAt });
  }
}

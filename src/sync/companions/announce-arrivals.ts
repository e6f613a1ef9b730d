import { formatMessageTitle, PRESET_TEXTS } from '@contract/presets';
import { router, type Href } from 'expo-router';

import { isolateDirection } from '@/i18n/bidi';
import { getChallengeStatus } from '@/lib/companions';
import type { Challenge, Companionship, Message } from '@/services/companions/companions-types';
import { selectCompanion, useSnapshotStore } from '@/stores/companions-snapshot-store';
import { getFormatter } from '@/stores/formatter';
import { showToast } from '@/stores/toast-store';

// Each function compares a confirmed list with the stored snapshot, so it must run before that list is
// saved. The snapshot persists across a restart, so that nothing is announced twice. The first list after
// sign-in is history and is not announced.

function showToastWithLink(message: string, href: Href): void {
  const label = getFormatter().t('companions.arrivals.open');
  showToast({ message, action: { label, onPress: () => router.navigate(href) } });
}

export function announceCompanionships(companionships: readonly Companionship[]): void {
  const previousList = useSnapshotStore.getState().companionships;
  if (!previousList) return;
  const { t } = getFormatter();
  for (const { companionId, username, state, createdAt } of companionships) {
    const previous = previousList.find((other) => other.companionId === companionId);
    const values = { username: isolateDirection(username) };
    if (state === 'incoming' && previous?.createdAt !== createdAt) {
      showToastWithLink(t('companions.arrivals.request', values), '/companions');
    } else if (state === 'accepted' && previous?.state === 'outgoing') {
      showToastWithLink(t('companions.arrivals.accepted', values), `/companions/${companionId}`);
    }
  }
}

export function announceMessages(messages: readonly Message[]): void {
  const snapshot = useSnapshotStore.getState();
  const newMessages = messages.filter(({ sentAt }) => sentAt > snapshot.announcedUntil);
  const [message] = newMessages;
  if (!snapshot.messages || !message) return;

  const { t, language } = getFormatter();
  const sender = selectCompanion(snapshot, message.senderId);
  if (newMessages.length > 1 || !sender) {
    showToastWithLink(t('companions.arrivals.messages', { count: newMessages.length }), '/companions');
    return;
  }
  const title = formatMessageTitle(message.type, sender.username, language);
  showToastWithLink(
    `${title}: ${PRESET_TEXTS[message.presetId][language]}`,
    `/companions/${sender.companionId}`,
  );
}

export function announceInvitations(challenges: readonly Challenge[]): void {
  const previousList = useSnapshotStore.getState().challenges;
  const invitation = challenges.find(
    (challenge) =>
      getChallengeStatus(challenge, Date.now()) === 'invited' &&
      previousList?.every(({ id }) => id !== challenge.id),
  );
  if (!invitation) return;
  const username = isolateDirection(invitation.creatorUsername);
  showToastWithLink(
    getFormatter().t('companions.arrivals.invitation', { username }),
    `/challenges/${invitation.id}`,
  );
}

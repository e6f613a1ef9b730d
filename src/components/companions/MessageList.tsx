import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { markMessagesRead, useSnapshotStore } from '@/stores/companions-snapshot-store';

import { MessageRow } from './MessageRow';

/** Unread messages are shown even beyond this count. */
const COLLAPSED_MESSAGE_COUNT = 3;

/** Lists the received messages, or only those of `senderId`, and marks them as read. */
export function MessageList({ senderId }: { senderId?: string }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isExpanded, setIsExpanded] = useState(false);
  // A message keeps its "New" tag until the screen is closed.
  const [initialReadUntil] = useState(useSnapshotStore((snapshot) => snapshot.readUntil));
  const messages = useSnapshotStore(
    useShallow((snapshot) =>
      (snapshot.messages ?? []).filter((message) => !senderId || message.senderId === senderId),
    ),
  );

  useEffect(() => {
    if (isFocused) markMessagesRead(messages);
  }, [isFocused, messages]);

  if (messages.length === 0) return null;
  const shownMessages = messages.filter(
    ({ sentAt }, index) => isExpanded || index < COLLAPSED_MESSAGE_COUNT || sentAt > initialReadUntil,
  );
  return (
    <Section title={t('companions.messages.title')}>
      <ListGroup>
        {shownMessages.map((message) => (
          <MessageRow key={message.id} message={message} isNew={message.sentAt > initialReadUntil} />
        ))}
        {shownMessages.length < messages.length && (
          <ListRow
            title={t('companions.messages.showAll')}
            titleColor="primary"
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

import type { MessageDocument } from '@contract/documents';
import { noteSchema } from '@contract/fields';
import {
  addDoc,
  collection,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { MessageService } from '../companions-backend';
import type { Message } from '../companions-types';
import type { Connection } from './connection';
import { callFunction, runRequest } from './requests';
import { watchQuery } from './subscriptions';

const WATCHED_MESSAGE_COUNT = 30;

function toMessage(document: QueryDocumentSnapshot<MessageDocument>): Message {
  const { from, type, presetId, note, sentAt } = document.data();
  return { id: document.id, senderId: from, type, presetId, note, sentAt: sentAt.toMillis() };
}

export function createMessageService(connection: Connection): MessageService {
  return {
    watchMessages: (observer) =>
      watchQuery<MessageDocument, Message[]>(
        query(
          collection(connection.getFirestore(), 'messages'),
          where('to', '==', connection.requireUserId()),
          orderBy('sentAt', 'desc'),
          limit(WATCHED_MESSAGE_COUNT),
        ),
        (documents) => documents.map(toMessage),
        observer,
      ),

    sendDua: ({ recipientId, presetId, note = '' }) =>
      runRequest(async () => {
        await addDoc(collection(connection.getFirestore(), 'messages'), {
          from: connection.requireUserId(),
          to: recipientId,
          type: 'dua',
          presetId,
          note: noteSchema.parse(note),
          sentAt: serverTimestamp(),
        });
      }),

    sendReminder: (input) => callFunction(connection, 'sendReminder', input),
  };
}

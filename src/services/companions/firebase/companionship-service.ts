import { getCompanionshipId, type CompanionshipDocument } from '@contract/documents';
import { collection, doc, query, serverTimestamp, updateDoc, where } from 'firebase/firestore';

import type { CompanionshipService } from '../companions-backend';
import type { Companionship, Unsubscribe } from '../companions-types';
import type { Connection } from './connection';
import { callFunction, runRequest } from './requests';
import { watchQuery } from './subscriptions';

function toCompanionship(stored: CompanionshipDocument, userId: string): Companionship {
  const isRequester = stored.requester === userId;
  const companionId = isRequester ? stored.addressee : stored.requester;
  const pendingState = isRequester ? 'outgoing' : 'incoming';
  return {
    companionId,
    username: isRequester ? stored.addresseeUsername : stored.requesterUsername,
    state: stored.state === 'accepted' ? 'accepted' : pendingState,
    timeZone: stored.timeZones[companionId] ?? null,
    createdAt: stored.createdAt.toMillis(),
  };
}

export function createCompanionshipService(connection: Connection): CompanionshipService {
  return {
    watchCompanionships(observer): Unsubscribe {
      const userId = connection.requireUserId();
      // A filter on `state` would hide a pending local answer from `hasPendingWrites`.
      return watchQuery<CompanionshipDocument, Companionship[]>(
        query(
          collection(connection.getFirestore(), 'companionships'),
          where('userIds', 'array-contains', userId),
        ),
        (documents) =>
          documents
            .map((document) => document.data())
            .filter(({ state }) => state === 'pending' || state === 'accepted')
            .map((stored) => toCompanionship(stored, userId))
            .sort((first, second) => (first.username < second.username ? -1 : 1)),
        observer,
      );
    },

    requestCompanionship: (codeOrUsername) =>
      callFunction(connection, 'requestCompanionship', { codeOrUsername }),

    answerRequest: (requesterId, answer) =>
      runRequest(() => {
        const companionshipId = getCompanionshipId(connection.requireUserId(), requesterId);
        const reference = doc(connection.getFirestore(), 'companionships', companionshipId);
        return updateDoc(reference, { state: answer, stateChangedAt: serverTimestamp() });
      }),

    removeCompanionship: (companionId) => callFunction(connection, 'removeCompanionship', { companionId }),
  };
}

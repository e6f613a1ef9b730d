import type { ChallengeDocument } from '@contract/documents';
import { challengeTitleSchema } from '@contract/fields';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { ChallengeService } from '../companions-backend';
import type { Challenge, ChallengeMember, Unsubscribe } from '../companions-types';
import type { Connection } from './connection';
import { callFunction, runRequest } from './requests';
import { watchQuery } from './subscriptions';

const WATCHED_CHALLENGE_COUNT = 50;

function toChallenge(document: QueryDocumentSnapshot<ChallengeDocument>, userId: string): Challenge {
  const { memberIds, invitedIds, createdAt, ...details } = document.data();
  return {
    ...details,
    id: document.id,
    membership: invitedIds.includes(userId) ? 'invited' : 'joined',
    joinedCount: memberIds.length - invitedIds.length,
    createdAt: createdAt.toMillis(),
  };
}

export function createChallengeService(connection: Connection): ChallengeService {
  return {
    watchChallenges(observer): Unsubscribe {
      const userId = connection.requireUserId();
      return watchQuery<ChallengeDocument, Challenge[]>(
        query(
          collection(connection.getFirestore(), 'challenges'),
          where('memberIds', 'array-contains', userId),
          orderBy('createdAt', 'desc'),
          limit(WATCHED_CHALLENGE_COUNT),
        ),
        (documents) => documents.map((document) => toChallenge(document, userId)),
        observer,
      );
    },

    watchChallengeMembers: (challengeId, observer) =>
      watchQuery<ChallengeMember, ChallengeMember[]>(
        query(
          collection(connection.getFirestore(), 'challenges', challengeId, 'members'),
          orderBy('count', 'desc'),
        ),
        (documents) => documents.map((document) => document.data()),
        observer,
      ),

    createChallenge: (input) => callFunction(connection, 'createChallenge', input),

    renameChallenge: (challengeId, title) =>
      runRequest(() =>
        updateDoc(doc(connection.getFirestore(), 'challenges', challengeId), {
          title: challengeTitleSchema.parse(title),
        }),
      ),

    joinChallenge: (challengeId) => callFunction(connection, 'joinChallenge', { challengeId }),

    leaveChallenge: (challengeId) => callFunction(connection, 'leaveChallenge', { challengeId }),

    reportChallengeCount: (input) => callFunction(connection, 'reportChallengeCount', input),
  };
}

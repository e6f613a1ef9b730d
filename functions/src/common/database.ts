import {
  getFirestore,
  GrpcStatus,
  type CollectionReference,
  type Query,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import type {
  ChallengeDocument,
  ChallengeMemberDocument,
  CompanionshipDocument,
  MessageDocument,
  ProfileDocument,
  SharedPrayerDocument,
} from '../../../contract/documents';

/** The document type of each top-level collection. A TTL policy deletes the documents with `expiresAt`. */
interface DocumentByCollection {
  profiles: ProfileDocument;
  sharedPrayers: SharedPrayerDocument;
  companionships: CompanionshipDocument;
  messages: MessageDocument;
  challenges: ChallengeDocument;
  usernames: { userId: string };
  pairCodes: { userId: string };
  rateLimits: { userIds: string[]; count: number; expiresAt: Timestamp };
  signInCodes: { userId: string; codeHash: string; attemptCount: number; expiresAt: Timestamp };
  deletions: { expiresAt: Timestamp };
}

export const DELETE_BATCH_SIZE = 400;
/** Each conflict on a quota means that another caller used it, so this exceeds the largest quota. */
const MAX_TRANSACTION_ATTEMPTS = 12;

export function getCollection<Name extends keyof DocumentByCollection>(
  name: Name,
): CollectionReference<DocumentByCollection[Name]> {
  return getFirestore().collection(name) as CollectionReference<DocumentByCollection[Name]>;
}

export function getMembersCollection(challengeId: string): CollectionReference<ChallengeMemberDocument> {
  const members = getCollection('challenges').doc(challengeId).collection('members');
  return members as CollectionReference<ChallengeMemberDocument>;
}

function isPreconditionFailure(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === GrpcStatus.ALREADY_EXISTS || code === GrpcStatus.FAILED_PRECONDITION;
}

/** The SDK retries a transaction that lost a lock. This also retries one whose write precondition failed. */
export async function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await getFirestore().runTransaction(update);
    } catch (error) {
      if (!isPreconditionFailure(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.limit(DELETE_BATCH_SIZE).get();
    const batch = getFirestore().batch();
    docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === DELETE_BATCH_SIZE);
}

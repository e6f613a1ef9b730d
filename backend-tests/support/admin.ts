import { EMULATOR_OPTIONS } from '@dev/emulators/emulator-config';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

/** Bypasses the rules. Tests use it to inspect server-only documents and to simulate the passing of time. */
export const adminFirestore = getFirestore(initializeApp({ projectId: EMULATOR_OPTIONS.projectId }));

afterAll(() => adminFirestore.terminate());

export function getPastTimestamp(ageMs = 1000) {
  return Timestamp.fromMillis(Date.now() - ageMs);
}

export async function findDocuments(collectionName: string, field: string, value: string) {
  return (await adminFirestore.collection(collectionName).where(field, '==', value).get()).docs;
}

export async function readPushToken(userId: string) {
  return (await adminFirestore.doc(`profiles/${userId}`).get()).get('pushToken');
}

/** Returns what the fake senders sent to an e-mail address or a push token, oldest first. */
export async function readOutbox(recipient: string) {
  const items = (await findDocuments('devOutbox', 'to', recipient)).map((document) => document.data());
  return items.sort((first, second) => first.sentAt - second.sentAt);
}

/** Returns the path of every document whose path or data contains `text`, except the fake senders' outbox. */
export async function findPathsContaining(text: string) {
  const collections = (await adminFirestore.listCollections()).filter(({ id }) => id !== 'devOutbox');
  const snapshots = await Promise.all(
    [...collections, adminFirestore.collectionGroup('members')].map((query) => query.get()),
  );
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => `${document.ref.path} ${JSON.stringify(document.data())}`.includes(text))
    .map((document) => document.ref.path);
}

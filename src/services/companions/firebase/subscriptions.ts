import {
  onSnapshot,
  type DocumentReference,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Observer, Unsubscribe } from '../companions-types';
import { toCompanionsError } from './to-companions-error';

// Snapshots with pending writes are skipped, so the server's confirmation must raise a snapshot of its own.
// A locally accepted request would otherwise start a prayer listener that the rules still deny.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function reportError(observer: Observer<never>, error: FirestoreError): void {
  // `aborted` is what terminating the client at sign-out sends to each remaining listener.
  if (error.code !== 'aborted') observer.onError(toCompanionsError(error));
}

/** Reports the result of `mapDocuments` for the documents that match `query`, whose stored type is `Stored`. */
export function watchQuery<Stored, Value>(
  query: Query,
  mapDocuments: (documents: QueryDocumentSnapshot<Stored>[]) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  return onSnapshot(
    query as Query<Stored>,
    LISTEN_OPTIONS,
    ({ docs, metadata }) => {
      if (!metadata.hasPendingWrites)
        observer.onValue(mapDocuments(docs), { isFromCache: metadata.fromCache });
    },
    (error) => reportError(observer, error),
  );
}

/** Reports the document, or null once the server confirms that it does not exist. */
export function watchDocument<Stored>(
  reference: DocumentReference,
  observer: Observer<Stored | null>,
): Unsubscribe {
  return onSnapshot(
    reference as DocumentReference<Stored>,
    LISTEN_OPTIONS,
    (snapshot) => {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      if (hasPendingWrites || (fromCache && !snapshot.exists())) return;
      observer.onValue(snapshot.data() ?? null, { isFromCache: fromCache });
    },
    (error) => reportError(observer, error),
  );
}

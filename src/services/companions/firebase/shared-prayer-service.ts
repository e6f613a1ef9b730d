import { getSharedPrayerId } from '@contract/documents';
import { collection, deleteDoc, doc, query, setDoc, where, type DocumentReference } from 'firebase/firestore';

import type { SharedPrayerService } from '../companions-backend';
import type { SharedPrayer, SharedPrayerKey } from '../companions-types';
import type { Connection } from './connection';
import { runRequest } from './requests';
import { watchQuery } from './subscriptions';

export function createSharedPrayerService(connection: Connection): SharedPrayerService {
  function getOwnRow(key: SharedPrayerKey): DocumentReference {
    connection.requireUserId(key.userId);
    return doc(connection.getFirestore(), 'sharedPrayers', getSharedPrayerId(key));
  }

  return {
    // One query per user: the read rule needs a `get()` for each, and a query may make only 10.
    watchSharedPrayers: (userId, fromDate, observer) =>
      watchQuery<SharedPrayer, SharedPrayer[]>(
        query(
          collection(connection.getFirestore(), 'sharedPrayers'),
          where('userId', '==', userId),
          where('date', '>=', fromDate),
        ),
        (documents) => documents.map((document) => document.data()),
        observer,
      ),

    // The fields are listed, so that no other field of a caller's record leaves the device.
    setSharedPrayer: ({ userId, date, prayer, status }) =>
      runRequest(() => setDoc(getOwnRow({ userId, date, prayer }), { userId, date, prayer, status })),

    deleteSharedPrayer: (key) => runRequest(() => deleteDoc(getOwnRow(key))),
  };
}

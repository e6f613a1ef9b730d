import { doc, setDoc } from 'firebase/firestore';

import type { ProfileService } from '../companions-backend';
import type { ProfileChanges } from '../companions-types';
import type { Connection } from './connection';
import { callFunction, runRequest } from './requests';
import { watchDocument } from './subscriptions';

export function writeProfile(connection: Connection, userId: string, changes: ProfileChanges): Promise<void> {
  const reference = doc(connection.getFirestore(), 'profiles', connection.requireUserId(userId));
  return setDoc(reference, changes, { merge: true });
}

export function createProfileService(connection: Connection): ProfileService {
  return {
    watchProfile: (observer) =>
      watchDocument(doc(connection.getFirestore(), 'profiles', connection.requireUserId()), observer),

    createProfile: (input) => callFunction(connection, 'createProfile', input),

    updateProfile: (userId, changes) => runRequest(() => writeProfile(connection, userId, changes)),
  };
}

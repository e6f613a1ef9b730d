import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import type { CompanionsBackend } from '../companions/companions-backend';
import type { FirebaseBackendConfig } from '../companions/firebase/connection';
import { createFirebaseBackend } from '../companions/firebase/create-firebase-backend';

export type FirebaseProject = Pick<FirebaseBackendConfig, 'options' | 'emulatorHost'>;

/** Creates a backend whose Auth session is kept in AsyncStorage. Load this module with `import()`. */
export function createDeviceBackend(project: FirebaseProject): CompanionsBackend {
  return createFirebaseBackend({ ...project, persistence: getReactNativePersistence(AsyncStorage) });
}

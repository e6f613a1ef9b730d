import { deleteApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';

import { CompanionsError } from '../companions-error';

/** The Firebase Emulator Suite's default ports. */
const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export interface FirebaseBackendConfig {
  options: FirebaseOptions;
  /** Where Auth keeps the session across restarts. */
  persistence: Persistence;
  /** The host name of the emulators. Without it, the backend uses the project in `options`. */
  emulatorHost?: string;
  /** Part of the stored session's key. The default is unique in the process and the same at every start. */
  appName?: string;
}

export interface Connection {
  auth: Auth;
  functions: Functions;
  /** Returns the current session's Firestore client. Do not keep it: a sign-out terminates it. */
  getFirestore(): Firestore;
  /** Throws `notSignedIn` if nobody is signed in, or someone other than `expectedUserId`. */
  requireUserId(expectedUserId?: string): string;
  /** Closes and reopens Firestore's streams, which resets their backoff. */
  restartNetwork(): Promise<void>;
  close(): Promise<void>;
}

let connectionCount = 0;

export function createConnection({
  options,
  persistence,
  emulatorHost,
  appName,
}: FirebaseBackendConfig): Connection {
  connectionCount += 1;
  const app = initializeApp(options, appName ?? `companions-${connectionCount}`);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, emulatorHost, EMULATOR_PORTS.functions);
  }

  let session: { userId: string; firestore: Firestore } | undefined;

  function createFirestore(): Firestore {
    // The default collector keeps the rows of a removed companion and replays them to a new listener.
    const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
    const firestore = initializeFirestore(app, { localCache, ignoreUndefinedProperties: true });
    if (emulatorHost) connectFirestoreEmulator(firestore, emulatorHost, EMULATOR_PORTS.firestore);
    return firestore;
  }

  /** Drops the cache, the listeners and the unsent writes of a user who is no longer signed in. */
  function endStaleSession(): void {
    if (!session || session.userId === auth.currentUser?.uid) return;
    void terminate(session.firestore);
    session = undefined;
  }

  function requireUserId(expectedUserId?: string): string {
    const userId = auth.currentUser?.uid;
    if (userId === undefined || userId !== (expectedUserId ?? userId))
      throw new CompanionsError('notSignedIn');
    return userId;
  }

  function getFirestore(): Firestore {
    endStaleSession();
    session ??= { userId: requireUserId(), firestore: createFirestore() };
    return session.firestore;
  }

  async function restartNetwork(): Promise<void> {
    const firestore = getFirestore();
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  onAuthStateChanged(auth, endStaleSession);
  return { auth, functions, getFirestore, requireUserId, restartNetwork, close: () => deleteApp(app) };
}

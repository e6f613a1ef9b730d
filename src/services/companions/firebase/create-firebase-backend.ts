import type { CompanionsBackend } from '../companions-backend';
import { createAuthService } from './auth-service';
import { createChallengeService } from './challenge-service';
import { createCompanionshipService } from './companionship-service';
import { createConnection, type FirebaseBackendConfig } from './connection';
import { createMessageService } from './message-service';
import { createProfileService } from './profile-service';
import { runRequest } from './requests';
import { createSharedPrayerService } from './shared-prayer-service';

export interface FirebaseBackend extends CompanionsBackend {
  /** Closes the connections, so that a Node process can exit. The stored session is kept. */
  close(): Promise<void>;
}

/** Load this module with `import()`: a user without an account must evaluate no Firebase module. */
export function createFirebaseBackend(config: FirebaseBackendConfig): FirebaseBackend {
  const connection = createConnection(config);
  return {
    ...createAuthService(connection),
    ...createProfileService(connection),
    ...createCompanionshipService(connection),
    ...createSharedPrayerService(connection),
    ...createMessageService(connection),
    ...createChallengeService(connection),
    resetConnection: () => runRequest(connection.restartNetwork),
    close: connection.close,
  };
}

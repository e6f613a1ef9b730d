import { browserLocalPersistence } from 'firebase/auth';

import type { CompanionsBackend } from '@/services/companions/companions-backend';
import { createFirebaseBackend } from '@/services/companions/firebase/create-firebase-backend';

import { EMULATOR_OPTIONS } from '../emulators/emulator-config';

export function createEmulatorBackend(emulatorHost: string): CompanionsBackend {
  return createFirebaseBackend({
    options: EMULATOR_OPTIONS,
    emulatorHost,
    persistence: browserLocalPersistence,
  });
}

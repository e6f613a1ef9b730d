import type { CompanionsBackend } from '@/services/companions/companions-backend';

import type { StandIns } from '../stand-ins';

declare global {
  /** A flow test sets this before the page loads, since the exported preview is built without a host. */
  var emulatorHost: string | undefined;
}

/** Replaces the in-memory backend with the Firebase client if an emulator host is set. */
export function connectEmulators(standIns: StandIns): void {
  const host = globalThis.emulatorHost ?? process.env.EXPO_PUBLIC_EMULATOR_HOST;
  if (!host) return;
  let backend: Promise<CompanionsBackend> | undefined;
  standIns.loadCompanionsBackend = () =>
    (backend ??= import('./emulator-backend').then((loaded) => loaded.createEmulatorBackend(host)));
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => standIns.connectivity.setOnline(navigator.onLine));
  }
}

import { getServices } from '@/services';
import type { CompanionsBackend } from '@/services/companions/companions-backend';
import { CompanionsError } from '@/services/companions/companions-error';

import { useCompanionsStatusStore } from './companions-status-store';

/** Evaluates the Firebase modules at its first call. Rejects if `isCompanionsAvailable` is false. */
export async function loadBackend(): Promise<CompanionsBackend> {
  const { loadCompanionsBackend } = getServices();
  if (!loadCompanionsBackend) throw new Error('loadBackend was called in a build without a backend');
  return loadCompanionsBackend();
}

/** Runs a request that the user waits for. Without a network it rejects with `offline` and sends nothing. */
export async function callBackend<Result>(
  request: (backend: CompanionsBackend) => Promise<Result>,
): Promise<Result> {
  if (!useCompanionsStatusStore.getState().isOnline) throw new CompanionsError('offline');
  return request(await loadBackend());
}

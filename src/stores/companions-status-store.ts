import { create } from 'zustand';

import { getServices } from '@/services';
import type { CompanionsBackend } from '@/services/companions/companions-backend';
import { CompanionsError } from '@/services/companions/companions-error';

import type { LoadState } from './persistence';

type ConnectionStatus = {
  isOnline: boolean;
  /** `stale` means that the listeners have lost the server, and `failed` that one of them has ended. */
  listenerState: 'connecting' | 'live' | 'stale' | 'failed';
  hasSendFailed: boolean;
};

type CompanionsStatus = ConnectionStatus & {
  /** The state of the stored account, snapshot and outboxes. */
  loadState: LoadState;
  /** The session restarts when this changes. */
  reconnectCount: number;
};

export const INITIAL_CONNECTION_STATUS: ConnectionStatus = {
  isOnline: true,
  listenerState: 'connecting',
  hasSendFailed: false,
};

export const useCompanionsStatusStore = create<CompanionsStatus>(() => ({
  ...INITIAL_CONNECTION_STATUS,
  loadState: 'loading',
  reconnectCount: 0,
}));

export function selectIsOffline({ isOnline, listenerState }: ConnectionStatus): boolean {
  return !isOnline || listenerState === 'stale';
}

export function reconnectCompanions(): void {
  useCompanionsStatusStore.setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
}

export function isCompanionsAvailable(): boolean {
  return getServices().loadCompanionsBackend !== null;
}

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

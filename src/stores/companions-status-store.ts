import { create } from 'zustand';

import { getServices } from '@/services';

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

import type { CompanionsBackend } from '@/services/companions/companions-backend';
import { CompanionsError, type CompanionsErrorCode } from '@/services/companions/companions-error';
import type { Observer, Unsubscribe } from '@/services/companions/companions-types';

import { createBackendRequests, type BackendRequests } from './backend-requests';
import { createBackendStore, watchState, type BackendState, type BackendStore } from './backend-state';

type RequestName = keyof BackendRequests;

export type BackendStandIn = CompanionsBackend & {
  /** Changing this state is how another user acts. */
  store: BackendStore;
  /** Every request in order, including those that failed. */
  requests: { name: RequestName; args: unknown[] }[];
  /** A request named here rejects with the code, or waits for the promise before it runs. */
  overrides: Partial<Record<RequestName, CompanionsErrorCode | Promise<void>>>;
};

/** An in-memory backend for one user, for screen tests, screenshots and a preview without emulators. */
export function createBackendStandIn(): BackendStandIn {
  const store = createBackendStore();

  function watchConfirmedState<Value>(
    select: (state: BackendState) => Value,
    observer: Observer<Value>,
  ): Unsubscribe {
    return watchState(store, select, (value) => observer.onValue(value, { isFromCache: false }));
  }

  function recordRequest(name: RequestName, request: (...args: never[]) => Promise<unknown>): typeof request {
    return async (...args) => {
      standIn.requests.push({ name, args });
      const override = standIn.overrides[name];
      if (typeof override === 'string') throw new CompanionsError(override);
      await override;
      return request(...args);
    };
  }

  const recordedRequests = Object.entries(createBackendRequests(store)).map(([name, request]) => [
    name,
    recordRequest(name as RequestName, request),
  ]);

  const standIn: BackendStandIn = {
    ...(Object.fromEntries(recordedRequests) as BackendRequests),
    store,
    requests: [],
    overrides: {},
    resetConnection: async () => undefined,
    watchAccount: (onAccount) => watchState(store, (state) => state.account, onAccount),
    watchProfile: (observer) => watchConfirmedState((state) => state.profile, observer),
    watchCompanionships: (observer) => watchConfirmedState((state) => state.companionships, observer),
    watchSharedPrayers: (userId, fromDate, observer) =>
      watchConfirmedState(
        (state) => state.sharedPrayers.filter((row) => row.userId === userId && row.date >= fromDate),
        observer,
      ),
    watchMessages: (observer) => watchConfirmedState((state) => state.messages, observer),
    watchChallenges: (observer) => watchConfirmedState((state) => state.challenges, observer),
    watchChallengeMembers: (id, observer) =>
      watchConfirmedState((state) => state.membersByChallenge[id] ?? [], observer),
  };
  return standIn;
}

import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type {
  Account,
  Challenge,
  ChallengeMember,
  Companionship,
  Message,
  Profile,
  SharedPrayer,
  Unsubscribe,
} from '@/services/companions/companions-types';

/** What the server holds, as the signed-in user sees it. */
export type BackendState = {
  account: Account | null;
  profile: Profile | null;
  companionships: Companionship[];
  sharedPrayers: SharedPrayer[];
  messages: Message[];
  challenges: Challenge[];
  membersByChallenge: Record<string, ChallengeMember[]>;
};

export const SIGNED_OUT_STATE: BackendState = {
  account: null,
  profile: null,
  companionships: [],
  sharedPrayers: [],
  messages: [],
  challenges: [],
  membersByChallenge: {},
};

export type BackendStore = StoreApi<BackendState>;

export function createBackendStore(): BackendStore {
  return createStore(() => SIGNED_OUT_STATE);
}

/** Reports the selected value first and after each change, never synchronously, as Firebase does. */
export function watchState<Value>(
  store: BackendStore,
  select: (state: BackendState) => Value,
  onValue: (value: Value) => void,
): Unsubscribe {
  let isSubscribed = true;
  const reportValue = (value: Value): void =>
    void Promise.resolve().then(() => isSubscribed && onValue(value));
  reportValue(select(store.getState()));
  const unsubscribe = store.subscribe((state, previous) => {
    if (!shallow(select(state), select(previous))) reportValue(select(state));
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

import { countUnsentChanges, type StoredAccount } from '@/lib/companions';
import { useAccountStore } from '@/stores/account-store';
import { selectOutbox, useOutboxStore } from '@/stores/outbox-store';

export type SignedInUser = NonNullable<StoredAccount['account']> & NonNullable<StoredAccount['profile']>;

/** Returns null until there is both an account and a profile. `visibility` includes an unsent change. */
export function useSignedInUser(): SignedInUser | null {
  const { account, profile } = useAccountStore();
  const unsentVisibility = useOutboxStore(
    (state) => account && selectOutbox(state, account.userId).visibility,
  );
  return account && profile && { ...account, ...profile, visibility: unsentVisibility ?? profile.visibility };
}

export function useUnsentChangeCount(userId: string): number {
  return useOutboxStore((state) => countUnsentChanges(selectOutbox(state, userId)));
}

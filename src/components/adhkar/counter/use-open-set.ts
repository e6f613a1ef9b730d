import { useState } from 'react';

import { useNow } from '@/hooks/use-clock';
import { hasSetExpired, type AdhkarCategory, type AdhkarSet } from '@/lib/adhkar';
import { selectSession, useDhikrSessionStore } from '@/stores/dhikr-session-store';

import { useCurrentSet } from '../use-adhkar-set';

/**
 * Returns the set that was current at mount, also after a prayer time or midnight has passed. Once that set
 * has expired, returns the current one with `isInitialSet` false.
 */
export function useOpenSet(category: AdhkarCategory): { set: AdhkarSet; isInitialSet: boolean } {
  const now = useNow();
  const currentSet = useCurrentSet(category);
  const [{ set, openedAt, isInitialSet }, setOpenState] = useState({
    set: currentSet,
    openedAt: now,
    isInitialSet: true,
  });
  const isExpired = useDhikrSessionStore((state) => {
    const lastActiveAt = Math.max(openedAt, selectSession(state, set)?.updatedAt ?? 0);
    return hasSetExpired(set, currentSet, now - lastActiveAt);
  });
  if (isExpired) setOpenState({ set: currentSet, openedAt: now, isInitialSet: false });
  return { set, isInitialSet };
}

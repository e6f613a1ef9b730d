import { useShallow } from 'zustand/react/shallow';

import { useNow } from '@/hooks/use-clock';
import { getChallengeStatus, type ChallengeStatus } from '@/lib/companions';
import type { Challenge } from '@/services/companions/companions-types';
import { useSnapshotStore } from '@/stores/companions-snapshot-store';

/** Returns the challenges that have one of `statuses`, newest first. */
export function useChallenges(statuses: readonly ChallengeStatus[]): Challenge[] {
  const now = useNow();
  return useSnapshotStore(
    useShallow(({ challenges }) =>
      (challenges ?? []).filter((challenge) => statuses.includes(getChallengeStatus(challenge, now))),
    ),
  );
}

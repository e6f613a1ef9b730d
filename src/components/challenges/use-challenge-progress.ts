import { useEffect, useState } from 'react';

import { addLocalTaps } from '@/lib/companions';
import type { Challenge, ChallengeMember, Unsubscribe } from '@/services/companions/companions-types';
import { loadBackend } from '@/stores/backend-requests';
import { useCompanionsStatusStore } from '@/stores/companions-status-store';
import { selectOutbox, useOutboxStore } from '@/stores/outbox-store';

type ChallengeProgress = {
  /** Null until the server has reported them, and for a user who has not joined. */
  members: ChallengeMember[] | null;
  total: number;
};

function useChallengeMembers({ id, membership }: Challenge): ChallengeMember[] | null {
  const [members, setMembers] = useState<ChallengeMember[] | null>(null);
  // A live session also means that Auth has restored the user, which a listener requires.
  const canWatch =
    useCompanionsStatusStore((status) => status.listenerState === 'live') && membership === 'joined';

  useEffect(() => {
    if (!canWatch) return undefined;
    let isCancelled = false;
    let unsubscribe: Unsubscribe | undefined;
    void loadBackend().then((backend) => {
      if (isCancelled) return;
      unsubscribe = backend.watchChallengeMembers(id, {
        onValue: (value, { isFromCache }) => !isFromCache && setMembers(value),
        onError: ({ code }) => {
          // A refusal follows leaving or deletion, which the challenges listener reports.
          if (code !== 'refused') useCompanionsStatusStore.setState({ listenerState: 'failed' });
        },
      });
    });
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  }, [id, canWatch]);

  return members;
}

/** Returns the members and the total. While `isOpen`, both include the taps that the server has not counted. */
export function useChallengeProgress(
  challenge: Challenge,
  userId: string,
  isOpen: boolean,
): ChallengeProgress {
  const confirmedMembers = useChallengeMembers(challenge);
  const installationId = useOutboxStore((state) => state.installationId);
  const taps = useOutboxStore((state) => selectOutbox(state, userId).taps[challenge.id]);
  if (!isOpen) return { members: confirmedMembers, total: challenge.total };

  const { count, reportedCount } = taps ?? { count: 0, reportedCount: 0 };
  if (!confirmedMembers) return { members: null, total: challenge.total + count - reportedCount };
  // Summing one listener's rows keeps a reported tap from counting twice while the other listener is outdated.
  const members = addLocalTaps(confirmedMembers, { userId, installationId, count });
  return { members, total: members.reduce((sum, member) => sum + member.count, 0) };
}

import { getLocalDate } from '@/lib/time';
import type { ChallengeService } from '@/services/companions/companions-backend';
import type { Challenge, ChallengeMember } from '@/services/companions/companions-types';

import { createChallenge, createMember, getSampleUserId } from '../sample-data/companions';
import { RIYADH } from '../sample-data/locations';
import type { BackendStore } from './backend-state';

type ChallengeRequests = Omit<ChallengeService, 'watchChallenges' | 'watchChallengeMembers'>;

export function createChallengeRequests({ getState, setState }: BackendStore): ChallengeRequests {
  const getUsername = (): string => getState().profile?.username ?? '';
  const getMembers = (id: string): ChallengeMember[] => getState().membersByChallenge[id] ?? [];

  function updateChallenge(
    id: string,
    changes: Partial<Challenge>,
    members: ChallengeMember[] = getMembers(id),
  ): void {
    const total = members.reduce((sum, { count }) => sum + count, 0);
    setState(({ challenges, membersByChallenge }) => ({
      membersByChallenge: { ...membersByChallenge, [id]: members },
      challenges: challenges.map((other) =>
        other.id === id
          ? {
              ...other,
              ...changes,
              total,
              joinedCount: members.length,
              state: total >= other.target ? 'done' : other.state,
            }
          : other,
      ),
    }));
  }

  async function joinChallenge(id: string): Promise<void> {
    updateChallenge(id, { membership: 'joined' }, [...getMembers(id), createMember(getUsername(), 0)]);
  }

  return {
    joinChallenge,
    createChallenge: ({ challengeId: id, template, title, target, endDate }) => {
      const creator = { createdBy: getSampleUserId(getUsername()), creatorUsername: getUsername() };
      const startDate = getLocalDate(Date.now(), RIYADH.tz);
      const challenge = createChallenge({ id, template, title, target, startDate, endDate, ...creator });
      setState(({ challenges }) => ({ challenges: [challenge, ...challenges] }));
      return joinChallenge(id);
    },
    renameChallenge: async (id, title) => updateChallenge(id, { title }),
    leaveChallenge: async (id) =>
      setState(({ challenges }) => ({ challenges: challenges.filter((other) => other.id !== id) })),
    reportChallengeCount: async ({ challengeId, installationId, count }) => {
      const members = getMembers(challengeId).map((member) =>
        member.username === getUsername()
          ? {
              ...member,
              count: member.count + count - (member.countsByInstallation[installationId] ?? 0),
              countsByInstallation: { [installationId]: count },
            }
          : member,
      );
      updateChallenge(challengeId, {}, members);
    },
  };
}

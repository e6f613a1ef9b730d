import type { HapticKind, HapticsService } from '@/services/haptics';

export type HapticsStandIn = HapticsService & { playedKinds: HapticKind[] };

export function createHapticsStandIn(): HapticsStandIn {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, play: (kind) => playedKinds.push(kind) };
}

/** `tick` marks a count or a selection, `confirm` a saved record and `success` a reached target. */
export type HapticKind = 'tick' | 'confirm' | 'success';

export type HapticsService = { play: (kind: HapticKind) => void };

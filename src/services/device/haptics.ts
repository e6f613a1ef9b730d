import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticKind, HapticsService } from '../haptics';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: HapticsService = {
  play: (kind) => {
    // A device without a vibrator rejects; the action that the haptic marks has still succeeded.
    HAPTIC_PLAYERS[kind]().catch(() => undefined);
  },
};

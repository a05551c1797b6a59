import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticCue } from '@/types/services';

const PLAYERS: Record<HapticCue, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(cue: HapticCue): void {
  void PLAYERS[cue]();
}

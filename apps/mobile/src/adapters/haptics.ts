import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../ports/haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playFeedback(feedback) {
    // A device without a vibrator rejects, and the screen shows the same result.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};

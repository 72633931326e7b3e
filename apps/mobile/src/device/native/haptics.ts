import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../device';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    const playback =
      kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]);
    // Every haptic accompanies a visible change, so a failure needs no handling.
    playback.catch(() => undefined);
  },
};

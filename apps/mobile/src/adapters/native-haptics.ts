import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import type { Haptics } from "../ports/haptics";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const nativeHaptics: Haptics = {
  play(kind) {
    const feedback =
      kind === "selection"
        ? selectionAsync()
        : notificationAsync(FEEDBACK_TYPES[kind]);
    // A phone without a vibration motor rejects.
    feedback.catch(() => undefined);
  },
};

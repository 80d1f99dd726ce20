import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

export function playHaptic(tone: keyof typeof FEEDBACK_TYPES): void {
  // Rejects on a device with no vibration motor, where there is nothing to recover.
  notificationAsync(FEEDBACK_TYPES[tone]).catch(() => undefined);
}

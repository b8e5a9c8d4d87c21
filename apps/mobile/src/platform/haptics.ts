import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function confirmByTouch(): void {
  // A phone with no vibrator refuses, which changes nothing about the tap.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

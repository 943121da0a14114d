import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms a completed task, a save or a deletion. */
export function playConfirmationHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

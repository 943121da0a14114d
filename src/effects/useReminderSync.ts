import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/hooks/useServices';
import { useRefreshRemindersMutation, useSyncRemindersQuery } from '@/store/reminders';

/** Keeps reminders scheduled while it is mounted, and opens the task of a tapped one. */
export function useReminderSync(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const [refreshReminders] = useRefreshRemindersMutation();

  useSyncRemindersQuery();
  useOnForeground(() => void refreshReminders());
  useEffect(() => {
    notifications.enableForegroundDisplay();
    // Pushed, because navigating would reuse an open task editor and drop its edits.
    return notifications.subscribeToTaps((taskId) =>
      navigation.dispatch(StackActions.push('TaskEditor', { taskId })),
    );
  }, [notifications, navigation]);
}

import { useInlineAction } from '@/hooks/useInlineAction';
import { useSettings } from '@/hooks/useSettings';
import {
  useGetNotificationPermissionQuery,
  useOpenNotificationSettingsMutation,
  useRequestNotificationPermissionMutation,
} from '@/store/reminders';
import { useUpdateSettingsMutation } from '@/store/settings';

/** Why reminders cannot ring: the system's permission, or the switch in Settings. */
export type ReminderBlocker = 'denied' | 'undetermined' | 'switchedOff';

export interface ReminderAccess {
  /** Null while reminders can ring, and until the permission has been read. */
  blocker: ReminderBlocker | null;
  resolveBlocker: () => void;
}

export function useReminderAccess(): ReminderAccess {
  const { notificationsEnabled } = useSettings();
  const { data: permission = 'granted' } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [openSystemSettings] = useOpenNotificationSettingsMutation();
  const [updateSettings] = useUpdateSettingsMutation();

  const permissionBlocker = permission === 'granted' ? null : permission;
  const blocker = notificationsEnabled ? permissionBlocker : 'switchedOff';
  const resolving = useInlineAction(() => {
    if (blocker === 'switchedOff') return updateSettings({ notificationsEnabled: true }).unwrap();
    return blocker === 'denied' ? openSystemSettings().unwrap() : requestPermission().unwrap();
  });

  return { blocker, resolveBlocker: () => void resolving.run() };
}

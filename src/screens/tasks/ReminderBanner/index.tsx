import { Banner } from '@/components/Banner';

import type { ReminderAccess, ReminderBlocker } from '../useReminderAccess';

const BANNER_TEXTS: Record<ReminderBlocker, { title: string; message: string; label: string }> = {
  denied: {
    title: 'Reminders can’t ring',
    message: 'Notifications for Nestkeep are turned off in your phone’s settings.',
    label: 'Open phone settings',
  },
  undetermined: {
    title: 'Allow reminders?',
    message: 'They need your OK before they can ring.',
    label: 'Allow notifications',
  },
  switchedOff: {
    title: 'Reminders are paused',
    message: 'Task reminders are switched off in Settings.',
    label: 'Turn reminders on',
  },
};

export function ReminderBanner({ blocker, resolveBlocker }: ReminderAccess) {
  if (blocker === null) return null;
  const { title, message, label } = BANNER_TEXTS[blocker];
  return (
    <Banner
      tone={blocker === 'denied' ? 'warning' : 'info'}
      icon={blocker === 'undetermined' ? 'notifications' : 'notifications-off'}
      title={title}
      message={message}
      action={{ label, onPress: resolveBlocker }}
    />
  );
}

import { useDateFormatter } from '@/hooks/useSettings';
import { createLocalInstant } from '@/lib/domain/dates';
import { DEFAULT_REMINDER_TIME, getReminderInstant } from '@/lib/domain/tasks/reminders';
import type { TaskDraft } from '@/lib/domain/tasks/task';

import { useLocalNow } from '../../useLocalNow';

type Schedule = Pick<TaskDraft, 'dueDate' | 'dueTime' | 'reminderMinutes' | 'repeat'>;

/** Explains when the chosen reminder rings, where the fields alone do not. */
export function useReminderHint(schedule: Schedule): string | undefined {
  const { today, time } = useLocalNow();
  const { formatTime } = useDateFormatter();
  const triggerAt = getReminderInstant(schedule);
  if (!triggerAt) return undefined;

  const hasPassed = schedule.repeat === 'none' && triggerAt <= createLocalInstant(today, time);
  const defaultTimeText = formatTime(DEFAULT_REMINDER_TIME);
  const sentences = [
    schedule.dueTime === null && `With no time set, reminders count from ${defaultTimeText}.`,
    hasPassed && 'That time has passed, so this one won’t ring.',
  ];
  return sentences.filter(Boolean).join(' ');
}

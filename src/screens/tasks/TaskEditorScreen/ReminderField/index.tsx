import { useController, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/ChoiceField';
import { Column } from '@/components/Layout';
import { useDateFormatter } from '@/hooks/useSettings';
import { createLocalInstant } from '@/lib/domain/dates';
import { DEFAULT_REMINDER_TIME, getReminderInstant } from '@/lib/domain/tasks/reminders';
import type { TaskDraft } from '@/lib/domain/tasks/task';

import { ReminderBanner } from '../../ReminderBanner';
import { useLocalNow } from '../../useLocalNow';
import { useReminderAccess } from '../../useReminderAccess';
import type { TaskFieldProps } from '../useTaskEditorController';

type ReminderMinutes = TaskDraft['reminderMinutes'];

const REMINDER_OPTIONS: { value: ReminderMinutes; label: string }[] = [
  { value: null, label: 'None' },
  { value: 0, label: 'At the time' },
  { value: 15, label: '15 min before' },
  { value: 60, label: '1 hour before' },
  { value: 1440, label: '1 day before' },
];

function useReminderHint({ form: { control } }: TaskFieldProps): string | undefined {
  const { today, time } = useLocalNow();
  const { formatTime } = useDateFormatter();
  const [dueDate, dueTime, reminderMinutes, repeat] = useWatch({
    control,
    name: ['dueDate', 'dueTime', 'reminderMinutes', 'repeat'],
  });
  const triggerAt = getReminderInstant({ dueDate, dueTime, reminderMinutes });
  if (!triggerAt) return undefined;

  const hasPassed = repeat === 'none' && triggerAt <= createLocalInstant(today, time);
  const sentences = [
    !dueTime && `With no time set, reminders count from ${formatTime(DEFAULT_REMINDER_TIME)}.`,
    hasPassed && 'That time has passed, so this one won’t ring.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ReminderField({ form }: TaskFieldProps) {
  const access = useReminderAccess();
  const hint = useReminderHint({ form });
  const { field } = useController({ control: form.control, name: 'reminderMinutes' });
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  const isBlocked = access.blocker === 'denied' || access.blocker === 'switchedOff';

  function chooseReminder(reminderMinutes: ReminderMinutes) {
    field.onChange(reminderMinutes);
    if (reminderMinutes !== null && access.blocker === 'undetermined') access.resolveBlocker();
  }

  return (
    <Column>
      <ChoiceField
        label="Reminder"
        options={REMINDER_OPTIONS}
        value={field.value}
        onChange={chooseReminder}
        disabled={isBlocked || dueDate === null}
        hint={isBlocked ? undefined : hint}
      />
      {isBlocked && <ReminderBanner {...access} />}
    </Column>
  );
}

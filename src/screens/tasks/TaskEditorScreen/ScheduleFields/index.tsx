import { useController } from 'react-hook-form';

import { ListCard } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { FieldMessage } from '@/components/Field';
import { Column } from '@/components/Layout';
import { REPEAT_LABELS } from '@/lib/domain/recurrence';
import { taskDraftSchema, type TaskDraft } from '@/lib/domain/tasks/task';

import { ReminderBanner } from '../../ReminderBanner';
import { useReminderAccess } from '../../useReminderAccess';
import { ChoiceRow } from '../ChoiceRow';
import { TimeRow } from '../TimeRow';
import type { TaskFieldProps } from '../useTaskEditorController';
import { useReminderHint } from './useReminderHint';

type ReminderMinutes = TaskDraft['reminderMinutes'];

const REPEAT_OPTIONS = taskDraftSchema.shape.repeat.options.map((value) => ({
  value,
  label: value === 'none' ? 'Never' : REPEAT_LABELS[value],
}));

const REMINDER_OPTIONS: { value: ReminderMinutes; label: string }[] = [
  { value: null, label: 'None' },
  { value: 0, label: 'At the time' },
  { value: 15, label: '15 minutes before' },
  { value: 60, label: '1 hour before' },
  { value: 1440, label: '1 day before' },
];

export function ScheduleFields({ control }: TaskFieldProps) {
  const { field: dueDate, fieldState: dueDateState } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const { field: repeat } = useController({ control, name: 'repeat' });
  const { field: reminderMinutes } = useController({ control, name: 'reminderMinutes' });
  const access = useReminderAccess();
  const reminderHint = useReminderHint({
    dueDate: dueDate.value,
    dueTime: dueTime.value,
    repeat: repeat.value,
    reminderMinutes: reminderMinutes.value,
  });
  const isUndated = dueDate.value === null;
  const isReminderBlocked = access.blocker === 'denied' || access.blocker === 'switchedOff';

  function clearSchedule() {
    dueTime.onChange(null);
    repeat.onChange('none');
    reminderMinutes.onChange(null);
    dueDate.onChange(null);
  }

  function chooseReminder(minuteCount: ReminderMinutes) {
    reminderMinutes.onChange(minuteCount);
    if (minuteCount !== null && access.blocker === 'undetermined') access.resolveBlocker();
  }

  return (
    <>
      <DateField
        label="Due date"
        value={dueDate.value}
        onChange={dueDate.onChange}
        onClear={clearSchedule}
        shortcutOffsets={[0, 1]}
        hint={isUndated ? 'Pick a date to add a time, a repeat or a reminder.' : undefined}
        errorMessage={dueDateState.error?.message}
      />
      <Column gap="sm">
        <ListCard>
          <TimeRow value={dueTime.value} onChange={dueTime.onChange} disabled={isUndated} />
          <ChoiceRow
            title="Repeat"
            icon="repeat"
            options={REPEAT_OPTIONS}
            value={repeat.value}
            onChange={repeat.onChange}
            disabled={isUndated}
          />
          <ChoiceRow
            title="Reminder"
            icon="notifications-outline"
            options={REMINDER_OPTIONS}
            value={reminderMinutes.value}
            onChange={chooseReminder}
            disabled={isUndated || isReminderBlocked}
          />
        </ListCard>
        {isReminderBlocked ? <ReminderBanner {...access} /> : <FieldMessage hint={reminderHint} />}
      </Column>
    </>
  );
}

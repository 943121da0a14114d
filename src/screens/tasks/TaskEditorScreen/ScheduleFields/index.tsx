import { useController } from 'react-hook-form';

import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { REPEAT_LABELS } from '@/lib/domain/recurrence';
import { taskDraftSchema } from '@/lib/domain/tasks/task';

import { TimeField } from '../TimeField';
import type { TaskFieldProps } from '../useTaskEditorController';

const REPEAT_OPTIONS = taskDraftSchema.shape.repeat.options.map((value) => ({
  value,
  label: value === 'none' ? 'Never' : REPEAT_LABELS[value],
}));

export function ScheduleFields({ form: { control, setValue } }: TaskFieldProps) {
  const { field: dueDate, fieldState: dueDateState } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const { field: repeat } = useController({ control, name: 'repeat' });
  const isUndated = dueDate.value === null;

  function clearSchedule() {
    dueTime.onChange(null);
    repeat.onChange('none');
    setValue('reminderMinutes', null, { shouldDirty: true });
    dueDate.onChange(null);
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
      <TimeField value={dueTime.value} onChange={dueTime.onChange} disabled={isUndated} />
      <ChoiceField
        label="Repeat"
        options={REPEAT_OPTIONS}
        value={repeat.value}
        onChange={repeat.onChange}
        disabled={isUndated}
      />
    </>
  );
}

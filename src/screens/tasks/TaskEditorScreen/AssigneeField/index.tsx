import { useController, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/ChoiceField';
import { useCoparent } from '@/hooks/useCoparent';
import type { Person } from '@/lib/domain/people';

import type { TaskFieldProps } from '../useTaskEditorController';

export function AssigneeField({ control, people }: TaskFieldProps & { people: Person[] }) {
  const coparent = useCoparent();
  const { field } = useController({ control, name: 'assigneeId' });
  const repeat = useWatch({ control, name: 'repeat' });
  const child = people.find(({ id, isSelf }) => id === field.value && !isSelf);
  const awayHint =
    child && repeat !== 'none' && coparent?.hasSchedule
      ? `On days ${child.name} is with ${coparent.name}, this chore won’t ring or count as missed.`
      : undefined;

  return (
    <ChoiceField
      label="Assigned to"
      options={people.map(({ id, name }) => ({ value: id, label: name }))}
      value={field.value}
      onChange={field.onChange}
      hint={awayHint}
    />
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { z } from 'zod';

import type { Deletion } from '@/components/EditorScreen';
import { useEditor } from '@/hooks/useEditor';
import { createUniqueNameSchema, type Person } from '@/lib/domain/people';
import { formatCount } from '@/lib/domain/text';
import {
  useAddChildMutation,
  useCountAssignedTasksQuery,
  useDeleteChildMutation,
  useRenamePersonMutation,
} from '@/store/people';

function useChildDeletion(child: Person | undefined): Deletion | undefined {
  const [deleteChild] = useDeleteChildMutation();
  const { data: taskCount } = useCountAssignedTasksQuery(child?.id ?? skipToken);
  if (!child || taskCount === undefined) return undefined;

  const { id: childId, name } = child;
  const reassignAndDelete = () => deleteChild({ childId, taskHandling: 'reassign' }).unwrap();
  const deleteWithTasks = () => deleteChild({ childId, taskHandling: 'delete' }).unwrap();
  const heading = { label: `Remove ${name}`, title: `Remove ${name}?` };

  if (taskCount === 0) {
    return {
      ...heading,
      message: `${name} will no longer appear in tasks or on the chore chart.`,
      choices: [{ label: 'Remove', deleteRecord: reassignAndDelete }],
    };
  }
  return {
    ...heading,
    message: `${name} has ${formatCount(taskCount, 'task')}. Choose what happens next.`,
    choices: [
      { label: 'Reassign tasks to me', deleteRecord: reassignAndDelete },
      { label: 'Delete their tasks', deleteRecord: deleteWithTasks },
    ],
  };
}

export function useChildEditorController(child: Person | undefined, people: Person[]) {
  const [addChild] = useAddChildMutation();
  const [renamePerson] = useRenamePersonMutation();
  const otherPeople = people.filter((person) => person.id !== child?.id);

  const editor = useEditor({
    schema: z.object({ name: createUniqueNameSchema(otherPeople) }),
    defaultValues: { name: child?.name ?? '' },
    save: ({ name }) =>
      child ? renamePerson({ id: child.id, name }).unwrap() : addChild(name).unwrap(),
  });

  return { editor, deletion: useChildDeletion(child) };
}

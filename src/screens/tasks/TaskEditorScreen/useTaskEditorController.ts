import type { Control } from 'react-hook-form';

import type { Deletion } from '@/components/EditorScreen';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useToast } from '@/hooks/useToast';
import type { IsoDate } from '@/lib/domain/dates';
import type { Person } from '@/lib/domain/people';
import { taskDraftSchema, type Task, type TaskDraft } from '@/lib/domain/tasks/task';
import { useAddTaskMutation, useDeleteTaskMutation, useUpdateTaskMutation } from '@/store/tasks';

export type TaskPrefill = Partial<Pick<TaskDraft, 'title' | 'notes' | 'assigneeId' | 'repeat'>>;

export interface TaskFieldProps {
  control: Control<TaskDraft, unknown, TaskDraft>;
}

export interface TaskEditorInput {
  /** Null for a new task. */
  task: Task | null;
  people: Person[];
  prefill: TaskPrefill | undefined;
}

function getInitialDraft({ task, people, prefill }: TaskEditorInput, today: IsoDate): TaskDraft {
  if (task) {
    const { id, anchorDay, status, completedAt, createdAt, ...draft } = task;
    return draft;
  }
  return {
    title: prefill?.title ?? '',
    notes: prefill?.notes ?? '',
    assigneeId: prefill?.assigneeId ?? people.find(({ isSelf }) => isSelf)?.id ?? '',
    dueDate: today,
    dueTime: null,
    reminderMinutes: null,
    repeat: prefill?.repeat ?? 'none',
  };
}

export function useTaskEditorController(input: TaskEditorInput) {
  const { task, prefill } = input;
  const today = useToday();
  const showToast = useToast();
  const [addTask] = useAddTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const [deleteTask] = useDeleteTaskMutation();

  async function createTask(draft: TaskDraft) {
    await addTask(draft).unwrap();
    // A screen that prefills the title, such as a guide, has no list that would show the new task.
    if (prefill?.title) showToast({ message: 'Added to your tasks' });
  }

  const editor = useEditor({
    schema: taskDraftSchema,
    defaultValues: getInitialDraft(input, today),
    save: (draft) => (task ? updateTask({ taskId: task.id, draft }).unwrap() : createTask(draft)),
  });

  if (!task) return { editor, deletion: undefined };
  const deletion: Deletion = {
    label: 'Delete task',
    title: 'Delete this task?',
    message:
      task.repeat === 'none'
        ? 'It will be removed from your list. This can’t be undone.'
        : 'Its history on the chore chart goes with it. To keep that, set Repeat to Never instead.',
    choices: [{ label: 'Delete', deleteRecord: () => deleteTask(task.id).unwrap() }],
  };
  return { editor, deletion };
}

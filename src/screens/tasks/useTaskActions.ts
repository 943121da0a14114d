import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useDateFormatter } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type {
  CompletionReference,
  DueDateChange,
} from '@/lib/database/repositories/taskOccurrences';
import type { Task } from '@/lib/domain/tasks/task';
import {
  useCatchUpTaskMutation,
  useCompleteTaskMutation,
  useSkipOccurrenceMutation,
  useUndoCompletionMutation,
  useUndoDueDateChangeMutation,
} from '@/store/tasks';

/** The writes on a task's current occurrence. Each rejects on failure, or shows a toast. */
export function useTaskActions() {
  const showToast = useToast();
  const today = useToday();
  const { formatRelativeDate } = useDateFormatter();
  const [completeTask] = useCompleteTaskMutation();
  const [undoCompletion] = useUndoCompletionMutation();
  const [skipOccurrence] = useSkipOccurrenceMutation();
  const [catchUpTask] = useCatchUpTaskMutation();
  const [undoDueDateChange] = useUndoDueDateChangeMutation();
  const undoing = useInlineAction((undo: () => Promise<unknown>) => undo());

  function offerUndo(message: string, undo: () => Promise<unknown>) {
    showToast({ message, action: { label: 'Undo', onPress: () => void undoing.run(undo) } });
  }

  function announceDueDateChange(summary: string, change?: DueDateChange | null) {
    if (!change) return;
    const message = `${summary} Next: ${formatRelativeDate(change.dueDate, today)}`;
    offerUndo(message, () => undoDueDateChange(change).unwrap());
  }

  return {
    async complete({ id: taskId, dueDate }: Task) {
      const completion = await completeTask({ taskId, dueDate }).unwrap();
      if (completion) offerUndo('Marked done', () => undoCompletion(completion).unwrap());
    },
    async reopen(completion: CompletionReference) {
      await undoCompletion(completion).unwrap();
      showToast({ message: 'Back on your list' });
    },
    async skip({ id: taskId, dueDate }: Task) {
      announceDueDateChange('Skipped.', await skipOccurrence({ taskId, dueDate }).unwrap());
    },
    async catchUp({ id: taskId, dueDate }: Task) {
      announceDueDateChange('Caught up.', await catchUpTask({ taskId, dueDate }).unwrap());
    },
  };
}

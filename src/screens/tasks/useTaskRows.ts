import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useInlineAction } from '@/hooks/useInlineAction';
import type { TaskEntry } from '@/lib/domain/tasks/taskList';
import { playConfirmationHaptic } from '@/lib/haptics';

import type { TaskRowProps } from './TaskRow';
import { useTaskActions } from './useTaskActions';

// Longer than the interval between the taps of a double tap.
const FREEZE_DURATION_MS = 500;

type RowAction = 'toggle' | 'skip' | 'catchUp';

interface FrozenList {
  entries: readonly TaskEntry[];
  actionsByKey: Partial<Record<string, RowAction>>;
}

/**
 * Returns the entries to draw and each row's props. After a row's action the list is frozen
 * briefly with that row disabled, so the second tap of a double tap cannot reach the occurrence or
 * the task that replaces it.
 */
export function useTaskRows(currentEntries: readonly TaskEntry[]) {
  const navigation = useNavigation();
  const actions = useTaskActions();
  const [frozenList, setFrozenList] = useState<FrozenList | null>(null);
  const entries = frozenList?.entries ?? currentEntries;

  function writeAction({ task, isDone, completionId }: TaskEntry, action: RowAction) {
    if (action !== 'toggle') return actions[action](task);
    return isDone ? actions.reopen({ taskId: task.id, completionId }) : actions.complete(task);
  }

  const { run, isRunning } = useInlineAction(async (entry: TaskEntry, action: RowAction) => {
    setFrozenList({ entries, actionsByKey: { ...frozenList?.actionsByKey, [entry.key]: action } });
    try {
      await writeAction(entry, action);
      playConfirmationHaptic();
    } catch (error) {
      setFrozenList(null);
      throw error;
    }
  });

  useEffect(() => {
    if (!frozenList || isRunning) return;
    const timer = setTimeout(() => setFrozenList(null), FREEZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [frozenList, isRunning]);

  function getRowProps(entry: TaskEntry): TaskRowProps {
    const appliedAction = frozenList?.actionsByKey[entry.key];
    return {
      entry,
      isChecked: appliedAction === 'toggle' ? !entry.isDone : entry.isDone,
      isLocked: appliedAction !== undefined,
      onOpen: () => navigation.navigate('TaskEditor', { taskId: entry.task.id }),
      onToggle: () => void run(entry, 'toggle'),
      onSkip: () => void run(entry, 'skip'),
      onCatchUp: () => void run(entry, 'catchUp'),
    };
  }

  return { entries, getRowProps };
}

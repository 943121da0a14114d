import { useRef } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useDateFormatter } from '@/hooks/useSettings';
import { getLocalDate } from '@/lib/domain/dates';
import { canCatchUp, type Task } from '@/lib/domain/tasks/task';
import { isEntryOverdue, type TaskEntry } from '@/lib/domain/tasks/taskList';

import { useLocalNow } from '../../useLocalNow';
import { useTaskActions } from '../../useTaskActions';
import { styles } from './style';

interface OccurrenceActionsProps {
  entry: TaskEntry;
  /** The actions close the editor, so they are disabled while that would lose edits. */
  hasUnsavedEdits: boolean;
  onApplied: () => void;
}

export function OccurrenceActions({ entry, hasUnsavedEdits, onApplied }: OccurrenceActionsProps) {
  const { task } = entry;
  const now = useLocalNow();
  const isOverdue = isEntryOverdue(entry, now);
  const { formatDate } = useDateFormatter();
  const actions = useTaskActions();
  const isAppliedRef = useRef(false);
  const applying = useInlineAction(async (applyAction: (task: Task) => Promise<void>) => {
    // The buttons can still be tapped while the screen animates out.
    if (isAppliedRef.current) return;
    await applyAction(task);
    isAppliedRef.current = true;
    onApplied();
  });

  function describeStatus() {
    if (task.completedAt) {
      return `Finished ${formatDate(getLocalDate(new Date(task.completedAt)), 'shortWithYear')}`;
    }
    if (task.dueDate === null) return 'No due date';
    const dateText = formatDate(task.dueDate, 'long');
    if (entry.isAway) return `Not due ${dateText}, while ${entry.assignee.name} is away`;
    return `${isOverdue ? 'Was due' : 'Due'} ${dateText}`;
  }

  const reopenTask = () => actions.reopen({ taskId: task.id, completionId: null });
  const buttons = [
    task.status === 'done' && { label: 'Reopen', applyAction: reopenTask },
    task.status === 'open' && { label: 'Mark done', applyAction: actions.complete },
    task.repeat !== 'none' && !entry.isAway && { label: 'Skip', applyAction: actions.skip },
    canCatchUp(task, now.today) && { label: 'Catch up', applyAction: actions.catchUp },
  ].filter((button) => button !== false);

  return (
    <Card>
      <Text variant="label" color={isOverdue ? 'danger' : 'textSecondary'}>
        {describeStatus()}
      </Text>
      <Row wraps>
        {buttons.map(({ label, applyAction }) => (
          <Button
            key={label}
            isCompact
            variant="secondary"
            label={label}
            disabled={hasUnsavedEdits}
            onPress={() => void applying.run(applyAction)}
            style={styles.button}
          />
        ))}
      </Row>
      {canCatchUp(task, now.today) && (
        <Text variant="caption" color="textSecondary">
          Skip lets one go. Catch up jumps past all the missed ones.
        </Text>
      )}
    </Card>
  );
}

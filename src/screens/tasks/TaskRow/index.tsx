import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { AwayMarker } from '@/components/AwayMarker';
import { Button } from '@/components/Button';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormatter } from '@/hooks/useSettings';
import type { DateFormatter } from '@/lib/domain/dateFormatter';
import type { IsoDate } from '@/lib/domain/dates';
import { REPEAT_LABELS } from '@/lib/domain/recurrence';
import { canCatchUp } from '@/lib/domain/tasks/task';
import { isEntryOverdue, type TaskEntry } from '@/lib/domain/tasks/taskList';

import { useLocalNow } from '../useLocalNow';
import { styles } from './style';

export interface TaskRowProps {
  entry: TaskEntry;
  isChecked: boolean;
  /** Disables the checkbox, Skip and Catch up. */
  isLocked: boolean;
  onOpen: () => void;
  onToggle: () => void;
  onSkip: () => void;
  onCatchUp: () => void;
  /** For a list whose headings do not already say "Today". */
  showsToday?: boolean;
}

function formatDueParts({ task, dueDate }: TaskEntry, today: IsoDate, formatter: DateFormatter) {
  return {
    dateText: dueDate === null ? '' : formatter.formatRelativeDate(dueDate, today),
    timeText: task.dueTime === null ? '' : formatter.formatTime(task.dueTime),
  };
}

export function TaskRow(props: TaskRowProps) {
  const { entry, isChecked, isLocked, onOpen, onToggle, onSkip, onCatchUp, showsToday } = props;
  const { task, assignee } = entry;
  const now = useLocalNow();
  const { dateText, timeText } = formatDueParts(entry, now.today, useDateFormatter());
  const isDateShown = showsToday || entry.dueDate !== now.today;
  const dueText = [isDateShown && dateText, timeText].filter(Boolean).join(', ');
  const isOverdue = isEntryOverdue(entry, now);
  const repeatLabel = task.repeat === 'none' ? null : REPEAT_LABELS[task.repeat];
  const hasReminder = task.reminderMinutes !== null && !entry.isDone && !entry.isAway;
  const labelParts = [
    task.title,
    assignee.name,
    dateText,
    timeText,
    isOverdue && 'overdue',
    entry.isAway && 'away day, not due',
    repeatLabel,
    hasReminder && 'reminder set',
  ];

  return (
    <View>
      <View style={styles.row}>
        {/* Touchable's disabled look would dim the check mark at the moment it appears. */}
        <Pressable
          role="checkbox"
          aria-label={task.title}
          aria-checked={isChecked}
          disabled={isLocked}
          onPress={onToggle}
          style={({ pressed }) => [styles.checkbox, pressed && styles.pressedCheckbox]}
        >
          <CheckMark isChecked={isChecked} />
        </Pressable>
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={onOpen}
          style={styles.content}
        >
          <View style={styles.text}>
            <Text
              variant="rowTitle"
              color={isChecked ? 'textSecondary' : 'textPrimary'}
              style={isChecked && styles.doneTitle}
            >
              {task.title}
            </Text>
            <Row wraps gap="xs" style={styles.details}>
              <Text variant="caption" color="textSecondary" style={styles.shrinking}>
                {dueText ? `${assignee.name} ·` : assignee.name}
              </Text>
              <Row gap="xs" style={styles.shrinking}>
                {dueText !== '' && (
                  <Text
                    variant="caption"
                    color={isOverdue ? 'danger' : 'textSecondary'}
                    style={styles.shrinking}
                  >
                    {dueText}
                  </Text>
                )}
                {repeatLabel && <Icon name="repeat" size={15} color="textSecondary" />}
                {entry.isAway && <AwayMarker size={13} />}
                {hasReminder && (
                  <Icon name="notifications-outline" size={13} color="textSecondary" />
                )}
              </Row>
            </Row>
          </View>
          <Avatar person={assignee} />
        </Touchable>
      </View>
      {isOverdue && repeatLabel && (
        <Row wraps style={styles.actions}>
          <Button
            variant="link"
            label="Skip"
            aria-label={`Skip ${task.title}`}
            disabled={isLocked}
            onPress={onSkip}
            style={styles.skipButton}
          />
          {canCatchUp(task, now.today) && (
            <Button
              variant="link"
              label="Catch up"
              aria-label={`Catch up ${task.title}`}
              disabled={isLocked}
              onPress={onCatchUp}
            />
          )}
        </Row>
      )}
    </View>
  );
}

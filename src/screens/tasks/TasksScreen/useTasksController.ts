import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ListGroup } from '@/components/GroupedList';
import { useCoparent } from '@/hooks/useCoparent';
import type { LocalNow } from '@/lib/domain/tasks/task';
import {
  groupEntries,
  isEntryOverdue,
  matchesFilter,
  type TaskEntry,
  type TaskFilter,
} from '@/lib/domain/tasks/taskList';
import { useGetTaskListQuery } from '@/store/tasks';

import { useLocalNow } from '../useLocalNow';
import { useReminderAccess } from '../useReminderAccess';
import { useTaskRows } from '../useTaskRows';

function createListGroups(
  entries: TaskEntry[],
  now: LocalNow,
  coparentName = 'their other parent',
): ListGroup<TaskEntry>[] {
  const { overdue, today, away, upcoming, undated } = groupEntries(entries, now);
  const doneCount = today.filter(({ isDone }) => isDone).length;
  const progress = `${doneCount} of ${today.length} done`;
  return [
    { key: 'overdue', header: { title: 'Overdue', titleColor: 'danger' }, items: overdue },
    { key: 'today', header: { title: 'Today', detail: progress }, items: today },
    {
      key: 'away',
      header: { title: `With ${coparentName} today`, detail: 'Not due' },
      items: away,
    },
    { key: 'upcoming', header: { title: 'Upcoming' }, items: upcoming },
    { key: 'undated', header: { title: 'Anytime' }, items: undated },
  ];
}

export function useTasksController() {
  const navigation = useNavigation();
  const now = useLocalNow();
  const listQuery = useGetTaskListQuery(now.today);
  const { people = [], entries: currentEntries = [] } = listQuery.data ?? {};
  const { entries, getRowProps } = useTaskRows(currentEntries);
  const coparent = useCoparent();
  const reminderAccess = useReminderAccess();
  const [chosenFilter, setChosenFilter] = useState<TaskFilter>({ type: 'all' });

  const isPersonDeleted =
    chosenFilter.type === 'person' && !people.some(({ id }) => id === chosenFilter.personId);
  const filter: TaskFilter = isPersonDeleted ? { type: 'all' } : chosenFilter;
  const matchingEntries = entries.filter((entry) => matchesFilter(entry, filter, now));
  const overdueCount = entries.filter((entry) => isEntryOverdue(entry, now)).length;

  // Reminders can exist before the permission was asked for, as after a restore on a new phone.
  const hasReminders = entries.some(({ task, isDone }) => !isDone && task.reminderMinutes !== null);
  const { blocker } = reminderAccess;
  const isBannerShown = blocker === 'denied' || (blocker === 'undetermined' && hasReminders);

  function openNewTask() {
    const prefill = filter.type === 'person' ? { assigneeId: filter.personId } : undefined;
    navigation.navigate('TaskEditor', { prefill });
  }

  return {
    listQuery,
    groups: createListGroups(matchingEntries, now, coparent?.name),
    getRowProps,
    filterChips: { filter, people, overdueCount, onChange: setChosenFilter },
    bannerAccess: isBannerShown ? reminderAccess : null,
    openNewTask,
  };
}

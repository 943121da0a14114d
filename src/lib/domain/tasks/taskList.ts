import {
  getLocalDate,
  getMonth,
  getWeekRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '../dates';
import type { Person } from '../people';
import { isOverdue, listDueDates, type LocalNow, type Task } from './task';

/** One row of a list: an open task, a finished task, or a completed occurrence. */
export interface TaskEntry {
  /** Unique among entries, and different for each occurrence of a task. */
  key: string;
  task: Task;
  assignee: Person;
  /** The date of this occurrence. `task.dueDate` is later once it is completed. */
  dueDate: IsoDate | null;
  isDone: boolean;
  /** Set only for a completed occurrence of a repeating task. */
  completionId: string | null;
  /** True for an open occurrence of a child's repeating task on an away date. It is not due. */
  isAway: boolean;
}

export type TaskFilter =
  { type: 'all' | 'today' | 'thisWeek' | 'overdue' } | { type: 'person'; personId: string };

type TaskGroupName = 'overdue' | 'today' | 'away' | 'upcoming' | 'undated';

export function getAssignee(people: Person[], assigneeId: string): Person {
  const assignee = people.find((person) => person.id === assigneeId);
  if (!assignee) throw new Error(`assigneeId ${assigneeId} matches no person`);
  return assignee;
}

export function createTaskEntry(task: Task, assignee: Person): TaskEntry {
  return {
    key: `${task.id}:${task.dueDate}`,
    task,
    assignee,
    dueDate: task.dueDate,
    isDone: task.status === 'done',
    completionId: null,
    isAway: false,
  };
}

/** An entry without a date is last, and one without a time is last in its day. */
export function sortByDueTime(entries: readonly TaskEntry[]): TaskEntry[] {
  const getSortKey = ({ task }: TaskEntry) =>
    `${task.dueDate ?? '9999-99-99'} ${task.dueTime ?? '24:00'} ${task.createdAt}`;
  return [...entries].sort((first, second) => {
    const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });
}

export function isEntryOverdue(entry: TaskEntry, now: LocalNow): boolean {
  return !entry.isDone && !entry.isAway && isOverdue(entry.task, now);
}

// A list holds only today's done entries, so they are within every range that contains today.
function isWithinRange(entry: TaskEntry, range: DateRange): boolean {
  return entry.isDone || listDueDates(entry.task, range).length > 0;
}

export function matchesFilter(entry: TaskEntry, filter: TaskFilter, now: LocalNow): boolean {
  switch (filter.type) {
    case 'all':
      return true;
    case 'today':
      return !entry.isAway && isWithinRange(entry, { fromDate: now.today, toDate: now.today });
    case 'thisWeek':
      return isWithinRange(entry, getWeekRange(now.today));
    case 'overdue':
      return isEntryOverdue(entry, now);
    case 'person':
      return entry.assignee.id === filter.personId;
  }
}

function getGroupName(entry: TaskEntry, now: LocalNow): TaskGroupName {
  if (isEntryOverdue(entry, now)) return 'overdue';
  if (entry.isDone) return 'today';
  if (entry.dueDate === now.today) return entry.isAway ? 'away' : 'today';
  return entry.dueDate === null ? 'undated' : 'upcoming';
}

/** Keeps the order of `entries` within each group. */
export function groupEntries(
  entries: readonly TaskEntry[],
  now: LocalNow,
): Record<TaskGroupName, TaskEntry[]> {
  const groups: Record<TaskGroupName, TaskEntry[]> = {
    overdue: [],
    today: [],
    away: [],
    upcoming: [],
    undated: [],
  };
  for (const entry of entries) groups[getGroupName(entry, now)].push(entry);
  return groups;
}

/** Groups finished tasks by the local month of `completedAt`, in the order of `entries`. */
export function groupByFinishedMonth(entries: readonly TaskEntry[]): Map<IsoMonth, TaskEntry[]> {
  const entriesByMonth = new Map<IsoMonth, TaskEntry[]>();
  for (const entry of entries) {
    if (entry.task.completedAt === null) continue;
    const month = getMonth(getLocalDate(new Date(entry.task.completedAt)));
    entriesByMonth.set(month, [...(entriesByMonth.get(month) ?? []), entry]);
  }
  return entriesByMonth;
}

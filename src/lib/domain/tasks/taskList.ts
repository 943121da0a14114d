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
}

export type TaskFilter =
  { type: 'all' | 'today' | 'thisWeek' | 'overdue' } | { type: 'person'; personId: string };

type TaskGroupName = 'overdue' | 'today' | 'upcoming' | 'undated';

export function isEntryOverdue(entry: TaskEntry, now: LocalNow): boolean {
  return !entry.isDone && isOverdue(entry.task, now);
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
      return isWithinRange(entry, { fromDate: now.today, toDate: now.today });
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
  if (entry.isDone || entry.dueDate === now.today) return 'today';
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

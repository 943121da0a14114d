import { addDays, type DateRange, type IsoDate } from '@/lib/domain/dates';
import { applyParentingSchedule } from '@/lib/domain/tasks/awayOccurrences';
import { getRecurrence, listDueDates, type Task } from '@/lib/domain/tasks/task';
import { createTaskEntry, getAssignee } from '@/lib/domain/tasks/taskList';

import { insertRows } from '../insertRows';
import type { Database, Tables } from '../schema';
import { getActiveSchedule, listAwayDates } from './parentingSchedule';
import { listPeople } from './people';

export function listUncompletedRows(database: Database, taskId: string, fromDate: IsoDate) {
  return database
    .selectFrom('uncompletedOccurrence')
    .selectAll()
    .where('taskId', '=', taskId)
    .where('occurrenceDate', '>=', fromDate)
    .execute();
}

/**
 * Stores the unrecorded occurrences of a repeating `task` within `range` as missed by its assignee.
 * A child's away days are stored as skipped, so they stay excused if co-parenting is turned off.
 */
export async function recordUncompletedOccurrences(
  database: Database,
  task: Task,
  range: DateRange,
): Promise<void> {
  const dueDates = getRecurrence(task) ? listDueDates(task, range) : [];
  const [fromDate] = dueDates;
  if (fromDate === undefined) return;

  const { id: taskId, assigneeId } = task;
  const { isSelf } = getAssignee(await listPeople(database), assigneeId);
  const awayDates = new Set(isSelf ? [] : await listAwayDates(database, { ...range, fromDate }));
  const recordedRows = await listUncompletedRows(database, taskId, fromDate);
  const recordedDates = new Set(recordedRows.map((row) => row.occurrenceDate));
  const rows = dueDates
    .filter((dueDate) => !recordedDates.has(dueDate))
    .map((occurrenceDate): Tables['uncompletedOccurrence'] => {
      const outcome = awayDates.has(occurrenceDate) ? 'skipped' : 'missed';
      return { taskId, assigneeId, occurrenceDate, outcome };
    });
  await insertRows(database, 'uncompletedOccurrence', rows);
}

/**
 * Stores the due date that `applyParentingSchedule` derives for `task`, and the away occurrences
 * before it. Every write that depends on the due date calls this first. Returns the updated task.
 */
export async function recordElapsedAwayOccurrences(
  database: Database,
  task: Task,
  today: IsoDate,
): Promise<Task> {
  const fromDate = task.dueDate;
  if (fromDate === null || fromDate >= today) return task;

  const entry = createTaskEntry(task, getAssignee(await listPeople(database), task.assigneeId));
  const schedule = await getActiveSchedule(database, fromDate);
  const { dueDate } = applyParentingSchedule(entry, schedule, today);
  if (dueDate === null || dueDate === fromDate) return task;

  await recordUncompletedOccurrences(database, task, { fromDate, toDate: addDays(dueDate, -1) });
  await database.updateTable('task').set({ dueDate }).where('id', '=', task.id).execute();
  return { ...task, dueDate };
}

/** Must precede a write that removes the schedule, or elapsed away occurrences become overdue. */
export async function recordAllElapsedAwayOccurrences(
  database: Database,
  today: IsoDate,
): Promise<void> {
  const tasks = await database
    .selectFrom('task')
    .selectAll()
    .where('status', '=', 'open')
    .execute();
  for (const task of tasks) await recordElapsedAwayOccurrences(database, task, today);
}

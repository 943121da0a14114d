import { addDays, type IsoDate } from '@/lib/domain/dates';
import {
  getFirstOccurrenceOnOrAfter,
  getNextDueDate,
  type Recurrence,
} from '@/lib/domain/recurrence';
import { getRecurrence, type Task } from '@/lib/domain/tasks/task';

import { insertRows } from '../insertRows';
import type { Database, Tables } from '../schema';
import type { Instant } from '../schema/columnTypes';
import { runInTransaction } from '../transaction';
import { findTask } from './tasks';
import {
  listUncompletedRows,
  recordElapsedAwayOccurrences,
  recordUncompletedOccurrences,
} from './uncompletedOccurrences';

/** The occurrence that the parent saw. A write does nothing once the task has moved past it. */
export interface OccurrenceReference {
  taskId: string;
  dueDate: IsoDate | null;
}

interface OccurrenceRequest extends OccurrenceReference {
  today: IsoDate;
}

export interface CompletionReference {
  taskId: string;
  /** Null for a one-off task, which has no completion row. */
  completionId: string | null;
}

/** What a skip or a catch-up changed, for `undoDueDateChange`. */
export interface DueDateChange {
  taskId: string;
  previousDueDate: IsoDate;
  dueDate: IsoDate;
  /** The task's rows from `previousDueDate` on, before the change. */
  previousRows: Tables['uncompletedOccurrence'][];
}

/** Returns the open task if `dueDate` is its current occurrence on `today`. */
async function findCurrentTask(
  database: Database,
  { taskId, dueDate, today }: OccurrenceRequest,
): Promise<Task | null> {
  const storedTask = await findTask(database, taskId);
  if (storedTask?.status !== 'open') return null;
  const task = await recordElapsedAwayOccurrences(database, storedTask, today);
  return task.dueDate === dueDate ? task : null;
}

/**
 * Moves the task to `recurrence.dueDate`, or past it while that occurrence is already completed or
 * skipped, as it can be after an earlier one was unticked. Returns the new due date.
 */
async function advanceTask(database: Database, taskId: string, recurrence: Recurrence) {
  const completions = await database
    .selectFrom('completion')
    .select('occurrenceDate')
    .where('taskId', '=', taskId)
    .where('occurrenceDate', '>=', recurrence.dueDate)
    .execute();
  const uncompletedRows = await listUncompletedRows(database, taskId, recurrence.dueDate);
  const skippedRows = uncompletedRows.filter(({ outcome }) => outcome === 'skipped');
  const closedDates = new Set([...completions, ...skippedRows].map((row) => row.occurrenceDate));

  let { dueDate } = recurrence;
  while (closedDates.has(dueDate)) dueDate = getNextDueDate({ ...recurrence, dueDate });
  await database.updateTable('task').set({ dueDate }).where('id', '=', taskId).execute();
  return dueDate;
}

/** Finishes a one-off task, or completes one occurrence. Returns null when nothing changed. */
export function completeTask(
  database: Database,
  request: OccurrenceRequest & { completionId: string; completedAt: Instant },
): Promise<CompletionReference | null> {
  const { taskId, completionId, completedAt } = request;
  return runInTransaction(database, async (transaction) => {
    const task = await findCurrentTask(transaction, request);
    if (!task) return null;

    const recurrence = getRecurrence(task);
    if (!recurrence) {
      await transaction
        .updateTable('task')
        .set({ status: 'done', completedAt })
        .where('id', '=', taskId)
        .execute();
      return { taskId, completionId: null };
    }
    const { assigneeId } = task;
    const occurrenceDate = recurrence.dueDate;
    await transaction
      .insertInto('completion')
      .values({ id: completionId, taskId, assigneeId, occurrenceDate, completedAt })
      .execute();
    await advanceTask(transaction, taskId, recurrence);
    return { taskId, completionId };
  });
}

/** Reopens a one-off task, or deletes a completion and makes its occurrence due again. */
export function undoCompletion(
  database: Database,
  { taskId, completionId }: CompletionReference,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const taskUpdate = transaction.updateTable('task').where('id', '=', taskId);
    if (completionId === null) {
      await taskUpdate.set({ status: 'open', completedAt: null }).execute();
      return;
    }
    const completion = await transaction
      .deleteFrom('completion')
      .where('id', '=', completionId)
      .returning('occurrenceDate')
      .executeTakeFirst();
    if (!completion) return;
    await taskUpdate
      .set({ dueDate: completion.occurrenceDate })
      .where('repeat', '<>', 'none')
      .where('dueDate', '>', completion.occurrenceDate)
      .execute();
  });
}

/** Advances a repeating task to the date that `recordOccurrences` returns, or past it. */
function changeDueDate(
  database: Database,
  request: OccurrenceRequest,
  recordOccurrences: (
    transaction: Database,
    task: Task,
    recurrence: Recurrence,
  ) => Promise<IsoDate>,
): Promise<DueDateChange | null> {
  return runInTransaction(database, async (transaction) => {
    const task = await findCurrentTask(transaction, request);
    const recurrence = task && getRecurrence(task);
    if (!task || !recurrence) return null;

    const previousRows = await listUncompletedRows(transaction, task.id, recurrence.dueDate);
    const nextDueDate = await recordOccurrences(transaction, task, recurrence);
    const advancedDueDate = await advanceTask(transaction, task.id, {
      ...recurrence,
      dueDate: nextDueDate,
    });
    const advancedTask = { ...task, dueDate: advancedDueDate };
    const currentTask = await recordElapsedAwayOccurrences(
      transaction,
      advancedTask,
      request.today,
    );
    const dueDate = currentTask.dueDate ?? advancedDueDate;
    return { taskId: task.id, previousDueDate: recurrence.dueDate, dueDate, previousRows };
  });
}

/** Records the occurrence as skipped and advances one interval. */
export function skipOccurrence(
  database: Database,
  request: OccurrenceRequest,
): Promise<DueDateChange | null> {
  return changeDueDate(database, request, async (transaction, task, recurrence) => {
    await transaction
      .insertInto('uncompletedOccurrence')
      .values({
        taskId: task.id,
        assigneeId: task.assigneeId,
        occurrenceDate: recurrence.dueDate,
        outcome: 'skipped',
      })
      .onConflict((conflict) =>
        conflict.columns(['taskId', 'occurrenceDate']).doUpdateSet({ outcome: 'skipped' }),
      )
      .execute();
    return getNextDueDate(recurrence);
  });
}

/** Records the occurrences before `today` as missed and advances to the first one after them. */
export function catchUpTask(
  database: Database,
  request: OccurrenceRequest,
): Promise<DueDateChange | null> {
  const { today } = request;
  return changeDueDate(database, request, async (transaction, task, recurrence) => {
    const pastRange = { fromDate: recurrence.dueDate, toDate: addDays(today, -1) };
    await recordUncompletedOccurrences(transaction, task, pastRange);
    return getFirstOccurrenceOnOrAfter(recurrence, today);
  });
}

/** Reverses a skip or a catch-up, unless the task's due date has changed since. */
export function undoDueDateChange(database: Database, change: DueDateChange): Promise<void> {
  const { taskId, previousDueDate, previousRows } = change;
  return runInTransaction(database, async (transaction) => {
    const task = await findTask(transaction, taskId);
    if (task?.status !== 'open' || task.dueDate !== change.dueDate) return;
    await transaction
      .updateTable('task')
      .set({ dueDate: previousDueDate })
      .where('id', '=', taskId)
      .execute();
    await transaction
      .deleteFrom('uncompletedOccurrence')
      .where('taskId', '=', taskId)
      .where('occurrenceDate', '>=', previousDueDate)
      .execute();
    await insertRows(transaction, 'uncompletedOccurrence', previousRows);
  });
}

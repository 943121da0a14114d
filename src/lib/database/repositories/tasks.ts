import {
  addDays,
  createLocalInstant,
  getDayOfMonth,
  getLocalDate,
  type IsoDate,
} from '@/lib/domain/dates';
import type { Person } from '@/lib/domain/people';
import { applyParentingSchedule } from '@/lib/domain/tasks/awayOccurrences';
import type { Task, TaskDraft } from '@/lib/domain/tasks/task';
import {
  createTaskEntry,
  getAssignee,
  sortByDueTime,
  type TaskEntry,
} from '@/lib/domain/tasks/taskList';

import type { Database } from '../schema';
import { runInTransaction } from '../transaction';
import { getActiveSchedule } from './parentingSchedule';
import { listPeople } from './people';
import {
  recordElapsedAwayOccurrences,
  recordUncompletedOccurrences,
} from './uncompletedOccurrences';

interface CompletedTask extends Task {
  completionId: string;
  occurrenceDate: IsoDate;
  completionAssigneeId: string;
}

function getAnchorDay(dueDate: IsoDate | null): number | null {
  return dueDate === null ? null : getDayOfMonth(dueDate);
}

function createEntries(tasks: Task[], people: Person[]): TaskEntry[] {
  return tasks.map((task) => createTaskEntry(task, getAssignee(people, task.assigneeId)));
}

function createCompletionEntry(completedTask: CompletedTask, people: Person[]): TaskEntry {
  const { completionId, occurrenceDate, completionAssigneeId, ...task } = completedTask;
  return {
    key: completionId,
    task,
    assignee: getAssignee(people, completionAssigneeId),
    dueDate: occurrenceDate,
    isDone: true,
    completionId,
    isAway: false,
  };
}

function selectFinishedTasks(database: Database) {
  return database
    .selectFrom('task')
    .selectAll()
    .where('status', '=', 'done')
    .orderBy('completedAt', 'desc')
    .orderBy('id', 'desc');
}

export async function findTask(database: Database, taskId: string): Promise<Task | null> {
  const query = database.selectFrom('task').selectAll().where('id', '=', taskId);
  return (await query.executeTakeFirst()) ?? null;
}

/** Returns the entries of `tasks`, each at its current occurrence on `today`. */
async function createCurrentEntries(database: Database, tasks: Task[], today: IsoDate) {
  const earliestDate = tasks.reduce(
    (date, { dueDate }) => (dueDate !== null && dueDate < date ? dueDate : date),
    today,
  );
  const schedule = await getActiveSchedule(database, earliestDate);
  const entries = createEntries(tasks, await listPeople(database));
  return entries.map((entry) => applyParentingSchedule(entry, schedule, today));
}

export async function findTaskEntry(
  database: Database,
  taskId: string,
  today: IsoDate,
): Promise<TaskEntry | null> {
  const task = await findTask(database, taskId);
  const [entry] = task ? await createCurrentEntries(database, [task], today) : [];
  return entry ?? null;
}

/** Lists the open tasks at their current occurrences, in the order they are due. */
export async function listOpenEntries(database: Database, today: IsoDate): Promise<TaskEntry[]> {
  const tasks = await database
    .selectFrom('task')
    .selectAll()
    .where('status', '=', 'open')
    .execute();
  return sortByDueTime(await createCurrentEntries(database, tasks, today));
}

/** Lists the occurrences and the one-off tasks that were completed on the local `date`. */
export async function listEntriesDoneOn(database: Database, date: IsoDate): Promise<TaskEntry[]> {
  const dayStart = createLocalInstant(date, '00:00').toISOString();
  const nextDayStart = createLocalInstant(addDays(date, 1), '00:00').toISOString();
  const people = await listPeople(database);
  const completedTasks = await database
    .selectFrom('completion')
    .innerJoin('task', 'task.id', 'completion.taskId')
    .selectAll('task')
    .select([
      'completion.id as completionId',
      'completion.occurrenceDate',
      'completion.assigneeId as completionAssigneeId',
    ])
    .where('completion.completedAt', '>=', dayStart)
    .where('completion.completedAt', '<', nextDayStart)
    .orderBy('completion.completedAt', 'desc')
    .execute();
  const finishedTasks = await selectFinishedTasks(database)
    .where('completedAt', '>=', dayStart)
    .where('completedAt', '<', nextDayStart)
    .execute();
  return [
    ...completedTasks.map((completedTask) => createCompletionEntry(completedTask, people)),
    ...createEntries(finishedTasks, people),
  ];
}

export async function hasFinishedTasks(database: Database): Promise<boolean> {
  return (await selectFinishedTasks(database).limit(1).executeTakeFirst()) !== undefined;
}

/** Lists a page of finished one-off tasks, most recently finished first. */
export async function listFinishedEntries(
  database: Database,
  { offset, limit }: { offset: number; limit: number },
): Promise<TaskEntry[]> {
  const people = await listPeople(database);
  const tasks = await selectFinishedTasks(database).limit(limit).offset(offset).execute();
  return createEntries(tasks, people);
}

export async function insertTask(
  database: Database,
  task: TaskDraft & Pick<Task, 'id' | 'createdAt'>,
): Promise<void> {
  await database
    .insertInto('task')
    .values({ ...task, anchorDay: getAnchorDay(task.dueDate), status: 'open', completedAt: null })
    .execute();
}

export function updateTask(
  database: Database,
  { taskId, draft, today }: { taskId: string; draft: TaskDraft; today: IsoDate },
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const storedTask = await findTask(transaction, taskId);
    if (!storedTask) throw new Error(`taskId ${taskId} matches no task`);
    const task = await recordElapsedAwayOccurrences(transaction, storedTask, today);

    const isRescheduled = draft.dueDate !== task.dueDate || draft.repeat !== task.repeat;
    if (isRescheduled || draft.assigneeId !== task.assigneeId) {
      // Dates before the task existed are left out, so a mistyped due date can be corrected.
      const fromDate = getLocalDate(new Date(task.createdAt));
      await recordUncompletedOccurrences(transaction, task, {
        fromDate,
        toDate: addDays(today, -1),
      });
    }
    await transaction
      .updateTable('task')
      .set({
        ...draft,
        anchorDay: isRescheduled ? getAnchorDay(draft.dueDate) : task.anchorDay,
        ...(draft.repeat !== 'none' && { status: 'open', completedAt: null }),
      })
      .where('id', '=', taskId)
      .execute();
  });
}

export async function deleteTask(database: Database, taskId: string): Promise<void> {
  await database.deleteFrom('task').where('id', '=', taskId).execute();
}

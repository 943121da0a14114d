import {
  addDays,
  createLocalInstant,
  getDayOfMonth,
  getLocalDate,
  type IsoDate,
} from '@/lib/domain/dates';
import type { Person } from '@/lib/domain/people';
import type { Task, TaskDraft } from '@/lib/domain/tasks/task';
import type { TaskEntry } from '@/lib/domain/tasks/taskList';

import type { Database } from '../schema';
import { runInTransaction } from '../transaction';
import { listPeople } from './people';
import { recordMissedOccurrences } from './taskOccurrences';

interface CompletedTask extends Task {
  completionId: string;
  occurrenceDate: IsoDate;
  completionAssigneeId: string;
}

function getAnchorDay(dueDate: IsoDate | null): number | null {
  return dueDate === null ? null : getDayOfMonth(dueDate);
}

function getAssignee(people: Person[], assigneeId: string): Person {
  const assignee = people.find((person) => person.id === assigneeId);
  if (!assignee) throw new Error(`assigneeId ${assigneeId} matches no person`);
  return assignee;
}

function createTaskEntry(task: Task, people: Person[]): TaskEntry {
  return {
    key: `${task.id}:${task.dueDate}`,
    task,
    assignee: getAssignee(people, task.assigneeId),
    dueDate: task.dueDate,
    isDone: task.status === 'done',
    completionId: null,
  };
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

/** Lists the open tasks in the order they are due. A task without a time is last in its day. */
export async function listOpenEntries(database: Database): Promise<TaskEntry[]> {
  const people = await listPeople(database);
  const tasks = await database
    .selectFrom('task')
    .selectAll()
    .where('status', '=', 'open')
    .orderBy('dueDate', (order) => order.asc().nullsLast())
    .orderBy('dueTime', (order) => order.asc().nullsLast())
    .orderBy('createdAt')
    .execute();
  return tasks.map((task) => createTaskEntry(task, people));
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
    ...finishedTasks.map((task) => createTaskEntry(task, people)),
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
  return tasks.map((task) => createTaskEntry(task, people));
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
    const task = await findTask(transaction, taskId);
    if (!task) throw new Error(`taskId ${taskId} matches no task`);

    const isRescheduled = draft.dueDate !== task.dueDate || draft.repeat !== task.repeat;
    if (isRescheduled || draft.assigneeId !== task.assigneeId) {
      // Dates before the task existed are left out, so a mistyped due date can be corrected.
      const fromDate = getLocalDate(new Date(task.createdAt));
      await recordMissedOccurrences(transaction, task, { fromDate, toDate: addDays(today, -1) });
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

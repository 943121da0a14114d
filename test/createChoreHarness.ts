import { randomUUID } from 'node:crypto';

import { getChoreChart } from '@/lib/database/repositories/choreChart';
import {
  catchUpTask,
  completeTask,
  skipOccurrence,
} from '@/lib/database/repositories/taskOccurrences';
import { findTask, findTaskEntry, updateTask } from '@/lib/database/repositories/tasks';
import { createLocalInstant, getWeekRange } from '@/lib/domain/dates';
import { taskDraftSchema, type Task, type TaskDraft } from '@/lib/domain/tasks/task';

import { buildTask, TEST_TODAY } from './builders';
import { createTestDatabase, type RowsByTable } from './sqlite';
import { MIA_ROW } from './taskBuilders';

const STATUS_SYMBOLS = { done: 'D', due: 'O', missed: 'M', skipped: 'S', away: 'A', none: '-' };

function requireResult<Result>(result: Result | null): Result {
  if (result === null) throw new Error('expected a result, received null');
  return result;
}

/** Stores one daily chore of Mia's, and returns the repository's functions bound to it. */
export async function createChoreHarness(
  overrides: Partial<Task> = {},
  { today = TEST_TODAY, rows = {} as RowsByTable } = {},
) {
  const taskId = 'chore';
  const task = buildTask({ id: taskId, repeat: 'daily', assigneeId: MIA_ROW.id, ...overrides });
  const database = await createTestDatabase({ person: [MIA_ROW], task: [task], ...rows });
  const completedAt = createLocalInstant(today, '09:00').toISOString();
  const getTask = async () => requireResult(await findTask(database, taskId));
  const getEntry = async () => requireResult(await findTaskEntry(database, taskId, today));
  const getOccurrence = async () => ({ taskId, dueDate: (await getEntry()).dueDate, today });
  const getChart = (date = today) => getChoreChart(database, { week: getWeekRange(date), today });

  return {
    database,
    getTask,
    getEntry,
    getChart,
    listCompletions: () => database.selectFrom('completion').selectAll().execute(),
    async complete() {
      const request = { ...(await getOccurrence()), completionId: randomUUID(), completedAt };
      return requireResult(await completeTask(database, request));
    },
    skip: async () => requireResult(await skipOccurrence(database, await getOccurrence())),
    catchUp: async () => requireResult(await catchUpTask(database, await getOccurrence())),
    async edit(changes: Partial<TaskDraft>) {
      const draft = taskDraftSchema.parse({ ...(await getEntry()).task, ...changes });
      await updateTask(database, { taskId, draft, today });
    },
    /** Maps each name to Monday through Sunday of the chore, one of STATUS_SYMBOLS per day. */
    async formatChart(date = today) {
      const { dates, personCharts } = await getChart(date);
      return Object.fromEntries(
        personCharts.map(({ person, rows: [row] }) => [
          person.name,
          dates.map((day) => STATUS_SYMBOLS[row?.statusesByDate[day] ?? 'none']).join(''),
        ]),
      );
    },
  };
}

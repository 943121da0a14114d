import { insertRows } from '@/lib/database/insertRows';
import type { Tables } from '@/lib/database/schema';
import { addDays, createLocalInstant, getDayOfMonth, type IsoDate } from '@/lib/domain/dates';
import type { Task } from '@/lib/domain/tasks/task';

import type { RecordInserter, SampleContext } from './sampleContext';

const RECENT_DAY_COUNT = 28;
const OLD_COMPLETION_COUNT = 20_000;
const OLD_TASK_COUNT = 3000;
const TEN_YEARS_DAY_COUNT = 3650;
const INTERVAL_DAY_COUNTS = { daily: 1, weekly: 7, biweekly: 14 };
const MISSED_DAYS_AGO = [2, 12, 20];
const SKIPPED_DAYS_AGO = [9, 13];

const RETIRED_CHORE_TITLES = [
  'Make the bed',
  'Set the table',
  'Put toys away',
  'Read for 20 minutes',
  'Pack lunches',
  'Empty the dishwasher',
];
const ERRAND_TITLES = [
  'Return library books',
  'Renew the car registration',
  'Buy a birthday present',
  'Email the teacher',
  'Book haircuts',
  'Pick up the prescription',
  'Order school photos',
];

type TaskValues = Partial<Task> & Pick<Task, 'title'>;

function createInstant(date: IsoDate, time = '18:00'): string {
  return createLocalInstant(date, time).toISOString();
}

function buildTask(context: SampleContext, values: TaskValues): Task {
  const { dueDate = null } = values;
  return {
    id: context.createId(),
    notes: '',
    dueDate,
    dueTime: null,
    reminderMinutes: null,
    assigneeId: context.selfId,
    repeat: 'none',
    anchorDay: dueDate === null ? null : getDayOfMonth(dueDate),
    status: 'open',
    completedAt: null,
    createdAt: values.createdAt ?? createInstant(addDays(context.today, -RECENT_DAY_COUNT)),
    ...values,
  };
}

function describeFinishedTask(title: string, dueDate: IsoDate, time?: string): TaskValues {
  const completedAt = createInstant(dueDate, time);
  return { title, dueDate, status: 'done', completedAt, createdAt: completedAt };
}

function listTypicalTasks({ today, childIds: [mia, leo] }: SampleContext): TaskValues[] {
  return [
    { title: 'Sign field trip form', notes: 'Science museum, $12.', dueDate: addDays(today, -1) },
    {
      title: 'Feed the cat',
      assigneeId: mia,
      dueDate: today,
      dueTime: '17:00',
      repeat: 'daily',
      reminderMinutes: 0,
    },
    {
      title: 'Pack the soccer bag',
      assigneeId: leo,
      dueDate: today,
      dueTime: '19:00',
      repeat: 'weekly',
    },
    { title: 'Take out recycling', assigneeId: leo, dueDate: addDays(today, 1), repeat: 'weekly' },
    { title: 'Water the plants', assigneeId: mia, dueDate: addDays(today, 4), repeat: 'weekly' },
    { title: 'Change the sheets', dueDate: addDays(today, 10), repeat: 'biweekly' },
    { title: 'Change furnace filter', dueDate: addDays(today, 16), repeat: 'monthly' },
    { title: 'Look into summer camps' },
    describeFinishedTask('Call the dentist', today, '08:30'),
    ...ERRAND_TITLES.map((title, index) =>
      describeFinishedTask(title, addDays(today, -2 - 4 * index)),
    ),
  ];
}

function listStressTasks({ today, childIds: [assigneeId] }: SampleContext): TaskValues[] {
  return [
    {
      title:
        'Sort the winter clothes, label everything that still fits, and bag up the rest for the donation shop',
      notes: 'Check the hall closet, too. '.repeat(18).slice(0, 500),
      assigneeId,
      dueDate: addDays(today, -RECENT_DAY_COUNT),
      dueTime: '22:45',
      repeat: 'daily',
      reminderMinutes: 1440,
    },
  ];
}

/** Records the recent occurrences that precede the due date of `task`. */
async function insertRecentHistory({ database, today, createId }: SampleContext, task: Task) {
  const { id: taskId, assigneeId, repeat, dueDate } = task;
  if (repeat === 'none' || repeat === 'monthly' || dueDate === null) return;
  const completions: Tables['completion'][] = [];
  const uncompletedRows: Tables['uncompletedOccurrence'][] = [];
  const isDaysAgo = (date: IsoDate, dayCounts: number[]) =>
    dayCounts.some((dayCount) => addDays(today, -dayCount) === date);

  const step = -INTERVAL_DAY_COUNTS[repeat];
  const firstDate = addDays(today, -RECENT_DAY_COUNT);
  for (let date = addDays(dueDate, step); date >= firstDate; date = addDays(date, step)) {
    const occurrence = { taskId, assigneeId, occurrenceDate: date };
    if (isDaysAgo(date, MISSED_DAYS_AGO)) {
      uncompletedRows.push({ ...occurrence, outcome: 'missed' });
    } else if (isDaysAgo(date, SKIPPED_DAYS_AGO)) {
      uncompletedRows.push({ ...occurrence, outcome: 'skipped' });
    } else {
      completions.push({ ...occurrence, id: createId(), completedAt: createInstant(date) });
    }
  }
  await insertRows(database, 'completion', completions);
  await insertRows(database, 'uncompletedOccurrence', uncompletedRows);
}

/** Adds finished errands, and daily chores that ended before the recent period. */
async function insertOldHistory(context: SampleContext) {
  const { database, today, childIds, createId } = context;
  const lastDate = addDays(today, -RECENT_DAY_COUNT - 1);
  const oldDays = Array.from({ length: TEN_YEARS_DAY_COUNT }, (_, dayCount) => {
    const date = addDays(lastDate, -dayCount);
    return { date, instant: createInstant(date) };
  });

  const errands = oldDays.slice(0, OLD_TASK_COUNT).map(({ date }, index) => {
    const title = ERRAND_TITLES[index % ERRAND_TITLES.length] ?? '';
    return buildTask(context, describeFinishedTask(title, date));
  });
  const retiredChores = RETIRED_CHORE_TITLES.map((title, index) =>
    buildTask(context, {
      ...describeFinishedTask(title, lastDate),
      assigneeId: index % 2 === 0 ? childIds[0] : childIds[1],
    }),
  );
  const completions = oldDays
    .flatMap(({ date: occurrenceDate, instant: completedAt }) =>
      retiredChores.map(({ id: taskId, assigneeId }) => ({
        taskId,
        assigneeId,
        occurrenceDate,
        completedAt,
      })),
    )
    .slice(0, OLD_COMPLETION_COUNT)
    .map((completion) => ({ ...completion, id: createId() }));

  await insertRows(database, 'task', [...errands, ...retiredChores]);
  await insertRows(database, 'completion', completions);
}

export const insertTaskRecords: RecordInserter = async (context) => {
  const stressTasks = context.name === 'stress' ? listStressTasks(context) : [];
  const tasks = [...listTypicalTasks(context), ...stressTasks].map((values) =>
    buildTask(context, values),
  );
  await insertRows(context.database, 'task', tasks);
  for (const task of tasks) await insertRecentHistory(context, task);
  if (context.name === 'tenYears') await insertOldHistory(context);
};

import { createLocalInstant, type IsoDate } from '@/lib/domain/dates';
import type { Person } from '@/lib/domain/people';
import type { Task } from '@/lib/domain/tasks/task';
import { createTaskEntry, type TaskEntry } from '@/lib/domain/tasks/taskList';

import { buildChild, buildTask } from './builders';
import type { RowsByTable } from './sqlite';

export const MIA_ROW = buildChild({ id: 'mia', name: 'Mia' });
export const MIA: Person = { ...MIA_ROW, isSelf: false };
const SELF: Person = { id: 'self', name: 'Me', isSelf: true, colorIndex: 0 };

export function buildOpenEntry(overrides: Partial<Task> = {}): TaskEntry {
  const task = buildTask(overrides);
  return createTaskEntry(task, task.assigneeId === MIA.id ? MIA : SELF);
}

export function buildFinishedTask(date: IsoDate, overrides: Partial<Task> = {}): Task {
  const completedAt = createLocalInstant(date, '08:00').toISOString();
  return buildTask({ dueDate: date, status: 'done', completedAt, ...overrides });
}

/** Returns a co-parent named Sam, with whom the children spend exactly `awayDates`. */
export function buildAwayRows(awayDates: IsoDate[]): RowsByTable {
  return {
    coparent: [{ id: 1, name: 'Sam', ownName: 'Alex', defaultSharePercent: 50, isEnabled: 1 }],
    parentingPattern: [{ startDate: '2027-01-01', nights: 'H'.repeat(14) }],
    parentingSwap: awayDates.map((date) => ({ date, isAway: 1 })),
  };
}

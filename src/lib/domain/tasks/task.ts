import { z } from 'zod';

import type { ClockTime, DateRange, IsoDate } from '../dates';
import { getNextDueDate, listOccurrences, type Recurrence } from '../recurrence';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text';

const MAX_TITLE_LENGTH = 100;
const MAX_NOTES_LENGTH = 500;

export const taskDraftSchema = z
  .object({
    title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter what needs doing.'),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    dueDate: z.iso.date('Pick a date from the calendar.').nullable(),
    dueTime: z.iso.time({ precision: -1 }).nullable(),
    reminderMinutes: z.literal([0, 15, 60, 1440]).nullable(),
    assigneeId: z.string(),
    repeat: z.enum(['none', 'daily', 'weekly', 'biweekly', 'monthly']),
  })
  .refine(
    ({ dueDate, dueTime, reminderMinutes, repeat }) =>
      dueDate !== null || (dueTime === null && reminderMinutes === null && repeat === 'none'),
    { path: ['dueDate'], message: 'Pick a date to use a time, a repeat or a reminder.' },
  );

/** The fields that the parent edits. */
export type TaskDraft = z.infer<typeof taskDraftSchema>;

export interface Task extends TaskDraft {
  id: string;
  /** The day of month of the chosen due date. Null when `dueDate` is. */
  anchorDay: number | null;
  /** A repeating task is always open. */
  status: 'open' | 'done';
  completedAt: string | null;
  createdAt: string;
}

/** The device's local date and time. */
export interface LocalNow {
  today: IsoDate;
  time: ClockTime;
}

/** Returns null for a task that does not repeat. */
export function getRecurrence({ dueDate, repeat, anchorDay }: Task): Recurrence | null {
  if (repeat === 'none' || dueDate === null || anchorDay === null) return null;
  return { dueDate, repeat, anchorDay };
}

/** Lists the dates within `range` on which `task` is due, from its current due date on. */
export function listDueDates(task: Task, range: DateRange): IsoDate[] {
  const recurrence = getRecurrence(task);
  if (recurrence) return listOccurrences(recurrence, range);
  const { dueDate } = task;
  return dueDate !== null && dueDate >= range.fromDate && dueDate <= range.toDate ? [dueDate] : [];
}

/** A task without a time is due at the end of its day. */
export function isOverdue({ status, dueDate, dueTime }: Task, { today, time }: LocalNow): boolean {
  if (status === 'done' || dueDate === null) return false;
  return dueDate < today || (dueDate === today && dueTime !== null && dueTime < time);
}

/** True when a repeating task is more than one interval behind. */
export function canCatchUp(task: Task, today: IsoDate): boolean {
  const recurrence = getRecurrence(task);
  return recurrence !== null && getNextDueDate(recurrence) < today;
}

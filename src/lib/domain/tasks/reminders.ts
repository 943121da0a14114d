import type { DateFormatter } from '../dateFormatter';
import {
  addDays,
  createLocalInstant,
  getLocalDate,
  type ClockTime,
  type DateRange,
  type IsoDate,
} from '../dates';
import { getRecurrence, listDueDates, type TaskDraft } from './task';
import type { TaskEntry } from './taskList';

/** A task without a time is reminded relative to this one. */
export const DEFAULT_REMINDER_TIME: ClockTime = '09:00';

// iOS keeps at most 64 pending notifications and drops the rest without an error.
const MAX_REMINDER_COUNT = 60;
const PLANNING_DAY_COUNT = 366;
const MINUTES_PER_DAY = 1440;
const MINUTE_MS = 60_000;

export interface Reminder {
  /** Derived from the task and the occurrence, so scheduling it again replaces it. */
  id: string;
  taskId: string;
  title: string;
  body: string;
  triggerAt: Date;
}

interface ReminderPlanInput {
  /** Open entries. */
  entries: readonly TaskEntry[];
  now: Date;
  awayDates: ReadonlySet<IsoDate>;
  dateFormatter: DateFormatter;
}

interface PlannedOccurrence {
  entry: TaskEntry;
  dueDate: IsoDate;
  triggerAt: Date;
}

/** Returns when the reminder of the occurrence on `dueDate` rings, or null when there is none. */
export function getReminderInstant({
  dueDate,
  dueTime,
  reminderMinutes,
}: Pick<TaskDraft, 'dueDate' | 'dueTime' | 'reminderMinutes'>): Date | null {
  if (dueDate === null || reminderMinutes === null) return null;
  const time = dueTime ?? DEFAULT_REMINDER_TIME;
  // A day is a calendar day, which has 23 or 25 hours when DST changes.
  if (reminderMinutes === MINUTES_PER_DAY) return createLocalInstant(addDays(dueDate, -1), time);
  return new Date(createLocalInstant(dueDate, time).getTime() - reminderMinutes * MINUTE_MS);
}

/** Returns the dates for which occurrences of repeating tasks get reminders. */
export function getReminderRange(now: Date): DateRange {
  const today = getLocalDate(now);
  return { fromDate: today, toDate: addDays(today, PLANNING_DAY_COUNT) };
}

function planEntry(entry: TaskEntry, { now, awayDates }: ReminderPlanInput): PlannedOccurrence[] {
  const { task, assignee } = entry;
  if (task.dueDate === null || task.reminderMinutes === null) return [];
  const dueDates = getRecurrence(task)
    ? listDueDates(task, getReminderRange(now)).filter(
        (dueDate) => assignee.isSelf || !awayDates.has(dueDate),
      )
    : [task.dueDate];

  const occurrences: PlannedOccurrence[] = [];
  for (const dueDate of dueDates) {
    if (occurrences.length === MAX_REMINDER_COUNT) break;
    const triggerAt = getReminderInstant({ ...task, dueDate });
    if (triggerAt && triggerAt > now) occurrences.push({ entry, dueDate, triggerAt });
  }
  return occurrences;
}

function createReminder(
  { entry: { task, assignee }, dueDate, triggerAt }: PlannedOccurrence,
  { formatTime }: DateFormatter,
): Reminder {
  const day = getLocalDate(triggerAt) === dueDate ? 'today' : 'tomorrow';
  const dueText = task.dueTime ? `Due ${day} at ${formatTime(task.dueTime)}` : `Due ${day}`;
  return {
    id: `${task.id}:${dueDate}`,
    taskId: task.id,
    title: task.title,
    body: assignee.isSelf ? dueText : `${assignee.name} · ${dueText}`,
    triggerAt,
  };
}

/** Returns the earliest future reminders, including those of later occurrences, in time order. */
export function planReminders(input: ReminderPlanInput): Reminder[] {
  return input.entries
    .flatMap((entry) => planEntry(entry, input))
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map((occurrence) => createReminder(occurrence, input.dateFormatter));
}

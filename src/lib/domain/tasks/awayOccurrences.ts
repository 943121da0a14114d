import { getNight, type ParentingSchedule } from '../coparenting/schedule';
import type { IsoDate } from '../dates';
import { getNextDueDate } from '../recurrence';
import { getRecurrence } from './task';
import { createTaskEntry, type TaskEntry } from './taskList';

/**
 * Returns the entry of a child's repeating task at its first occurrence that is not an away date
 * before `today`. Any other entry is returned unchanged.
 *
 * The result is derived on each read, so a swap of any date takes effect at once.
 */
export function applyParentingSchedule(
  entry: TaskEntry,
  schedule: ParentingSchedule,
  today: IsoDate,
): TaskEntry {
  const { task, assignee } = entry;
  const recurrence = getRecurrence(task);
  if (!recurrence || assignee.isSelf) return entry;

  const isAwayDate = (date: IsoDate) => getNight(schedule, date)?.isAway ?? false;
  let { dueDate } = recurrence;
  while (dueDate < today && isAwayDate(dueDate)) {
    dueDate = getNextDueDate({ ...recurrence, dueDate });
  }
  return { ...createTaskEntry({ ...task, dueDate }, assignee), isAway: isAwayDate(dueDate) };
}

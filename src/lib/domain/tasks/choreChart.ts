import { listDates, type DateRange, type IsoDate } from '../dates';
import type { Person } from '../people';
import { listDueDates, type Task } from './task';

export type OccurrenceStatus = 'done' | 'due' | 'missed' | 'skipped' | 'away';

interface Occurrence {
  taskId: string;
  title: string;
  assigneeId: string;
  occurrenceDate: IsoDate;
  status: OccurrenceStatus;
}

export interface ChoreRow {
  taskId: string;
  title: string;
  /** Has no key for a date without an occurrence. */
  statusesByDate: Partial<Record<IsoDate, OccurrenceStatus>>;
}

export interface ChoreTotals {
  doneCount: number;
  missedCount: number;
  /** Done, due and missed occurrences. Skipped and away ones do not count. */
  expectedCount: number;
}

export interface PersonChart {
  person: Person;
  rows: ChoreRow[];
  totals: ChoreTotals;
}

export interface ChoreChart {
  week: DateRange;
  dates: IsoDate[];
  awayDates: IsoDate[];
  /** Only the people with an occurrence in `week`. */
  personCharts: PersonChart[];
}

interface ChoreChartInput {
  week: DateRange;
  today: IsoDate;
  people: Person[];
  repeatingTasks: Task[];
  /** Completions and the stored skipped and missed occurrences within `week`. */
  recordedOccurrences: Occurrence[];
  awayDates: IsoDate[];
}

function getOccurrenceKey({ taskId, occurrenceDate }: Occurrence): string {
  return `${taskId}:${occurrenceDate}`;
}

/** Returns the `occurrences` that have no entry for the same task and date in `overrides`. */
function omitOverridden(occurrences: Occurrence[], overrides: Occurrence[]): Occurrence[] {
  const overriddenKeys = new Set(overrides.map(getOccurrenceKey));
  return occurrences.filter((occurrence) => !overriddenKeys.has(getOccurrenceKey(occurrence)));
}

/** A completion overrides a skipped or missed record, and any record overrides the schedule. */
function listWeekOccurrences(input: ChoreChartInput): Occurrence[] {
  const { week, today, repeatingTasks, recordedOccurrences } = input;
  const completed = recordedOccurrences.filter(({ status }) => status === 'done');
  const scheduled = repeatingTasks.flatMap((task) =>
    listDueDates(task, week).map((occurrenceDate): Occurrence => ({
      taskId: task.id,
      title: task.title,
      assigneeId: task.assigneeId,
      occurrenceDate,
      status: occurrenceDate < today ? 'missed' : 'due',
    })),
  );
  return [
    ...completed,
    ...omitOverridden(recordedOccurrences, completed),
    ...omitOverridden(scheduled, recordedOccurrences),
  ];
}

function calculateTotals(rows: ChoreRow[]): ChoreTotals {
  const statuses = rows.flatMap((row) => Object.values(row.statusesByDate));
  const countStatus = (status: OccurrenceStatus) =>
    statuses.filter((candidate) => candidate === status).length;
  const doneCount = countStatus('done');
  const missedCount = countStatus('missed');
  return { doneCount, missedCount, expectedCount: doneCount + missedCount + countStatus('due') };
}

function buildPersonChart(
  person: Person,
  occurrences: Occurrence[],
  awayDates: IsoDate[],
): PersonChart {
  const rowsByTaskId = new Map<string, ChoreRow>();
  for (const { taskId, title, assigneeId, occurrenceDate, status } of occurrences) {
    if (assigneeId !== person.id) continue;
    const row = rowsByTaskId.get(taskId) ?? { taskId, title, statusesByDate: {} };
    const isExcused = !person.isSelf && status !== 'done' && awayDates.includes(occurrenceDate);
    row.statusesByDate[occurrenceDate] = isExcused ? 'away' : status;
    rowsByTaskId.set(taskId, row);
  }
  const rows = [...rowsByTaskId.values()].sort((first, second) =>
    first.title.localeCompare(second.title),
  );
  return { person, rows, totals: calculateTotals(rows) };
}

export function buildChoreChart(input: ChoreChartInput): ChoreChart {
  const { week, people, awayDates } = input;
  const occurrences = listWeekOccurrences(input);
  const childrenFirst = [...people].sort(
    (first, second) => Number(first.isSelf) - Number(second.isSelf),
  );
  const personCharts = childrenFirst
    .map((person) => buildPersonChart(person, occurrences, awayDates))
    .filter(({ rows }) => rows.length > 0);
  return { week, dates: listDates(week), awayDates, personCharts };
}

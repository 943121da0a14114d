import type { DateRange, IsoDate } from '@/lib/domain/dates';
import { buildChoreChart, type ChoreChart } from '@/lib/domain/tasks/choreChart';

import type { Database } from '../schema';
import { listAwayDates } from './parentingSchedule';
import { listPeople } from './people';

export interface ChoreChartRequest {
  week: DateRange;
  today: IsoDate;
}

export async function getChoreChart(
  database: Database,
  { week, today }: ChoreChartRequest,
): Promise<ChoreChart> {
  const completedOccurrences = await database
    .selectFrom('completion')
    .innerJoin('task', 'task.id', 'taskId')
    .select(['taskId', 'title', 'completion.assigneeId', 'occurrenceDate'])
    .where((builder) => builder.between('occurrenceDate', week.fromDate, week.toDate))
    .execute();
  const uncompletedOccurrences = await database
    .selectFrom('uncompletedOccurrence')
    .innerJoin('task', 'task.id', 'taskId')
    .select(['taskId', 'title', 'uncompletedOccurrence.assigneeId', 'occurrenceDate'])
    .select('outcome as status')
    .where((builder) => builder.between('occurrenceDate', week.fromDate, week.toDate))
    .execute();
  const repeatingTasks = await database
    .selectFrom('task')
    .selectAll()
    .where('status', '=', 'open')
    .where('repeat', '<>', 'none')
    .execute();

  return buildChoreChart({
    week,
    today,
    people: await listPeople(database),
    repeatingTasks,
    recordedOccurrences: [
      ...completedOccurrences.map((occurrence) => ({ ...occurrence, status: 'done' as const })),
      ...uncompletedOccurrences,
    ],
    awayDates: await listAwayDates(database, week),
  });
}

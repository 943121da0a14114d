import type { IsoDate } from '@/lib/domain/dates';
import type { Task } from '@/lib/domain/tasks/task';

import type { Instant } from './columnTypes';

interface OccurrenceColumns {
  taskId: string;
  /** The task's assignee when the row was written. */
  assigneeId: string;
  occurrenceDate: IsoDate;
}

export interface TaskTables {
  task: Task;
  completion: OccurrenceColumns & { id: string; completedAt: Instant };
  /** A completion of the same occurrence takes precedence over this row. */
  uncompletedOccurrence: OccurrenceColumns & { outcome: 'skipped' | 'missed' };
}

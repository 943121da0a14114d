import type { ClockTime, IsoDate } from '@/lib/domain/dates';
import type { RepeatInterval } from '@/lib/domain/recurrence';

import type { Instant } from './columnTypes';

export interface TaskTables {
  task: {
    id: string;
    title: string;
    notes: string;
    dueDate: IsoDate | null;
    dueTime: ClockTime | null;
    reminderMinutes: number | null;
    assigneeId: string;
    repeat: RepeatInterval | 'none';
    anchorDay: number | null;
    status: 'open' | 'done';
    completedAt: Instant | null;
    createdAt: Instant;
  };
  completion: {
    id: string;
    taskId: string;
    assigneeId: string;
    occurrenceDate: IsoDate;
    completedAt: Instant;
  };
}

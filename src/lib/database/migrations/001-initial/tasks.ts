import { defineDateColumn, defineInstantColumn, ID_COLUMN } from './columns';

export const TASK_STATEMENTS = [
  `CREATE TABLE task (
    ${ID_COLUMN},
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 100),
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    ${defineDateColumn('dueDate', 'NULL')},
    dueTime TEXT CHECK (dueTime IS strftime('%H:%M', dueTime)),
    reminderMinutes INTEGER CHECK (reminderMinutes IN (0, 15, 60, 1440)),
    assigneeId TEXT NOT NULL REFERENCES person (id),
    repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'biweekly', 'monthly')),
    anchorDay INTEGER CHECK (anchorDay BETWEEN 1 AND 31),
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    ${defineInstantColumn('completedAt', 'NULL')},
    ${defineInstantColumn('createdAt')},
    CHECK ((dueDate IS NULL) = (anchorDay IS NULL)),
    CHECK (dueDate IS NOT NULL OR (repeat = 'none' AND dueTime IS NULL AND reminderMinutes IS NULL)),
    CHECK ((status = 'done') = (completedAt IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX task_status ON task (status, dueDate)',
  'CREATE INDEX task_assignee ON task (assigneeId)',
  `CREATE TABLE completion (
    ${ID_COLUMN},
    taskId TEXT NOT NULL REFERENCES task (id) ON DELETE CASCADE,
    assigneeId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    ${defineDateColumn('occurrenceDate')},
    ${defineInstantColumn('completedAt')},
    UNIQUE (taskId, occurrenceDate)
  ) STRICT`,
  'CREATE INDEX completion_occurrenceDate ON completion (occurrenceDate)',
  'CREATE INDEX completion_completedAt ON completion (completedAt)',
];

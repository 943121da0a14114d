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
    CHECK ((status = 'done') = (completedAt IS NOT NULL)),
    CHECK (status = 'open' OR repeat = 'none')
  ) STRICT`,
  'CREATE INDEX task_status ON task (status, completedAt, id)',
  'CREATE INDEX task_assignee ON task (assigneeId)',
  // (taskId, occurrenceDate) is not unique: an edited dueDate can make a completed date due again.
  `CREATE TABLE completion (
    ${ID_COLUMN},
    taskId TEXT NOT NULL REFERENCES task (id) ON DELETE CASCADE,
    assigneeId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    ${defineDateColumn('occurrenceDate')},
    ${defineInstantColumn('completedAt')}
  ) STRICT`,
  'CREATE INDEX completion_task ON completion (taskId, occurrenceDate)',
  'CREATE INDEX completion_occurrenceDate ON completion (occurrenceDate)',
  'CREATE INDEX completion_completedAt ON completion (completedAt)',
  `CREATE TABLE uncompletedOccurrence (
    taskId TEXT NOT NULL REFERENCES task (id) ON DELETE CASCADE,
    assigneeId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    ${defineDateColumn('occurrenceDate')},
    outcome TEXT NOT NULL CHECK (outcome IN ('skipped', 'missed')),
    PRIMARY KEY (taskId, occurrenceDate)
  ) STRICT`,
  'CREATE INDEX uncompletedOccurrence_date ON uncompletedOccurrence (occurrenceDate)',
];

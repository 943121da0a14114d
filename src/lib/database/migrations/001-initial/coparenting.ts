import {
  AMOUNT_COLUMN,
  defineBooleanColumn,
  defineDateColumn,
  defineInstantColumn,
  ID_COLUMN,
  NOTE_COLUMN,
} from './columns';

export const COPARENTING_STATEMENTS = [
  `CREATE TABLE coparent (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    defaultSharePercent INTEGER NOT NULL CHECK (defaultSharePercent BETWEEN 0 AND 100),
    ${defineBooleanColumn('isEnabled')}
  ) STRICT`,
  `CREATE TABLE parentingPattern (
    ${defineDateColumn('startDate')} PRIMARY KEY,
    nights TEXT NOT NULL CHECK (length(nights) = 14 AND nights NOT GLOB '*[^HA]*')
  ) STRICT`,
  `CREATE TABLE parentingSwap (
    ${defineDateColumn('date')} PRIMARY KEY,
    ${defineBooleanColumn('isAway')}
  ) STRICT`,
  `CREATE TABLE expenseSplit (
    expenseId TEXT PRIMARY KEY NOT NULL REFERENCES expense (id) ON DELETE CASCADE,
    coparentSharePercent INTEGER NOT NULL CHECK (coparentSharePercent BETWEEN 0 AND 100),
    childId TEXT REFERENCES person (id) ON DELETE SET NULL
  ) STRICT`,
  `CREATE TABLE coparentCost (
    ${ID_COLUMN},
    ${AMOUNT_COLUMN},
    ${defineDateColumn('date')},
    ${NOTE_COLUMN},
    coparentSharePercent INTEGER NOT NULL CHECK (coparentSharePercent BETWEEN 0 AND 100),
    childId TEXT REFERENCES person (id) ON DELETE SET NULL,
    ${defineInstantColumn('createdAt')}
  ) STRICT`,
  'CREATE INDEX coparentCost_date ON coparentCost (date)',
  `CREATE TABLE coparentPayment (
    ${ID_COLUMN},
    direction TEXT NOT NULL CHECK (direction IN ('received', 'sent')),
    ${AMOUNT_COLUMN},
    ${defineDateColumn('date')},
    ${NOTE_COLUMN},
    expenseId TEXT UNIQUE REFERENCES expense (id) ON DELETE SET NULL,
    ${defineInstantColumn('createdAt')}
  ) STRICT`,
  'CREATE INDEX coparentPayment_date ON coparentPayment (date)',
];

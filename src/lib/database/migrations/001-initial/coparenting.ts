import {
  AMOUNT_COLUMN,
  defineBooleanColumn,
  defineDateColumn,
  defineInstantColumn,
  ID_COLUMN,
  NOTE_COLUMN,
} from './columns';

const SPLIT_COLUMNS = `
  coparentSharePercent INTEGER NOT NULL CHECK (coparentSharePercent BETWEEN 0 AND 100),
  roundingUnit INTEGER NOT NULL CHECK (roundingUnit > 0),
  owedAmount INTEGER NOT NULL CHECK (owedAmount >= 0),
  childId TEXT REFERENCES person (id) ON DELETE SET NULL`;

export const COPARENTING_STATEMENTS = [
  `CREATE TABLE coparent (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    ownName TEXT NOT NULL CHECK (length(ownName) <= 30),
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
    ${SPLIT_COLUMNS}
  ) STRICT`,
  `CREATE TABLE coparentCost (
    ${ID_COLUMN},
    ${AMOUNT_COLUMN},
    ${defineDateColumn('date')},
    ${NOTE_COLUMN},
    ${SPLIT_COLUMNS},
    ${defineInstantColumn('createdAt')}
  ) STRICT`,
  'CREATE INDEX coparentCost_date ON coparentCost (date, createdAt)',
  `CREATE TABLE coparentPayment (
    ${ID_COLUMN},
    direction TEXT NOT NULL CHECK (direction IN ('received', 'sent')),
    ${AMOUNT_COLUMN},
    ${defineDateColumn('date')},
    ${NOTE_COLUMN},
    expenseId TEXT UNIQUE REFERENCES expense (id) ON DELETE SET NULL,
    ${defineInstantColumn('createdAt')},
    CHECK (expenseId IS NULL OR direction = 'sent')
  ) STRICT`,
  'CREATE INDEX coparentPayment_date ON coparentPayment (date, createdAt)',
];

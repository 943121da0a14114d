import {
  AMOUNT_COLUMN,
  CATEGORY_COLUMN,
  defineDateColumn,
  defineInstantColumn,
  ID_COLUMN,
  MONTH_COLUMN,
  NOTE_COLUMN,
} from './columns';

export const BUDGET_STATEMENTS = [
  `CREATE TABLE monthBudget (
    ${ID_COLUMN},
    ${MONTH_COLUMN} UNIQUE,
    ${AMOUNT_COLUMN}
  ) STRICT`,
  `CREATE TABLE categoryCap (
    ${ID_COLUMN},
    ${MONTH_COLUMN},
    ${CATEGORY_COLUMN},
    ${AMOUNT_COLUMN},
    UNIQUE (month, categoryId)
  ) STRICT`,
  `CREATE TABLE expense (
    ${ID_COLUMN},
    ${AMOUNT_COLUMN},
    ${CATEGORY_COLUMN},
    ${defineDateColumn('date')},
    ${NOTE_COLUMN},
    searchText TEXT NOT NULL,
    ${defineInstantColumn('createdAt')}
  ) STRICT`,
  'CREATE INDEX expense_date ON expense (date, categoryId, amount)',
  'CREATE INDEX expense_createdAt ON expense (createdAt)',
  `CREATE TABLE bill (
    ${ID_COLUMN},
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    ${AMOUNT_COLUMN},
    ${CATEGORY_COLUMN},
    repeat TEXT NOT NULL CHECK (repeat IN ('weekly', 'biweekly', 'monthly')),
    ${defineDateColumn('dueDate')},
    anchorDay INTEGER NOT NULL CHECK (anchorDay BETWEEN 1 AND 31)
  ) STRICT`,
  `CREATE TABLE billPayment (
    expenseId TEXT PRIMARY KEY NOT NULL REFERENCES expense (id) ON DELETE CASCADE,
    billId TEXT NOT NULL REFERENCES bill (id) ON DELETE CASCADE,
    ${defineDateColumn('occurrenceDate')}
  ) STRICT`,
  'CREATE INDEX billPayment_bill ON billPayment (billId, occurrenceDate)',
];

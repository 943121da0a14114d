import { defineBooleanColumn, ID_COLUMN } from './columns';

export const HOUSEHOLD_STATEMENTS = [
  `CREATE TABLE household (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    amountFractionDigits INTEGER NOT NULL CHECK (amountFractionDigits BETWEEN 0 AND 3)
  ) STRICT`,
  `CREATE TABLE person (
    ${ID_COLUMN},
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    ${defineBooleanColumn('isSelf')},
    colorIndex INTEGER NOT NULL CHECK (colorIndex >= 0)
  ) STRICT`,
  'CREATE UNIQUE INDEX person_self ON person (isSelf) WHERE isSelf = 1',
];

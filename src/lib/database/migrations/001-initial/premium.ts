import {
  defineBooleanColumn,
  defineInstantColumn,
  defineJsonArrayColumn,
  ID_COLUMN,
  MONTH_COLUMN,
} from './columns';

export const PREMIUM_STATEMENTS = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ${defineBooleanColumn('premium')},
    plan TEXT CHECK (plan IN ('monthly', 'yearly')),
    ${defineInstantColumn('expiresAt', 'NULL')},
    ${defineInstantColumn('checkedAt')},
    proof TEXT CHECK (json_type(proof) = 'object')
  ) STRICT`,
  `CREATE TABLE insightResult (
    ${ID_COLUMN},
    ${MONTH_COLUMN} UNIQUE,
    ${defineJsonArrayColumn('items')},
    ${defineInstantColumn('createdAt')}
  ) STRICT`,
];

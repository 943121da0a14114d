import type { Kysely } from 'kysely';

import type { BudgetTables } from './budget';
import type { CoparentingTables } from './coparenting';
import type { HouseholdTables } from './household';
import type { MealTables } from './meals';
import type { PremiumTables } from './premium';
import type { RecipeTables } from './recipes';
import type { TaskTables } from './tasks';

export type Tables = HouseholdTables &
  BudgetTables &
  TaskTables &
  RecipeTables &
  MealTables &
  CoparentingTables &
  PremiumTables;

/** The open database, or a transaction on it. */
export type Database = Kysely<Tables>;

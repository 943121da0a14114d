import { BUDGET_STATEMENTS } from './budget';
import { COPARENTING_STATEMENTS } from './coparenting';
import { HOUSEHOLD_STATEMENTS } from './household';
import { MEAL_STATEMENTS } from './meals';
import { PREMIUM_STATEMENTS } from './premium';
import { RECIPE_STATEMENTS } from './recipes';
import { TASK_STATEMENTS } from './tasks';

export const INITIAL_SCHEMA = [
  ...HOUSEHOLD_STATEMENTS,
  ...BUDGET_STATEMENTS,
  ...TASK_STATEMENTS,
  ...RECIPE_STATEMENTS,
  ...MEAL_STATEMENTS,
  ...COPARENTING_STATEMENTS,
  ...PREMIUM_STATEMENTS,
];

import { createDefaultPreferences, type RecipePreferences } from '@/lib/domain/recipes/preferences';

import { insertRows } from '../insertRows';
import type { Database } from '../schema';
import { runInTransaction } from '../transaction';
import { listPeople } from './people';

export async function listAllergies(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('allergy').select('name').orderBy('position').execute();
  return rows.map(({ name }) => name);
}

export function replaceAllergies(database: Database, allergies: readonly string[]): Promise<void> {
  const rows = allergies.map((name, position) => ({ name, position }));
  return runInTransaction(database, async (transaction) => {
    await transaction.deleteFrom('allergy').execute();
    await insertRows(transaction, 'allergy', rows);
  });
}

/** Returns the last preferences used, or the defaults for this household. */
export async function getRecipePreferences(database: Database): Promise<RecipePreferences> {
  const row = await database
    .selectFrom('recipePreference')
    .select(['diets', 'maxPrepMinutes', 'householdSize', 'mealType'])
    .executeTakeFirst();
  if (row) return { ...row, diets: JSON.parse(row.diets) };
  return createDefaultPreferences((await listPeople(database)).length);
}

export async function saveRecipePreferences(
  database: Database,
  preferences: RecipePreferences,
): Promise<void> {
  await database
    .replaceInto('recipePreference')
    .values({ ...preferences, id: 1, diets: JSON.stringify(preferences.diets) })
    .execute();
}

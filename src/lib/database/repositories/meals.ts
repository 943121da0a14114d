import { addDays, getWeekRange, type DateRange, type IsoDate } from '@/lib/domain/dates';
import { findMeal, sortMeals, type Meal, type MealEntry } from '@/lib/domain/meals/meal';

import { insertRows } from '../insertRows';
import { sql } from '../kysely';
import type { Database } from '../schema';
import { runInTransaction } from '../transaction';

const NEXT_DINNER_COUNT = 3;
const RECENT_MEAL_COUNT = 200;

function selectMeals(database: Database) {
  return database
    .selectFrom('mealEntry')
    .leftJoin('recipe', 'recipe.id', 'mealEntry.recipeId')
    .select(['mealEntry.id', 'date', 'slot', 'text', 'recipeId', 'prepMinutes'])
    .select([
      sql<string>`coalesce(text, title)`.as('title'),
      sql<number | null>`coalesce(mealEntry.servings, recipe.servings)`.as('servings'),
    ]);
}

/** Lists the meals in `range` by date, then from breakfast to snack. */
export async function listMeals(database: Database, range: DateRange): Promise<Meal[]> {
  const meals = await selectMeals(database)
    .where('date', '>=', range.fromDate)
    .where('date', '<=', range.toDate)
    .execute();
  return sortMeals(meals);
}

export function listNextDinners(database: Database, today: IsoDate): Promise<Meal[]> {
  return selectMeals(database)
    .where('date', '>=', today)
    .where('slot', '=', 'dinner')
    .orderBy('date')
    .limit(NEXT_DINNER_COUNT)
    .execute();
}

/** Lists the latest quick-logged meals, newest first. */
export function listRecentMeals(database: Database): Promise<Meal[]> {
  return selectMeals(database)
    .where('text', 'is not', null)
    .orderBy('date', 'desc')
    .limit(RECENT_MEAL_COUNT)
    .execute();
}

export async function deleteMeals(database: Database, mealIds: string[]): Promise<void> {
  await database.deleteFrom('mealEntry').where('id', 'in', mealIds).execute();
}

export interface MealSave {
  entry: MealEntry;
  /** The meal that occupies the slot. Without it, saving to an occupied slot fails. */
  replacedMealId?: string;
}

/** Inserts `entry`, or updates the meal with its id. */
export function saveMeal(database: Database, { entry, replacedMealId }: MealSave): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await deleteMeals(transaction, replacedMealId ? [entry.id, replacedMealId] : [entry.id]);
    await transaction.insertInto('mealEntry').values(entry).execute();
  });
}

export interface WeekCopy {
  sourceMealCount: number;
  copyIds: string[];
}

/** Fills the empty slots of the week that contains `date` with the meals of the week before it. */
export function copyPreviousWeek(
  database: Database,
  date: IsoDate,
  createId: () => string,
): Promise<WeekCopy> {
  return runInTransaction(database, async (transaction) => {
    const sourceMeals = await listMeals(transaction, getWeekRange(addDays(date, -7)));
    const existingMeals = await listMeals(transaction, getWeekRange(date));
    const copies = sourceMeals
      .map(({ title, prepMinutes, ...entry }) => ({
        ...entry,
        id: createId(),
        date: addDays(entry.date, 7),
      }))
      .filter((copy) => !findMeal(existingMeals, copy));
    await insertRows(transaction, 'mealEntry', copies);
    return { sourceMealCount: sourceMeals.length, copyIds: copies.map(({ id }) => id) };
  });
}

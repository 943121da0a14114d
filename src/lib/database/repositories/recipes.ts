import { getRecipeSearchText, type Recipe } from '@/lib/domain/recipes/recipe';
import { normalizeSearchText } from '@/lib/domain/text';

import { sql } from '../kysely';
import type { Database, Tables } from '../schema';
import { runInTransaction } from '../transaction';

export interface RecipeSearch {
  /** Each word must occur in the title, an ingredient or a tag. Empty text matches every recipe. */
  searchText: string;
  limit: number;
}

export function toRecipeRow(recipe: Recipe): Tables['recipe'] {
  return {
    ...recipe,
    ingredients: JSON.stringify(recipe.ingredients),
    steps: JSON.stringify(recipe.steps),
    tags: JSON.stringify(recipe.tags),
    searchText: getRecipeSearchText(recipe),
  };
}

function parseRecipeRow({ searchText, ...row }: Tables['recipe']): Recipe {
  return {
    ...row,
    ingredients: JSON.parse(row.ingredients),
    steps: JSON.parse(row.steps),
    tags: JSON.parse(row.tags),
  };
}

/** Lists the first `limit` matching recipes by title. */
export async function listRecipes(database: Database, { searchText, limit }: RecipeSearch) {
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  const rows = await database
    .selectFrom('recipe')
    .selectAll()
    .where((builder) =>
      builder.and(words.map((word) => sql<boolean>`instr(searchText, ${word}) > 0`)),
    )
    .orderBy('searchText')
    .limit(limit + 1)
    .execute();
  return {
    searchText,
    recipes: rows.slice(0, limit).map(parseRecipeRow),
    hasMore: rows.length > limit,
  };
}

export async function getRecipe(database: Database, recipeId: string): Promise<Recipe | null> {
  const row = await database
    .selectFrom('recipe')
    .selectAll()
    .where('id', '=', recipeId)
    .executeTakeFirst();
  return row ? parseRecipeRow(row) : null;
}

/** Inserts `recipe`, or updates the recipe with its id and keeps that one's `createdAt`. */
export async function saveRecipe(database: Database, recipe: Recipe): Promise<void> {
  const row = toRecipeRow(recipe);
  const { id, createdAt, ...changes } = row;
  await database
    .insertInto('recipe')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

/** Deletes a recipe. Its planned meals keep the title as text. */
export function deleteRecipe(database: Database, recipeId: string): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const title = transaction.selectFrom('recipe').select('title').where('id', '=', recipeId);
    await transaction
      .updateTable('mealEntry')
      .set({ text: title, recipeId: null, servings: null })
      .where('recipeId', '=', recipeId)
      .execute();
    await transaction.deleteFrom('recipe').where('id', '=', recipeId).execute();
  });
}

import type { DateRange } from '@/lib/domain/dates';
import type { GroceryBuild, GroceryItemDraft } from '@/lib/domain/groceries/groceryForms';
import {
  createGroceryItem,
  editGroceryItem,
  rebuildItems,
  removePurchasedItems,
  type GroceryItem,
  type GroceryList,
} from '@/lib/domain/groceries/groceryList';
import { getPlannedText, planGroceries } from '@/lib/domain/groceries/planGroceries';
import { listDistinctTitles } from '@/lib/domain/meals/meal';

import { insertRows } from '../insertRows';
import type { Database, Tables } from '../schema';
import { toSqlBoolean } from '../schema/columnTypes';
import { runInTransaction } from '../transaction';
import { getAmountFractionDigits } from './household';
import { listMeals } from './meals';
import { getRecipe } from './recipes';

function toItemColumns(item: GroceryItem) {
  return {
    ...item,
    hasEnteredPrice: toSqlBoolean(item.hasEnteredPrice),
    checked: toSqlBoolean(item.checked),
  };
}

function parseItemRow({ listId, position, ...row }: Tables['groceryItem']): GroceryItem {
  return { ...row, hasEnteredPrice: row.hasEnteredPrice === 1, checked: row.checked === 1 };
}

/** Returns the lines that the meals in `range` need, and the titles that have no ingredients. */
export async function getGroceryPlan(database: Database, range: DateRange) {
  const meals = await listMeals(database, range);
  const recipeIds = [...new Set(meals.flatMap(({ recipeId }) => recipeId ?? []))];
  const recipes = await Promise.all(recipeIds.map((recipeId) => getRecipe(database, recipeId)));
  const findRecipe = (recipeId: string | null) =>
    recipes.find((recipe) => recipe?.id === recipeId && recipe.ingredients.length > 0);
  const plannedRecipes = meals.flatMap(({ recipeId, servings }) => {
    const recipe = findRecipe(recipeId);
    return recipe ? [{ recipe, servings: servings ?? recipe.servings }] : [];
  });
  return {
    lines: planGroceries(plannedRecipes),
    recipeMealCount: plannedRecipes.length,
    omittedTitles: listDistinctTitles(meals.filter(({ recipeId }) => !findRecipe(recipeId))),
  };
}

/** There is at most one list, because building replaces it. */
export function getGroceryList(database: Database): Promise<GroceryList | null> {
  return runInTransaction(database, async (transaction) => {
    const list = await transaction
      .selectFrom('groceryList')
      .select(['id', 'fromDate', 'toDate', 'plannedText', 'priceLabel'])
      .executeTakeFirst();
    if (!list) return null;
    const itemRows = await transaction
      .selectFrom('groceryItem')
      .selectAll()
      .where('listId', '=', list.id)
      .orderBy('position')
      .execute();
    return { ...list, items: itemRows.map(parseItemRow) };
  });
}

export async function deleteGroceryList(database: Database): Promise<void> {
  await database.deleteFrom('groceryList').execute();
}

export function buildGroceryList(
  database: Database,
  { range, startsFresh, createdAt }: GroceryBuild & { createdAt: string },
  createId: () => string,
): Promise<{ itemCount: number }> {
  return runInTransaction(database, async (transaction) => {
    const previousList = startsFresh ? null : await getGroceryList(transaction);
    const { lines } = await getGroceryPlan(transaction, range);
    const items = rebuildItems(
      lines,
      previousList && removePurchasedItems(previousList, range),
      createId,
    );
    const list = {
      ...range,
      id: previousList?.id ?? createId(),
      plannedText: getPlannedText(lines),
      priceLabel: previousList?.priceLabel ?? null,
      createdAt,
    };
    const itemRows = items.map((item, position) => ({
      ...toItemColumns(item),
      listId: list.id,
      position,
    }));

    await deleteGroceryList(transaction);
    await transaction.insertInto('groceryList').values(list).execute();
    await insertRows(transaction, 'groceryItem', itemRows);
    return { itemCount: items.length };
  });
}

/** Updates the item with `id`, or adds a manual item at the end of the list. */
export function saveGroceryItem(
  database: Database,
  { id, ...draft }: GroceryItemDraft & { id: string },
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const list = await getGroceryList(transaction);
    if (!list) throw new Error(`a grocery list must exist before item ${id} is saved`);
    const { enteredPrice, ...ingredient } = draft;
    const item = list.items.find((candidate) => candidate.id === id);
    const columns = toItemColumns(
      editGroceryItem(item ?? createGroceryItem(id, ingredient), draft),
    );
    const nextPosition = transaction
      .selectFrom('groceryItem')
      .select(({ eb, fn, lit }) => eb(fn.coalesce(fn.max('position'), lit(0)), '+', 1).as('next'));
    await transaction
      .insertInto('groceryItem')
      .values({ ...columns, listId: list.id, position: nextPosition })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  });
}

export async function setGroceryItemChecked(
  database: Database,
  { id, checked }: Pick<GroceryItem, 'id' | 'checked'>,
): Promise<void> {
  await database
    .updateTable('groceryItem')
    .set({ checked: toSqlBoolean(checked) })
    .where('id', '=', id)
    .execute();
}

export async function deleteGroceryItem(database: Database, itemId: string): Promise<void> {
  await database.deleteFrom('groceryItem').where('id', '=', itemId).execute();
}

export interface PriceEstimates {
  listId: string;
  label: string;
  /** The number of decimals in each `price`. */
  fractionDigits: number;
  /** `item` is as it was when its price was requested. */
  estimates: { item: GroceryItem; price: number | null }[];
}

/** Skips each item that was changed, removed or given a price while the request was pending. */
export function savePriceEstimates(
  database: Database,
  { listId, label, fractionDigits, estimates }: PriceEstimates,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const storedDigits = (await getAmountFractionDigits(transaction)) ?? fractionDigits;
    const scale = 10 ** (storedDigits - fractionDigits);
    for (const { item, price } of estimates) {
      const { id, name, qty, unit } = item;
      await transaction
        .updateTable('groceryItem')
        .set({ estPrice: price === null ? null : Math.round(price * scale) })
        .where((builder) => builder.and({ id, name, qty, unit, hasEnteredPrice: 0 }))
        .execute();
    }
    await transaction
      .updateTable('groceryList')
      .set({ priceLabel: label })
      .where('id', '=', listId)
      .execute();
  });
}

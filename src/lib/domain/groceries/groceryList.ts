import { addDays, getWeekRange, type DateRange, type IsoDate } from '../dates';
import { formatIngredient, type Ingredient } from '../ingredients/ingredient';
import { getPlannedText, type PlannedLine } from './planGroceries';

export interface GroceryItem extends Ingredient {
  id: string;
  /** The price of the whole line, in stored minor units. */
  estPrice: number | null;
  /** True when the parent typed the price, which an estimate then never replaces. */
  hasEnteredPrice: boolean;
  checked: boolean;
  /** Null for an item that the parent added. */
  sourceKey: string | null;
}

export interface GroceryList extends DateRange {
  id: string;
  items: GroceryItem[];
  /** The result of `getPlannedText` when the list was built. */
  plannedText: string;
  /** "general estimate" or the region. Null until prices have been estimated. */
  priceLabel: string | null;
}

export function createGroceryItem(id: string, line: Ingredient | PlannedLine): GroceryItem {
  return { id, estPrice: null, hasEnteredPrice: false, checked: false, sourceKey: null, ...line };
}

/** A list for entirely different days is another shopping trip, so checked items do not carry over. */
export function removePurchasedItems(previousList: GroceryList, range: DateRange): GroceryList {
  const { fromDate, toDate, items } = previousList;
  const hasSharedDays = fromDate <= range.toDate && range.fromDate <= toDate;
  return hasSharedDays
    ? previousList
    : { ...previousList, items: items.filter(({ checked }) => !checked) };
}

/**
 * Lists an item per line, then the manual items of `previousList`. An item keeps its checked state,
 * and also its edits and price when the meal plan still needs the same quantity.
 */
export function rebuildItems(
  lines: readonly PlannedLine[],
  previousList: Pick<GroceryList, 'items' | 'plannedText'> | null,
  createId: () => string,
): GroceryItem[] {
  const previousItems = previousList?.items ?? [];
  const previousLines = new Set(previousList?.plannedText.split('\n'));
  const plannedItems = lines.map((line) => {
    const previousItem = previousItems.find(({ sourceKey }) => sourceKey === line.sourceKey);
    if (!previousItem) return createGroceryItem(createId(), line);
    if (previousLines.has(getPlannedText([line]))) return previousItem;
    return { ...createGroceryItem(previousItem.id, line), checked: previousItem.checked };
  });
  return [...plannedItems, ...previousItems.filter(({ sourceKey }) => sourceKey === null)];
}

function isSameIngredient(first: Ingredient, second: Ingredient): boolean {
  return first.name === second.name && first.qty === second.qty && first.unit === second.unit;
}

/** An estimate is kept only while it still describes the item. */
export function editGroceryItem(
  item: GroceryItem,
  { enteredPrice, ...ingredient }: Ingredient & { enteredPrice: number | null },
): GroceryItem {
  const keepsEstimate = !item.hasEnteredPrice && isSameIngredient(item, ingredient);
  return {
    ...item,
    ...ingredient,
    estPrice: enteredPrice ?? (keepsEstimate ? item.estPrice : null),
    hasEnteredPrice: enteredPrice !== null,
  };
}

export function summarizePrices(items: readonly GroceryItem[]) {
  return {
    total: items.reduce((sum, { estPrice }) => sum + (estPrice ?? 0), 0),
    unpricedCount: items.filter(({ estPrice }) => estPrice === null).length,
  };
}

/** Returns the text to share: `title`, what is left to buy, then what is checked. */
export function formatGroceryText(
  title: string,
  items: readonly GroceryItem[],
  locale: string,
): string {
  const openLines = items
    .filter(({ checked }) => !checked)
    .map((item) => `☐ ${formatIngredient(item, locale)}`);
  const checkedLines = items
    .filter(({ checked }) => checked)
    .map((item) => `✓ ${formatIngredient(item, locale)}`);
  return [title, openLines.join('\n'), checkedLines.join('\n')].filter(Boolean).join('\n\n');
}

/** The first is the default range of a new list. */
export function listRangePresets(today: IsoDate) {
  return [
    { label: 'Next 7 days', range: { fromDate: today, toDate: addDays(today, 6) } },
    { label: 'This week', range: getWeekRange(today) },
    { label: 'Next week', range: getWeekRange(addDays(today, 7)) },
  ] as const;
}

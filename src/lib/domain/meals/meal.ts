import { addDays, listDates, type ClockTime, type IsoDate } from '../dates';
import { MEAL_SLOTS, type MealSlot } from '../mealSlots';
import { normalizeSearchText } from '../text';

const MAX_SUGGESTION_COUNT = 6;

/** The time until which each main meal is still ahead. */
const SLOT_END_TIMES = { breakfast: '10:30', lunch: '14:30', dinner: '24:00' };
const PLANNING_ORDER: MealSlot[] = ['dinner', 'lunch', 'breakfast', 'snack'];

/** A meal as it is stored: either `text`, or `recipeId` with `servings`. */
export interface MealEntry {
  id: string;
  date: IsoDate;
  slot: MealSlot;
  text: string | null;
  recipeId: string | null;
  /** Null means the recipe's own number of servings. */
  servings: number | null;
}

export interface Meal extends MealEntry {
  /** The text, or the recipe's title. */
  title: string;
  prepMinutes: number | null;
}

export function findMeal<Entry extends MealEntry>(
  meals: readonly Entry[],
  { date, slot }: Pick<MealEntry, 'date' | 'slot'>,
): Entry | undefined {
  return meals.find((meal) => meal.date === date && meal.slot === slot);
}

export function sortMeals(meals: readonly Meal[]): Meal[] {
  return [...meals].sort(
    (first, second) =>
      first.date.localeCompare(second.date) ||
      MEAL_SLOTS.indexOf(first.slot) - MEAL_SLOTS.indexOf(second.slot),
  );
}

/**
 * Chooses the next empty slot after `currentTime`, which is null for a day other than today. Such
 * a day is planned from dinner backward. A full day gives dinner.
 */
export function chooseEmptySlot(
  dayMeals: readonly Pick<MealEntry, 'slot'>[],
  currentTime: ClockTime | null,
): MealSlot {
  const remainingSlots = MEAL_SLOTS.filter(
    (slot) => currentTime !== null && (slot === 'snack' || currentTime < SLOT_END_TIMES[slot]),
  );
  const isEmpty = (slot: MealSlot) => dayMeals.every((meal) => meal.slot !== slot);
  return [...remainingSlots, ...PLANNING_ORDER].find(isEmpty) ?? 'dinner';
}

/** Returns the range in which `chooseEmptyDate` searches. */
export function getPlanningRange(today: IsoDate) {
  return { fromDate: today, toDate: addDays(today, 13) };
}

/** Chooses the first day of the planning range on which `slot` is empty, or else `today`. */
export function chooseEmptyDate(meals: readonly MealEntry[], slot: MealSlot, today: IsoDate) {
  const dates = listDates(getPlanningRange(today));
  return dates.find((date) => !findMeal(meals, { date, slot })) ?? today;
}

/** Removes the titles that repeat an earlier one, ignoring case and accents. */
export function listDistinctTitles(meals: readonly Pick<Meal, 'title'>[]): string[] {
  const titlesByKey = new Map<string, string>();
  for (const { title } of meals) {
    const key = normalizeSearchText(title);
    if (!titlesByKey.has(key)) titlesByKey.set(key, title);
  }
  return [...titlesByKey.values()];
}

/** Suggests recent meals of `slot`, or once `text` is typed, those of any slot that contain it. */
export function suggestMeals(
  recentMeals: readonly Pick<Meal, 'title' | 'slot'>[],
  { slot, text }: { slot: MealSlot; text: string },
): string[] {
  const searchText = normalizeSearchText(text);
  const matchingMeals = recentMeals.filter((meal) => {
    const title = normalizeSearchText(meal.title);
    return searchText ? title.includes(searchText) && title !== searchText : meal.slot === slot;
  });
  return listDistinctTitles(matchingMeals).slice(0, MAX_SUGGESTION_COUNT);
}

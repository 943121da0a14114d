import { insertRows } from '@/lib/database/insertRows';
import { buildGroceryList, saveGroceryItem } from '@/lib/database/repositories/groceries';
import type { Tables } from '@/lib/database/schema';
import { addDays } from '@/lib/domain/dates';
import { MEAL_SLOTS, type MealSlot } from '@/lib/domain/mealSlots';

import type { RecordInserter, SampleContext } from './sampleContext';
import type { SAMPLE_RECIPES } from './sampleRecipes';

type SampleMeal = string | { recipeId: keyof typeof SAMPLE_RECIPES | 'stressRecipe' };
type SampleDay = Partial<Record<MealSlot, SampleMeal>>;

const HISTORY_DAY_COUNT = 14;
const TEN_YEARS_DAY_COUNT = 3650;
const TEN_YEARS_MEAL_COUNT = 10_000;
const SERVING_COUNT = 3;

const USUAL_MEALS: Record<MealSlot, SampleMeal[]> = {
  breakfast: ['Oatmeal and banana', 'Eggs on toast', { recipeId: 'bananaPancakes' }, 'Cereal'],
  lunch: ['Grilled cheese', 'Leftovers', 'Turkey wraps'],
  dinner: [
    'Pasta',
    { recipeId: 'beanTacos' },
    'Leftovers',
    { recipeId: 'lentilSoup' },
    'Homemade pizza',
    'Fish sticks and peas',
    { recipeId: 'chickenRiceBowls' },
  ],
  snack: ['Apple slices', 'Yogurt', 'Popcorn'],
};

/** A slot is filled on every nth past day. */
const DAY_INTERVALS: Record<MealSlot, number> = { breakfast: 3, lunch: 4, dinner: 1, snack: 2 };

/** Starts today. */
const UPCOMING_DAYS: SampleDay[] = [
  { breakfast: 'Oatmeal and banana', dinner: { recipeId: 'chickenRiceBowls' } },
  { breakfast: { recipeId: 'bananaPancakes' }, dinner: 'Pasta' },
  { lunch: 'Grilled cheese', dinner: { recipeId: 'sheetPanSalmon' }, snack: 'Popcorn' },
  { dinner: { recipeId: 'lentilSoup' } },
  { dinner: { recipeId: 'beanTacos' }, snack: 'Apple slices' },
  { breakfast: 'Eggs on toast', lunch: 'Turkey wraps', dinner: 'Leftovers' },
  { dinner: { recipeId: 'chickenRiceBowls' } },
];

const STRESS_DAY: SampleDay = {
  breakfast:
    'Wilhelmina’s birthday breakfast with blueberry waffles, whipped cream and freshly squeezed lemonades',
  lunch: 'Rindfleischetikettierungssandwiches',
  dinner: { recipeId: 'stressRecipe' },
  snack: 'Apple slices',
};

function getPastDay(dayAge: number, dayIntervals: Record<MealSlot, number>): SampleDay {
  const slots = MEAL_SLOTS.filter((slot) => dayAge % dayIntervals[slot] === 0);
  return Object.fromEntries(
    slots.map((slot) => {
      const meals = USUAL_MEALS[slot];
      return [slot, meals[(dayAge / dayIntervals[slot]) % meals.length]];
    }),
  );
}

function buildDayRows(context: SampleContext, dayOffset: number, day: SampleDay) {
  const date = addDays(context.today, dayOffset);
  return MEAL_SLOTS.flatMap((slot): Tables['mealEntry'][] => {
    const meal = day[slot];
    if (meal === undefined) return [];
    const content =
      typeof meal === 'string'
        ? { text: meal, recipeId: null, servings: null }
        : { text: null, recipeId: meal.recipeId, servings: SERVING_COUNT };
    return [{ id: context.createId(), date, slot, ...content }];
  });
}

async function insertStressGroceryList({ database, today, createId }: SampleContext) {
  const range = { fromDate: today, toDate: today };
  const createdAt = `${today}T00:00:00.000Z`;
  await buildGroceryList(database, { range, startsFresh: true, createdAt }, createId);
  const item = { name: 'saffron', qty: 2.5, unit: 'kg', enteredPrice: 999_999_999 };
  await saveGroceryItem(database, { ...item, id: createId() });
}

export const insertMealRecords: RecordInserter = async (context) => {
  const rows = UPCOMING_DAYS.flatMap((day, dayOffset) =>
    buildDayRows(context, dayOffset, context.name === 'stress' && dayOffset < 2 ? STRESS_DAY : day),
  );
  for (let dayAge = 1; dayAge <= HISTORY_DAY_COUNT; dayAge += 1) {
    rows.push(...buildDayRows(context, -dayAge, getPastDay(dayAge, DAY_INTERVALS)));
  }
  if (context.name === 'tenYears') {
    const dayIntervals = { breakfast: 1, lunch: 2, dinner: 1, snack: 4 };
    for (let dayAge = HISTORY_DAY_COUNT + 1; dayAge <= TEN_YEARS_DAY_COUNT; dayAge += 1) {
      rows.push(...buildDayRows(context, -dayAge, getPastDay(dayAge, dayIntervals)));
    }
  }
  await insertRows(context.database, 'mealEntry', rows.slice(0, TEN_YEARS_MEAL_COUNT));
  if (context.name === 'stress') await insertStressGroceryList(context);
};

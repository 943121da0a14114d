import {
  copyPreviousWeek,
  deleteMeals,
  listMeals,
  listNextDinners,
  listRecentMeals,
  saveMeal,
  type MealSave,
  type WeekCopy,
} from '@/lib/database/repositories/meals';
import { getRecipe } from '@/lib/database/repositories/recipes';
import type { DateRange, IsoDate } from '@/lib/domain/dates';
import { chooseEmptyDate, getPlanningRange } from '@/lib/domain/meals/meal';
import type { MealSlot } from '@/lib/domain/mealSlots';

import { api, createQueryFn, type StoreContext } from './api';

/** Returns the recipe and the first day on which `slot` is empty. */
async function prepareRecipePlan(
  { database }: StoreContext,
  { recipeId, slot, today }: { recipeId: string; slot: MealSlot; today: IsoDate },
) {
  const recipe = await getRecipe(database, recipeId);
  if (!recipe) throw new Error(`recipeId must be a saved recipe, received ${recipeId}`);
  const meals = await listMeals(database, getPlanningRange(today));
  return { recipe, date: chooseEmptyDate(meals, slot, today) };
}

const mealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMeals: build.query({
      queryFn: createQueryFn(async ({ database }, range: DateRange) => ({
        range,
        meals: await listMeals(database, range),
      })),
      providesTags: ['Meal'],
    }),
    listNextDinners: build.query({
      queryFn: createQueryFn(({ database }, today: IsoDate) => listNextDinners(database, today)),
      providesTags: ['Meal'],
    }),
    listRecentMeals: build.query({
      queryFn: createQueryFn(({ database }) => listRecentMeals(database)),
      providesTags: ['Meal'],
    }),
    prepareRecipePlan: build.query({
      queryFn: createQueryFn(prepareRecipePlan),
      providesTags: ['Meal', 'Recipe'],
    }),
    saveMeal: build.mutation({
      queryFn: createQueryFn(({ database }, mealSave: MealSave) => saveMeal(database, mealSave)),
      invalidatesTags: ['Meal'],
    }),
    deleteMeals: build.mutation({
      queryFn: createQueryFn(({ database }, mealIds: string[]) => deleteMeals(database, mealIds)),
      invalidatesTags: ['Meal'],
    }),
    copyPreviousWeek: build.mutation<WeekCopy, IsoDate>({
      queryFn: createQueryFn(({ database, createId }, date: IsoDate) =>
        copyPreviousWeek(database, date, createId),
      ),
      invalidatesTags: ['Meal'],
    }),
  }),
});

export const {
  useListMealsQuery,
  useListNextDinnersQuery,
  useListRecentMealsQuery,
  usePrepareRecipePlanQuery,
  useSaveMealMutation,
  useDeleteMealsMutation,
  useCopyPreviousWeekMutation,
} = mealsApi;

import type { IsoDate } from '@/lib/domain/dates';
import type { MealSlot } from '@/lib/domain/mealSlots';

export type MealRoutes = {
  MealDay: { date: IsoDate };
  MealEditor: { date: IsoDate; slot?: MealSlot };
  PlanRecipe: { recipeId: string; slot?: MealSlot };
  GroceryList: undefined;
};

export const mealScreens = <></>;

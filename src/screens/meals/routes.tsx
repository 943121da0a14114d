import type { IsoDate } from '@/lib/domain/dates';
import type { MealSlot } from '@/lib/domain/mealSlots';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { MealDayScreen } from './MealDayScreen';
import { MealEditorScreen } from './MealEditorScreen';
import { PlanRecipeScreen } from './PlanRecipeScreen';

export type MealRoutes = {
  MealDay: { date: IsoDate };
  MealEditor: { date: IsoDate; slot?: MealSlot };
  PlanRecipe: { recipeId: string; slot?: MealSlot };
  GroceryList: undefined;
};

export const mealScreens = (
  <>
    <RootStack.Screen name="MealDay" component={MealDayScreen} />
    <RootStack.Screen name="MealEditor" component={MealEditorScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="PlanRecipe" component={PlanRecipeScreen} options={MODAL_OPTIONS} />
  </>
);

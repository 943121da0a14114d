import type { IsoDate } from '@/lib/domain/dates';
import type { GroceryItem } from '@/lib/domain/groceries/groceryList';
import type { MealSlot } from '@/lib/domain/mealSlots';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { GroceryBuilderScreen } from './GroceryBuilderScreen';
import { GroceryItemEditorScreen } from './GroceryItemEditorScreen';
import { GroceryListScreen } from './GroceryListScreen';
import { MealDayScreen } from './MealDayScreen';
import { MealEditorScreen } from './MealEditorScreen';
import { PlanRecipeScreen } from './PlanRecipeScreen';

export type MealRoutes = {
  MealDay: { date: IsoDate };
  MealEditor: { date: IsoDate; slot?: MealSlot };
  PlanRecipe: { recipeId: string; slot?: MealSlot };
  GroceryList: { shouldEstimatePrices: boolean } | undefined;
  GroceryBuilder: undefined;
  GroceryItemEditor: { item: GroceryItem } | undefined;
};

export const mealScreens = (
  <>
    <RootStack.Screen name="MealDay" component={MealDayScreen} />
    <RootStack.Screen name="MealEditor" component={MealEditorScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="PlanRecipe" component={PlanRecipeScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="GroceryList" component={GroceryListScreen} />
    <RootStack.Screen
      name="GroceryBuilder"
      component={GroceryBuilderScreen}
      options={MODAL_OPTIONS}
    />
    <RootStack.Screen
      name="GroceryItemEditor"
      component={GroceryItemEditorScreen}
      options={MODAL_OPTIONS}
    />
  </>
);

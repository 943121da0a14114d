import type { Recipe } from '@/lib/domain/recipes/recipe';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';
import type { GeneratedRecipe } from '@/store/recipeGeneration';

import { AllergyEditorScreen } from './AllergyEditorScreen';
import { GeneratedRecipeScreen } from './GeneratedRecipeScreen';
import { RecipeDetailScreen } from './RecipeDetailScreen';
import { RecipeEditorScreen } from './RecipeEditorScreen';
import { RecipeGeneratorScreen } from './RecipeGeneratorScreen';
import { SavedRecipesScreen } from './SavedRecipesScreen';

export type RecipeRoutes = {
  SavedRecipes: undefined;
  RecipeDetail: { recipeId: string };
  RecipeEditor: { recipe: Recipe } | undefined;
  AllergyEditor: undefined;
  RecipeGenerator: undefined;
  GeneratedRecipe: GeneratedRecipe;
};

export const recipeScreens = (
  <>
    <RootStack.Screen name="SavedRecipes" component={SavedRecipesScreen} />
    <RootStack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    <RootStack.Screen name="RecipeEditor" component={RecipeEditorScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen
      name="AllergyEditor"
      component={AllergyEditorScreen}
      options={MODAL_OPTIONS}
    />
    <RootStack.Screen name="RecipeGenerator" component={RecipeGeneratorScreen} />
    <RootStack.Screen name="GeneratedRecipe" component={GeneratedRecipeScreen} />
  </>
);

export type RecipeRoutes = {
  SavedRecipes: undefined;
  RecipeDetail: { recipeId: string };
  RecipeGenerator: undefined;
};

export const recipeScreens = <></>;

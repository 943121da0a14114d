import {
  deleteRecipe,
  getRecipe,
  listRecipes,
  saveRecipe,
  type RecipeSearch,
} from '@/lib/database/repositories/recipes';
import type { Recipe } from '@/lib/domain/recipes/recipe';

import { api, createQueryFn } from './api';

const recipesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRecipes: build.query({
      queryFn: createQueryFn(({ database }, search: RecipeSearch) => listRecipes(database, search)),
      providesTags: ['Recipe'],
    }),
    getRecipe: build.query({
      queryFn: createQueryFn(({ database }, recipeId: string) => getRecipe(database, recipeId)),
      providesTags: ['Recipe'],
    }),
    saveRecipe: build.mutation({
      queryFn: createQueryFn(({ database, clock }, recipe: Omit<Recipe, 'createdAt'>) =>
        saveRecipe(database, { ...recipe, createdAt: clock.getNow().toISOString() }),
      ),
      invalidatesTags: ['Recipe', 'Meal'],
    }),
    deleteRecipe: build.mutation({
      queryFn: createQueryFn(({ database }, recipeId: string) => deleteRecipe(database, recipeId)),
      invalidatesTags: ['Recipe', 'Meal'],
    }),
  }),
});

export const {
  useListRecipesQuery,
  useGetRecipeQuery,
  useSaveRecipeMutation,
  useDeleteRecipeMutation,
} = recipesApi;

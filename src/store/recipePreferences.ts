import {
  getRecipePreferences,
  listAllergies,
  replaceAllergies,
  saveRecipePreferences,
} from '@/lib/database/repositories/recipePreferences';
import type { RecipePreferences } from '@/lib/domain/recipes/preferences';

import { api, createQueryFn } from './api';

const recipePreferencesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAllergies: build.query({
      queryFn: createQueryFn(({ database }) => listAllergies(database)),
      providesTags: ['RecipePreference'],
    }),
    saveAllergies: build.mutation({
      queryFn: createQueryFn(({ database }, allergies: string[]) =>
        replaceAllergies(database, allergies),
      ),
      invalidatesTags: ['RecipePreference'],
    }),
    getRecipePreferences: build.query({
      queryFn: createQueryFn(({ database }) => getRecipePreferences(database)),
      providesTags: ['RecipePreference', 'Person'],
    }),
    saveRecipePreferences: build.mutation({
      queryFn: createQueryFn(({ database }, preferences: RecipePreferences) =>
        saveRecipePreferences(database, preferences),
      ),
      invalidatesTags: ['RecipePreference'],
    }),
  }),
});

export const {
  useListAllergiesQuery,
  useSaveAllergiesMutation,
  useGetRecipePreferencesQuery,
  useSaveRecipePreferencesMutation,
} = recipePreferencesApi;

import { insertRows } from '@/lib/database/insertRows';
import { toRecipeRow } from '@/lib/database/repositories/recipes';

import type { RecordInserter } from './sampleContext';
import { SAMPLE_RECIPES, STRESS_RECIPE } from './sampleRecipes';

const TYPICAL_ALLERGIES = ['Peanuts'];

const STRESS_ALLERGIES = [
  'Dairy',
  'Eggs',
  'Peanuts',
  'Tree nuts',
  'Gluten',
  'Fish',
  'Uncooked stone fruit and their kernels',
];

export const insertRecipeRecords: RecordInserter = async ({ database, name, today }) => {
  const isStress = name === 'stress';
  const recipesById = { ...SAMPLE_RECIPES, ...(isStress && { stressRecipe: STRESS_RECIPE }) };
  const recipeRows = Object.entries(recipesById).map(([id, content]) =>
    toRecipeRow({ ...content, id, createdAt: `${today}T00:00:00.000Z` }),
  );
  const allergyRows = (isStress ? STRESS_ALLERGIES : TYPICAL_ALLERGIES).map(
    (allergy, position) => ({ name: allergy, position }),
  );
  await insertRows(database, 'recipe', recipeRows);
  await insertRows(database, 'allergy', allergyRows);
};

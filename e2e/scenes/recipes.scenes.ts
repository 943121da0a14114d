import { defineScenes } from '../support/defineScenes';
import type { AppDriver, AppSetup, Route } from '../support/fixtures';

const GENERATOR: AppSetup & { route: Route } = {
  subscription: 'yearly',
  route: ['RecipeGenerator'],
};

/** Generates a recipe under `fault`, and waits for `expectedText`. */
function generateUntil(expectedText: string, fault: AppSetup = {}) {
  return async (app: AppDriver) => {
    await app.updateOptions(fault);
    await app.press('Generate recipe');
    await app.press('Agree and continue');
    await app.getText(expectedText).waitFor();
  };
}

async function pasteIngredients(app: AppDriver) {
  await app.fill('Recipe name', 'Grandpa’s rice');
  await app.fill('Add ingredients', '• 1 1/2 cups rice\n• 200g chicken\n• 2 onions\n• salt');
}

defineScenes('recipes', {
  list: { route: ['SavedRecipes'] },
  'list-empty': { household: 'empty', route: ['SavedRecipes'] },
  'list-stress': { household: 'stress', route: ['SavedRecipes'] },
  'list-loading': { databaseFault: 'slowReads', route: ['SavedRecipes'] },
  'list-error': { databaseFault: 'failedReads', route: ['SavedRecipes'] },
  'list-no-match': { route: ['SavedRecipes'], prepare: (app) => app.fill('Search recipes', 'pie') },

  detail: { route: ['RecipeDetail', { recipeId: 'chickenRiceBowls' }] },
  'detail-steps': {
    route: ['RecipeDetail', { recipeId: 'chickenRiceBowls' }],
    prepare: (app) => app.getText(/^Stir in the soy sauce/).scrollIntoViewIfNeeded(),
  },
  'detail-allergy': { route: ['RecipeDetail', { recipeId: 'peanutNoodles' }] },
  'detail-step-allergy': {
    route: ['RecipeDetail', { recipeId: 'lentilSoup' }],
    async prepare(app) {
      await app.press('Edit recipe');
      await app.fill('Steps', 'Simmer and blend.\nTop with crushed peanuts.');
      await app.press('Save');
      await app.getText('Recipe saved').waitFor();
      await app.getText('Recipe saved').waitFor({ state: 'hidden' });
      await app.getText('Top with crushed peanuts.').scrollIntoViewIfNeeded();
    },
  },
  'detail-stress': { household: 'stress', route: ['RecipeDetail', { recipeId: 'stressRecipe' }] },
  'detail-missing': { route: ['RecipeDetail', { recipeId: 'missing' }] },
  'detail-delete': {
    route: ['RecipeDetail', { recipeId: 'beanTacos' }],
    prepare: (app) => app.press('Delete recipe'),
  },

  'editor-new': { route: ['RecipeEditor'] },
  'editor-invalid': { route: ['RecipeEditor'], prepare: (app) => app.press('Save') },
  'editor-pasted': { route: ['RecipeEditor'], prepare: pasteIngredients },
  'editor-row': {
    route: ['RecipeEditor'],
    async prepare(app) {
      await pasteIngredients(app);
      await app.press('Add to the list');
      await app.press('Edit 200 g chicken');
      await app.fill('Quantity', 'lots');
      await app.press('Save');
    },
  },
  'editor-stress': {
    household: 'stress',
    route: ['RecipeDetail', { recipeId: 'stressRecipe' }],
    prepare: (app) => app.press('Edit recipe'),
  },
  'editor-steps': {
    route: ['RecipeDetail', { recipeId: 'chickenRiceBowls' }],
    async prepare(app) {
      await app.press('Edit recipe');
      await app.fill('Tags', 'Weeknight');
    },
  },

  allergies: { route: ['AllergyEditor'] },

  generator: { ...GENERATOR, prepare: (app) => app.press('Vegetarian', 'checkbox') },
  'generator-locked': { ...GENERATOR, subscription: 'expired' },
  'generator-invalid': {
    ...GENERATOR,
    async prepare(app) {
      await app.fill('Other preferences', 'nothing green or crunchy '.repeat(3));
      await app.press('Generate recipe');
    },
  },
  'generator-slow': {
    ...GENERATOR,
    prepare: generateUntil('Still working on it…', { serverFault: 'slow' }),
  },
  'generator-failed': {
    ...GENERATOR,
    prepare: generateUntil('Couldn’t generate, try again', { serverFault: 'serverError' }),
  },
  'generator-malformed': {
    ...GENERATOR,
    prepare: generateUntil('Couldn’t generate, try again', { serverFault: 'malformed' }),
  },
  'generator-offline': {
    ...GENERATOR,
    isOnline: false,
    async prepare(app) {
      await app.press('Generate recipe');
      await app.getText('Needs a connection').waitFor();
    },
  },
  'generator-unconfirmed': {
    ...GENERATOR,
    prepare: generateUntil('We couldn’t confirm Premium', { serverFault: 'premiumRequired' }),
  },
  'generator-rate-limited': {
    ...GENERATOR,
    prepare: generateUntil('Too many requests just now', { serverFault: 'rateLimited' }),
  },

  result: { ...GENERATOR, prepare: generateUntil('Ingredients') },
  'result-saved': {
    ...GENERATOR,
    async prepare(app) {
      await generateUntil('Ingredients')(app);
      await app.press('Save');
    },
  },
});

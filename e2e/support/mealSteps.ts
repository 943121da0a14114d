import { expect, type AppDriver } from './fixtures';

/** Builds the list for the next seven days from the empty Grocery list screen. */
export async function buildGroceryList(app: AppDriver) {
  await app.press('Build a list');
  await app.press('Build list');
}

/** Plans the recipe on screen for the first empty dinner. */
export async function planShownRecipe(app: AppDriver) {
  await app.press('Add to plan');
  const heading = app.getText('Plan this recipe');
  await expect(app.getControl('Dinner', 'radio')).toBeChecked();
  await app.press('Add to plan');
  await expect(heading).toBeHidden();
}

/** Returns from a generated recipe to the Meals tab, and opens the grocery list. */
export async function leaveGeneratorForGroceryList(app: AppDriver) {
  await app.press('Back');
  await app.press('Back');
  await app.press('Grocery list');
}

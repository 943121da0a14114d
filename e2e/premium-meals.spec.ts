import { expect, test } from './support/fixtures';
import {
  buildGroceryList,
  leaveGeneratorForGroceryList,
  planShownRecipe,
} from './support/mealSteps';

test('a parent subscribes, plans a generated recipe and gets a priced list', async ({ app }) => {
  await app.open();
  await app.press('Meals', 'tab');

  await test.step('purchase', async () => {
    await app.press('Generate a recipe');
    await app.press('Start 3-day free trial');
    await expect(app.getControl('Generate recipe')).toBeVisible();
  });

  await test.step('generate and save', async () => {
    await app.press('Generate recipe');
    await app.press('Agree and continue');
    await expect(app.getText('Veggie Egg Fried Rice')).toBeVisible();
    await app.press('Save');
    await expect(app.getControl('Saved')).toBeVisible();
  });

  await test.step('plan and build the list', async () => {
    await planShownRecipe(app);
    await leaveGeneratorForGroceryList(app);
    await buildGroceryList(app);
  });

  await expect(app.getControl('rice 200 g, $1.89', 'checkbox')).toBeVisible();
  await expect(app.getText('general estimate')).toBeVisible();
});

test('a purchase from the grocery list continues to choosing its days', async ({ app }) => {
  await app.open({ household: 'typical' });
  await app.press('Meals', 'tab');
  await app.press('Grocery list');

  await app.press('Build a list');
  await app.press('Start 3-day free trial');
  await app.press('Build list');
  await app.press('Agree and continue');

  await expect(app.getControl('rice 400 g, $1.89', 'checkbox')).toBeVisible();
});

test('a checked item is still checked after a restart', async ({ app, page }) => {
  await app.open({ household: 'typical', subscription: 'yearly' });
  await app.navigate(['GroceryList']);
  await buildGroceryList(app);
  await app.press('Not now');
  await app.press('rice 400 g', 'checkbox');
  await expect(app.getText('25 items')).toBeVisible();

  await page.reload();
  await app.press('Meals', 'tab');
  await app.press('Grocery list');

  await expect(app.getText('25 items')).toBeVisible();
});

import { expect, test } from '../support/fixtures';
import {
  buildGroceryList,
  leaveGeneratorForGroceryList,
  planShownRecipe,
} from '../support/mealSteps';

test('200 g and 0.3 kg of rice in two planned recipes make one line of 500 g', async ({ app }) => {
  await app.open({ subscription: 'yearly' });
  await app.press('Meals', 'tab');
  await app.press('Generate a recipe');
  await app.press('Generate recipe');
  await app.press('Agree and continue');
  await expect(app.getText('200 g')).toBeVisible();
  await planShownRecipe(app);
  await app.press('Try another');
  await expect(app.getText('0.3 kg')).toBeVisible();
  await planShownRecipe(app);

  await leaveGeneratorForGroceryList(app);
  await buildGroceryList(app);

  await expect(app.getText('rice 500 g')).toBeVisible();
  await expect(app.getControl(/^rice /, 'checkbox')).toHaveCount(1);
});

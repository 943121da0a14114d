import { addExpense, getSpendingBar, MID_APRIL, setBudget } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

const LIGHT_THEME_RED = 'rgb(194, 39, 71)';

test('spending past the budget is Over Budget with a full red bar', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.open({ now: MID_APRIL });
  await app.press('Budget', 'tab');
  await setBudget(app, '2,000.00');
  await addExpense(app, { amount: '500.00', category: 'Groceries' });

  await addExpense(app, { amount: '1,600.00', category: 'Housing' });

  await expect(app.getText('Over Budget')).toBeVisible();
  const bar = getSpendingBar(app);
  const barFill = bar.locator(':scope > div > div');
  await expect(barFill).toHaveCSS('background-color', LIGHT_THEME_RED);
  expect((await barFill.boundingBox())?.width).toBe((await bar.boundingBox())?.width);
});

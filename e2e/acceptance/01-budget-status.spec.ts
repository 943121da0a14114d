import { addExpense, getSpendingBar, MID_APRIL, setBudget } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

test('a quarter of the budget spent by mid-month is Looking Good', async ({ app }) => {
  await app.open({ now: MID_APRIL });
  await app.press('Budget', 'tab');
  await setBudget(app, '2,000.00');

  await addExpense(app, { amount: '500.00', category: 'Groceries' });

  await expect(app.getText('Looking Good')).toBeVisible();
  await expect(app.getText('25% spent')).toBeVisible();
  await expect(getSpendingBar(app)).toHaveAttribute('aria-valuenow', '25');
});

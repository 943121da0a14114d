import { addExpense } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

test('the arrows browse past months and stop at the current one', async ({ app }) => {
  await app.open();
  await app.press('Budget', 'tab');
  await addExpense(app, { amount: '75', category: 'Kids', date: '2026-12-20' });
  await addExpense(app, { amount: '25', category: 'Health', date: '2026-12-31' });
  await addExpense(app, { amount: '12', category: 'Groceries' });
  await expect(app.getText('January 2027')).toBeVisible();

  await app.press('Previous month');

  await expect(app.getText('December 2026')).toBeVisible();
  await expect(app.getText('$100.00')).toBeVisible();
  await expect(app.getControl('Kids, 75% of spending, $75.00')).toBeVisible();
  await expect(app.getControl('Health, 25% of spending, $25.00')).toBeVisible();

  await app.press('Next month');

  await expect(app.getControl('Groceries, 100% of spending, $12.00')).toBeVisible();
  await expect(app.getControl('Next month')).toBeDisabled();
});

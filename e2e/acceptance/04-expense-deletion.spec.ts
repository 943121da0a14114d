import { addExpense, getFigure, setBudget } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

test('a deleted expense disappears and the totals recompute', async ({ app }) => {
  await app.open();
  await app.press('Budget', 'tab');
  await setBudget(app, '2000');
  await addExpense(app, { amount: '500', category: 'Groceries' });
  await addExpense(app, { amount: '30', category: 'Groceries' });
  await app.press(/^Groceries,/);

  await app.press('Groceries, Today, $500.00');
  await app.press('Delete expense');
  await app.press('Delete');

  await expect(app.getControl('Groceries, Today, $30.00')).toBeVisible();
  await expect(app.getControl('Groceries, Today, $500.00')).toBeHidden();
  await app.press('Back');
  await expect(getFigure(app, 'Spent')).toContainText('$30.00');
  await expect(getFigure(app, 'Remaining')).toContainText('$1,970.00');
});

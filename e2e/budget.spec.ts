import { addExpense, getFigure, setBudget } from './support/budgetSteps';
import { expect, test } from './support/fixtures';

test('an expense from Home takes two taps in the last-used category', async ({ app, page }) => {
  await app.open({ household: 'typical' });

  await app.press('Add expense');
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.type('6.40');
  await app.press('Save expense');

  await expect(app.getText('$6.40 added to Groceries')).toBeVisible();
  await expect(app.getControl(/^Left in January, \$1,480\.00/)).toBeVisible();
});

test('an expense from Home takes three taps in another category', async ({ app, page }) => {
  await app.open({ household: 'typical' });

  await app.press('Add expense');
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.type('6.40');
  await app.press('Health', 'radio');
  await app.press('Save expense');

  await expect(app.getText('$6.40 added to Health')).toBeVisible();
  await expect(app.getControl(/^Left in January, \$1,480\.00/)).toBeVisible();
});

test('the budget and its expenses survive a restart', async ({ app, page }) => {
  await app.open();
  await app.press('Budget', 'tab');
  await setBudget(app, '2000');
  await addExpense(app, { amount: '42.80', category: 'Kids' });

  await page.reload();
  await app.press('Budget', 'tab');

  await expect(getFigure(app, 'Remaining')).toContainText('$1,957.20');
  await expect(app.getControl('Kids, 100% of spending, $42.80')).toBeVisible();
});

test('a double tap on Paid pays one bill once', async ({ app }) => {
  await app.open({ household: 'typical' });
  await app.press('See all bills');

  await app.getControl('Mark Phone as paid').dblclick({ delay: 80 });

  await expect(app.getText('$180.00')).toBeVisible();
  await app.press('Back');
  await expect(app.getControl(/^Left in January, \$1,441\.40/)).toBeVisible();
});

test('scrolling All expenses loads older pages', async ({ app, page }) => {
  await app.open({ household: 'typical' });
  await app.press('Budget', 'tab');
  await app.press('Search expenses');
  await app.getControl(/^Dinner ingredients/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getText('Jul 1, 2026')).toBeVisible({ timeout: 500 });
  }).toPass();
});

import { readFile } from 'node:fs/promises';

import { addExpense, getFigure, setBudget } from './support/budgetSteps';
import { expect, test, type AppDriver } from './support/fixtures';
import { buildGroceryList } from './support/mealSteps';
import { addChild, addTask } from './support/taskSteps';

async function restartOn(app: AppDriver, date: string) {
  await app.updateOptions({ now: `${date}T09:00` });
  await app.page.reload();
}

async function planRecipe(app: AppDriver, day: RegExp, servings: number) {
  await app.press('Add to plan');
  await app.press(day);
  for (let count = 4; count > servings; count--) await app.press('Decrease servings');
  await app.press('Add to plan');
  await expect(app.getText('Plan this recipe')).toBeHidden();
}

test('a week of bills, chores, recipes and shopping', async ({ app, page }) => {
  await app.open({ now: '2027-01-11T10:00', subscription: 'yearly', isOnline: false });

  await test.step('Monday: set up the budget, a bill and the chores', async () => {
    await app.press('Budget', 'tab');
    await setBudget(app, '2100');
    await app.press(/^Bills/);
    await app.press('Add a bill');
    await app.fill('Name', 'Crèche');
    await app.fill('Usual amount', '420');
    await app.press('Tomorrow', 'radio');
    await app.press('Save bill');
    await app.press('Back');
    await app.press('Tasks', 'tab');
    await addChild(app, 'Mia');
    await addTask(app, 'Feed the cat', { assignee: 'Mia', repeat: 'Daily' });
    await addTask(app, 'Change the sheets', { dueDate: '2027-01-16', repeat: 'Every 2 weeks' });
    await app.press('Home', 'tab');

    await expect(app.getText('About $80 a day')).toBeVisible();
    await app.press('Feed the cat', 'checkbox');
    await expect(app.getControl('Undo')).toBeVisible();
  });

  await test.step('Tuesday: pay the bill, and skip the chore', async () => {
    await restartOn(app, '2027-01-12');
    await app.press('Mark Crèche as paid');
    await expect(app.getControl(/^Left in January, \$1,680\.00/)).toBeVisible();
    await app.press(/^Feed the cat, Mia/);
    await app.press('Skip');
    await expect(app.getText('Nothing due today')).toBeVisible();
  });

  await test.step('Wednesday: write a recipe and plan it twice', async () => {
    await restartOn(app, '2027-01-13');
    await app.press('Meals', 'tab');
    await app.press('Saved recipes');
    await app.press('Write a recipe');
    await app.fill('Recipe name', 'Onion pasta');
    await app.fill('Add ingredients', '400g pasta\n1 1/2 onions\nsalt');
    await app.press('Save');
    await app.press(/^Onion pasta/);
    await planRecipe(app, /^Thursday, January 14/, 3);
    await planRecipe(app, /^Friday, January 15/, 1);
  });

  await test.step('Thursday: shop from the list, and log what it cost', async () => {
    await restartOn(app, '2027-01-14');
    await app.press('Meals', 'tab');
    await app.press('Grocery list');
    await buildGroceryList(app);
    await expect(app.getControl('pasta 400 g', 'checkbox')).toBeVisible();
    await expect(app.getControl('onions 2', 'checkbox')).toBeVisible();

    const downloadPromise = page.waitForEvent('download');
    await app.press('Share list');
    expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain('pasta 400 g');

    await app.press('Log what I paid');
    await app.fill('Amount', '18.50');
    await app.press('Save expense');
    await expect(app.getText('$18.50 added to Groceries')).toBeVisible();
  });

  await test.step('Friday: find an expense and log it again', async () => {
    await restartOn(app, '2027-01-15');
    await app.press('Budget', 'tab');
    await addExpense(app, { amount: '30', category: 'Groceries', date: '2026-12-20' });
    await app.press('Search expenses');
    await app.fill('Search expenses', 'CRECHE');
    await app.press(/^Crèche/);
    await app.press('Log again');
    await app.press('Save expense');
    await expect(app.getText('2 expenses · $840.00')).toBeVisible();
  });

  await test.step('Next Monday: look back, and reuse the meal plan', async () => {
    await restartOn(app, '2027-01-18');
    await app.press('Budget', 'tab');
    await expect(getFigure(app, 'Spent')).toContainText('$858.50');
    await app.press(/^Trends/);
    await expect(app.getText('$11.50 less than Dec')).toBeVisible();
    await app.press('Back');

    await app.press('Tasks', 'tab');
    await app.press('Chore chart');
    await app.press('Previous week');
    await expect(
      page.getByRole('img', {
        name: /^Feed the cat: Monday done, Tuesday skipped, Wednesday missed/,
      }),
    ).toBeVisible();
    await app.press('Back');

    await app.press('Meals', 'tab');
    await app.press(/^Copy last week/);
    await app.press('Last week into this week');
    await expect(app.getText('Copied 2 meals')).toBeVisible();
  });
});

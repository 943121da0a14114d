import { expect, test } from '../support/fixtures';

test('a free parent who taps Generate a recipe sees both plans and the trial', async ({ app }) => {
  await app.open();
  await app.press('Meals', 'tab');

  await app.press(/^Generate a recipe/);

  await expect(app.getControl('Monthly, $4.99 a month, 3 days free', 'radio')).toBeVisible();
  await expect(app.getControl(/^Yearly, \$39\.99 a year, 3 days free/, 'radio')).toBeVisible();
  await expect(app.getControl('Start 3-day free trial')).toBeEnabled();
});

import { expect, test } from '../support/fixtures';

test('a quick-logged dinner shows in the day view and as a dot on the calendar', async ({
  app,
}) => {
  await app.open();
  await app.press('Meals', 'tab');

  await app.press('Friday, January 15, today');
  await app.press('Add dinner');
  await app.fill('What’s on the menu?', 'Pasta');
  await app.press('Save meal');

  await expect(app.getControl('Pasta, Dinner')).toBeVisible();
  await app.press('Back');
  const day = app.getControl('Friday, January 15, today, dinner');
  await expect(day.getByTestId('dinner-dot')).toBeVisible();
});

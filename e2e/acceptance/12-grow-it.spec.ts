import { expect, test } from '../support/fixtures';

test('Grow It projects 100 a month for 10 years to 12,000 at 0% and 16,388 at 6%', async ({
  app,
}) => {
  await app.open();
  await app.press('Learn', 'tab');
  await app.press(/^Grow It/);
  const result = app.getText('In 10 years it could be').locator('..');

  await app.fill('Each month', '100');
  await app.fill('Years', '10');
  await app.fill('Yearly rate', '0');
  await expect(result).toContainText('$12,000');

  await app.fill('Yearly rate', '6');
  await expect(result).toContainText('$16,388');
});

import { expect, test } from './support/fixtures';

test('first run sets a currency and a budget that survive a restart', async ({ app, page }) => {
  await app.open({ household: 'firstRun' });

  await app.press(/^Currency/);
  await app.fill('Search currencies', 'euro');
  await app.press('Euro, EUR', 'radio');
  await app.fill('Monthly budget', '1800,50');
  await app.press('Get started');
  await expect(app.getText('Good morning')).toBeVisible();
  await page.reload();

  await expect(app.getText('€0.00 of €1,800.50')).toBeVisible();
});

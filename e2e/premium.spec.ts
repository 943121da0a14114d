import { expect, test, type AppDriver, type AppSetup } from './support/fixtures';

async function openInsights(app: AppDriver, setup: AppSetup = {}) {
  await app.open({ household: 'typical', ...setup });
  await app.press('Budget', 'tab');
  await app.press('Insights');
}

async function generateInsights(app: AppDriver) {
  await app.press('Generate');
  await app.press('Agree and continue');
}

test('a purchase and its insights survive an offline restart', async ({ app, page }) => {
  await openInsights(app);
  await app.press('Generate');
  await app.press('Start 3-day free trial');
  await generateInsights(app);
  await expect(app.getText('Tip').first()).toBeVisible();

  await app.updateOptions({ isOnline: false, now: '2027-01-16T09:41' });
  await page.reload();
  await app.press('Budget', 'tab');
  await app.press('Insights');
  await app.press('Generate again');

  await expect(app.getText(/^Yesterday at 9:4\d/)).toBeVisible();
  await expect(app.getText('Needs a connection')).toBeVisible();
});

const SERVER_FAULTS = [
  { serverFault: 'slow', title: 'Couldn’t generate, try again', requestCount: 2 },
  { serverFault: 'serverError', title: 'Couldn’t generate, try again', requestCount: 2 },
  { serverFault: 'malformed', title: 'Couldn’t generate, try again', requestCount: 2 },
  { serverFault: 'premiumRequired', title: 'We couldn’t confirm Premium', requestCount: 1 },
  { serverFault: 'rateLimited', title: 'Too many requests just now', requestCount: 1 },
] as const;

for (const { serverFault, title, requestCount } of SERVER_FAULTS) {
  test(`the server fault ${serverFault} ends in "${title}"`, async ({ app, page }) => {
    const postedUrls: string[] = [];
    page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));
    await openInsights(app, { subscription: 'yearly', serverFault });

    await generateInsights(app);

    // The slow fault takes two timeouts of 20 s.
    await expect(app.getText(title)).toBeVisible({ timeout: 60_000 });
    expect(postedUrls).toHaveLength(requestCount);
  });
}

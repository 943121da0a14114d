import { readFile } from 'node:fs/promises';

import { expect, test, type AppDriver } from './support/fixtures';

async function openSetup(app: AppDriver) {
  await app.open();
  await app.press('More', 'tab');
  await app.press(/^Co-parenting/);
  await app.press('Set up co-parenting');
  await app.fill('Co-parent’s name', 'Sam');
}

async function addSplitExpense(app: AppDriver, amount: string, note: string) {
  await app.press('Add a shared cost');
  await app.press(/^I paid/);
  await app.fill('Amount', amount);
  await app.fill('Note', note);
  await app.press('Save expense');
}

async function recordPayment(app: AppDriver, amount: string) {
  await app.press('Record a payment');
  await app.fill('Amount', amount);
  await app.press('Save payment');
}

async function readSharedFile(app: AppDriver, buttonLabel: string): Promise<string> {
  const downloadPromise = app.page.waitForEvent('download');
  await app.press(buttonLabel);
  return readFile(await (await downloadPromise).path(), 'utf8');
}

function getBalance(app: AppDriver, label: string) {
  return app.page.getByLabel(label, { exact: true });
}

test('setup with a schedule tells Home where the children are', async ({ app, page }) => {
  await openSetup(app);
  await app.press('Add a parenting schedule', 'switch');
  await app.press('Continue');
  await app.press(/^2-2-5-5/, 'radio');
  await app.press('Save schedule');
  // The editor's preview shows the same night count, so only this row proves that the save ended.
  await expect(app.getControl('Change pattern, 2-2-5-5')).toBeVisible();
  await expect(app.getText('9 nights with Sam')).toBeVisible();

  await page.reload();

  await expect(app.getText('Kids are with you until Wednesday')).toBeVisible();
});

test('a swapped night is marked on the meals calendar', async ({ app }) => {
  await app.open({ household: 'coparenting' });
  await app.press(/^Kids are with you until Monday/);

  await app.press('Saturday, January 16, with you');
  await app.press('Swap to Sam');
  await expect(app.getText('14 nights with Sam')).toBeVisible();
  await app.press('Back');
  await app.press('Meals', 'tab');

  await expect(app.getControl(/^Saturday, January 16, .*kids with Sam$/)).toBeVisible();
});

test('a child’s chore is due on the day of a handover, with nothing to catch up', async ({
  app,
  page,
}) => {
  await app.open({ household: 'coparenting', now: '2027-01-13T09:41' });

  await app.updateOptions({ now: '2027-01-15T09:41' });
  await page.reload();
  await app.press('Tasks', 'tab');
  await app.press('Feed the cat', 'checkbox');
  await app.press('Chore chart');

  await expect(
    page.getByRole('img', { name: /^Feed the cat: .*Wednesday away, Thursday away, Friday done/ }),
  ).toBeVisible();
});

test('splitting an expense gives the odd cent to the payer', async ({ app }) => {
  await openSetup(app);
  await app.press('Save');
  await app.press('Back');
  await app.navigate(['ExpenseEditor']);

  await app.fill('Amount', '10.01');
  await app.press('Split with Sam', 'switch');
  await expect(app.getText('Sam pays $5.00. You pay $5.01.')).toBeVisible();
  await app.press('Save expense');
  await app.press('Budget', 'tab');
  await app.press('Owed back, Sam’s share, $5.00');

  await expect(getBalance(app, 'Sam owes you $5.00')).toBeVisible();
});

test('a partial repayment leaves the rest owed', async ({ app }) => {
  await openSetup(app);
  await app.press('Save');
  await addSplitExpense(app, '80', 'Soccer cleats');
  await expect(getBalance(app, 'Sam owes you $40.00')).toBeVisible();

  await recordPayment(app, '15');

  await expect(getBalance(app, 'Sam owes you $25.00')).toBeVisible();
});

test('a statement lists the shared entries as CSV and as a page', async ({ app, context }) => {
  const note = '<b>Cleats</b> & socks';
  await openSetup(app);
  await app.fill('Your name (optional)', 'Alex');
  await app.press('Save');
  await addSplitExpense(app, '80', note);
  await recordPayment(app, '15');
  await app.press(/^Statement/);

  const csv = await readSharedFile(app, 'Share CSV');
  const statementPage = await context.newPage();
  await statementPage.setContent(await readSharedFile(app, 'Share PDF'));

  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    '2027-01-01,Opening balance,,,,,,,0.00,USD',
    `2027-01-15,Cost,${note},,Alex,80.00,50,40.00,40.00,USD`,
    '2027-01-15,Payment,Payment,,Sam,15.00,,-15.00,25.00,USD',
    '2027-01-15,Closing balance,,,,,,,25.00,USD',
  ]);
  await expect(statementPage.getByText(note, { exact: true })).toBeVisible();
  await expect(statementPage.getByText('Sam owes Alex $25.00')).toBeVisible();
});

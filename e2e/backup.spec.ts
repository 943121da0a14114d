import { readFile } from 'node:fs/promises';

import { expect, test, type AppDriver } from './support/fixtures';

async function backUp(app: AppDriver) {
  await app.press('More', 'tab');
  await app.press(/^Settings/);
  const downloadPromise = app.page.waitForEvent('download');
  await app.press(/^Back up/);
  const filePath = await (await downloadPromise).path();
  return { filePath, tables: JSON.parse(await readFile(filePath, 'utf8')).tables };
}

test('a backup restores every table after Delete all data', async ({ app, page }) => {
  await app.open({ household: 'coparenting' });
  const original = await backUp(app);

  await app.press('Delete all data');
  await app.press('Delete everything');
  const chooserPromise = page.waitForEvent('filechooser');
  await app.press('Restore a backup');
  await (await chooserPromise).setFiles(original.filePath);
  await app.press('Restore');
  await expect(app.getText('Good morning')).toBeVisible();
  await page.reload();

  expect(original.tables.expense.length).toBeGreaterThan(0);
  expect((await backUp(app)).tables).toEqual(original.tables);
});

test('a double tap on Delete all data lands on Back up first', async ({ app, page }) => {
  await app.open({ household: 'typical' });
  await app.navigate(['Settings']);
  await app.getControl('Delete all data').hover();
  await page.mouse.wheel(0, 1000);
  await expect(app.getText(/^Nestkeep \d/)).toBeInViewport({ ratio: 1 });
  const { x, y } = await app
    .getControl('Delete all data')
    .evaluate((button) => button.getBoundingClientRect());

  await app.press('Delete all data');
  await expect(app.getControl('Cancel')).toBeInViewport({ ratio: 1 });
  const downloadPromise = page.waitForEvent('download');
  await page.mouse.click(x + 100, y + 10);

  expect((await downloadPromise).suggestedFilename()).toMatch(/^nestkeep-backup/);
});

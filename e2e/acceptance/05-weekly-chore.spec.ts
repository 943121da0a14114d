import { expect, test } from '../support/fixtures';
import { addChild, addTask } from '../support/taskSteps';

test('ticking a weekly chore saves one completion and moves it 7 days ahead', async ({ app }) => {
  await app.open({ now: '2027-01-15T09:41' });
  await app.press('Tasks', 'tab');
  await addChild(app, 'Mia');
  await addTask(app, 'Water plants', { assignee: 'Mia', repeat: 'Weekly' });

  await app.getControl('Water plants', 'checkbox').dblclick({ delay: 80 });

  await expect(app.getControl('Water plants, Mia, Jan 22, Weekly')).toBeVisible();
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await app.press('Chore chart');
  await expect(app.page.getByRole('img', { name: 'Water plants: Friday done' })).toBeVisible();
  await expect(app.getText('1 of 1 done')).toBeVisible();
});

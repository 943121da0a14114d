import { expect, test } from '../support/fixtures';
import { addChild, addTask } from '../support/taskSteps';

test('a child’s chip lists only that child’s tasks', async ({ app }) => {
  await app.open();
  await app.press('Tasks', 'tab');
  await addChild(app, 'Mia');
  await addTask(app, 'Call the dentist');
  await addTask(app, 'Feed the cat', { assignee: 'Mia' });

  await app.press('Mia', 'radio');

  await expect(app.getControl('Feed the cat', 'checkbox')).toBeVisible();
  await expect(app.getControl(/./, 'checkbox')).toHaveCount(1);
});

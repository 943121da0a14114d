import { expect, test } from '../support/fixtures';
import { addTask } from '../support/taskSteps';

test('Overdue lists a task that was due yesterday until it is ticked', async ({ app }) => {
  await app.open({ now: '2027-01-15T09:41' });
  await app.press('Tasks', 'tab');
  await addTask(app, 'Call the dentist');
  await addTask(app, 'Sign the form', { dueDate: '2027-01-14' });

  await app.press('Overdue, 1', 'radio');
  await expect(app.getControl('Sign the form, Me, Yesterday, overdue')).toBeVisible();
  await expect(app.getControl(/./, 'checkbox')).toHaveCount(1);
  await app.press('Sign the form', 'checkbox');

  await expect(app.getText('Nothing overdue')).toBeVisible();
  await expect(app.getControl(/./, 'checkbox')).toHaveCount(0);
});

import { expect, test } from '../support/fixtures';

const EXPLANATION = 'Notifications for Nestkeep are turned off in your phone’s settings.';

test('a denied permission disables the reminder field and a banner says why', async ({ app }) => {
  await app.open({ notificationPermission: 'denied' });
  await app.press('Tasks', 'tab');
  await expect(app.getText(EXPLANATION)).toBeVisible();

  await app.press('Add task');
  await app.fill('Title', 'Call the dentist');

  await expect(app.getControl('Reminder, None')).toBeDisabled();
  await expect(app.getText(EXPLANATION)).toBeVisible();
  await app.press('Save task');
  await expect(app.getControl('Call the dentist', 'checkbox')).toBeVisible();
});

import { expect, type AppDriver } from './fixtures';

/** Adds a child from the Tasks tab, and returns to it. */
export async function addChild(app: AppDriver, name: string): Promise<void> {
  await app.press('Household');
  await app.press('Add a child');
  await app.fill('Name', name);
  await app.press('Save');
  await expect(app.getControl(name)).toBeVisible();
  await app.press('Back');
}

/** Adds a task that is due today, unless `choices` (chip labels) or `dueDate` say otherwise. */
export async function addTask(
  app: AppDriver,
  title: string,
  { choices = [], dueDate }: { choices?: string[]; dueDate?: string } = {},
): Promise<void> {
  await app.press('Add task');
  await app.fill('Title', title);
  for (const choice of choices) await app.press(choice, 'radio');
  if (dueDate) {
    await app.press('Pick a date', 'radio');
    await app.fill('Date as YYYY-MM-DD', dueDate);
    await app.press('Done');
  }
  await app.press('Save task');
  await expect(app.getControl(title, 'checkbox')).toBeVisible();
}

import { expect, type AppDriver } from './fixtures';

interface TaskChoices {
  assignee?: string;
  /** `YYYY-MM-DD`. Defaults to today. */
  dueDate?: string;
  /** The option's label, such as "Weekly". */
  repeat?: string;
}

/** Adds a child from the Tasks tab, and returns to it. */
export async function addChild(app: AppDriver, name: string): Promise<void> {
  await app.press('Household');
  await app.press('Add a child');
  await app.fill('Name', name);
  await app.press('Save');
  await expect(app.getControl(name)).toBeVisible();
  await app.press('Back');
}

/** Adds a task from the Tasks tab, and returns to it. */
export async function addTask(
  app: AppDriver,
  title: string,
  { assignee, dueDate, repeat }: TaskChoices = {},
): Promise<void> {
  await app.press('Add task');
  await app.fill('Title', title);
  if (assignee) await app.press(assignee, 'radio');
  if (dueDate) {
    await app.press('Pick a date', 'radio');
    await app.fill('Date as YYYY-MM-DD', dueDate);
    await app.press('Done');
  }
  if (repeat) {
    await app.press('Repeat, Never');
    await app.press(repeat, 'radio');
  }
  await app.press('Save task');
  await expect(app.getControl(title, 'checkbox')).toBeVisible();
}

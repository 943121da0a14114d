import type { AppDriver } from './fixtures';

/** Builds the list for the next seven days from the empty Grocery list screen. */
export async function buildGroceryList(app: AppDriver) {
  await app.press('Build a list');
  await app.press('Build list');
}

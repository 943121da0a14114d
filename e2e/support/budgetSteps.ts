import { expect, type AppDriver } from './fixtures';

/** Day 15 of a 30-day month. */
export const MID_APRIL = '2027-04-15T09:41';

interface ExpenseInput {
  amount: string;
  category: string;
  /** `YYYY-MM-DD`. Defaults to today. */
  date?: string;
}

/** Starts on Budget, in a month without a budget. */
export async function setBudget(app: AppDriver, amount: string) {
  await app.press('Choose an amount');
  await app.fill('Monthly budget', amount);
  await app.press('Save budget');
  await expect(app.getControl(/^Edit budget/)).toBeVisible();
}

export async function addExpense(app: AppDriver, { amount, category, date }: ExpenseInput) {
  await app.press('Add expense');
  await app.fill('Amount', amount);
  await app.press(category, 'radio');
  if (date) {
    await app.press('Pick a date', 'radio');
    await app.fill('Date as YYYY-MM-DD', date);
    await app.press('Done');
  }
  await app.press('Save expense');
  await expect(app.getControl('Save expense')).toBeHidden();
}

export function getSpendingBar({ page }: AppDriver) {
  return page.getByRole('progressbar', { name: 'Budget spent' });
}

/** Locates Spent, Remaining or Over by on Budget's status card. */
export function getFigure({ page }: AppDriver, label: string) {
  return page.getByRole('group', { name: `${label},` });
}

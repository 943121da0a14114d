import { insertRows } from '@/lib/database/insertRows';
import type { ExpenseDetails } from '@/lib/domain/budget/expenses';
import { CATEGORY_IDS } from '@/lib/domain/categories';
import {
  addDays,
  addMonths,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  listDates,
  type IsoDate,
  type IsoMonth,
} from '@/lib/domain/dates';
import { getFirstOccurrenceOnOrAfter } from '@/lib/domain/recurrence';
import { normalizeSearchText } from '@/lib/domain/text';

import { BILLS, CAPS, CURRENT_MONTH_PURCHASES, PURCHASE_KINDS } from './budgetSamples';
import type { RecordInserter, SampleContext } from './sampleContext';

const TYPICAL_BUDGET = 280_000;
const RECENT_MONTH_COUNT = 7;
const TEN_YEARS_MONTH_COUNT = 120;
const TEN_YEARS_EXPENSE_COUNT = 50_000;
// Older months hold about ten times the purchases, so each is smaller.
const OLDER_AMOUNT_SCALE = 0.12;
const STRESS_AMOUNT = 999_999_999;
const STRESS_TEXT = 'Orthodontist consultation, retainer fitting and the follow-up visit. '.repeat(
  3,
);

/** Lists `monthCount` months, ending with the current one. */
function listMonths(today: IsoDate, monthCount: number): IsoMonth[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(getMonth(today), index + 1 - monthCount),
  );
}

function generatePurchase({ getRandom }: SampleContext, date: IsoDate, scale = 1): ExpenseDetails {
  const kind = PURCHASE_KINDS[Math.floor(getRandom() * PURCHASE_KINDS.length)];
  if (!kind) throw new Error('getRandom must return a value in [0, 1)');
  return { ...kind, date, amount: Math.round(kind.amount * scale * (0.6 + 0.8 * getRandom())) };
}

function listRecentExpenses(context: SampleContext): ExpenseDetails[] {
  const { today, getRandom } = context;
  const currentMonth = getMonth(today);
  const months = listMonths(today, RECENT_MONTH_COUNT);
  const billPayments = months.flatMap((month) =>
    BILLS.map(({ name, anchorDay, ...bill }) => ({
      ...bill,
      note: name,
      date: getDateInMonth(month, anchorDay),
    })),
  );
  const listedPurchases = CURRENT_MONTH_PURCHASES.map(([day, categoryId, amount, note]) => ({
    date: getDateInMonth(currentMonth, day),
    categoryId,
    amount,
    note,
  }));
  const generatedPurchases = months
    .flatMap((month) => listDates(getMonthRange(month)))
    .filter((date) => getMonth(date) !== currentMonth || getDayOfMonth(date) > 15)
    .flatMap((date) => (getRandom() < 0.6 ? [date, date] : [date]))
    .map((date) => generatePurchase(context, date));
  return [...billPayments, ...listedPurchases, ...generatedPurchases].filter(
    ({ date }) => date <= today,
  );
}

function listOlderExpenses(context: SampleContext, expenseCount: number): ExpenseDetails[] {
  const dates = listMonths(context.today, TEN_YEARS_MONTH_COUNT)
    .slice(0, -RECENT_MONTH_COUNT)
    .flatMap((month) => listDates(getMonthRange(month)));
  const countBefore = (index: number) => Math.floor((index * expenseCount) / dates.length);
  return dates.flatMap((date, index) =>
    Array.from({ length: countBefore(index + 1) - countBefore(index) }, () =>
      generatePurchase(context, date, OLDER_AMOUNT_SCALE),
    ),
  );
}

function listStressExpenses({ today }: SampleContext): ExpenseDetails[] {
  return CATEGORY_IDS.map((categoryId) => ({
    categoryId,
    date: today,
    amount: categoryId === 'debtPayments' ? STRESS_AMOUNT : 12_345_678,
    note: STRESS_TEXT.slice(0, 200),
  }));
}

function listExpenses(context: SampleContext): ExpenseDetails[] {
  const recentExpenses = listRecentExpenses(context);
  if (context.name === 'stress') return [...recentExpenses, ...listStressExpenses(context)];
  if (context.name !== 'tenYears') return recentExpenses;
  const olderExpenseCount = TEN_YEARS_EXPENSE_COUNT - recentExpenses.length;
  return [...listOlderExpenses(context, olderExpenseCount), ...recentExpenses];
}

function listBills({ name, today }: SampleContext) {
  const bills = BILLS.map((bill) => {
    const recurrence = {
      ...bill,
      repeat: 'monthly',
      dueDate: getDateInMonth(getMonth(today), bill.anchorDay),
    } as const;
    return { ...recurrence, dueDate: getFirstOccurrenceOnOrAfter(recurrence, addDays(today, 1)) };
  });
  if (name !== 'stress') return bills;
  const dueDate = addDays(today, -3);
  const overdueBill = {
    name: STRESS_TEXT.slice(0, 100),
    categoryId: 'health',
    amount: STRESS_AMOUNT,
    repeat: 'biweekly',
    dueDate,
    anchorDay: getDayOfMonth(dueDate),
  } as const;
  return [overdueBill, ...bills];
}

export const insertBudgetRecords: RecordInserter = async (context) => {
  const { database, name, today, createId } = context;
  const addId = <Row>(row: Row) => ({ ...row, id: createId() });
  const monthCount = name === 'tenYears' ? TEN_YEARS_MONTH_COUNT : RECENT_MONTH_COUNT;
  const budgets = listMonths(today, monthCount).map((month) => ({
    month,
    amount: name === 'stress' && month === getMonth(today) ? STRESS_AMOUNT : TYPICAL_BUDGET,
  }));
  const caps = CAPS.map((cap) => ({ ...cap, month: getMonth(today) }));
  const expenses = listExpenses(context).map((expense, index) => ({
    ...expense,
    searchText: normalizeSearchText(expense.note),
    // Precedes the local day in every zone, so an expense that is added later counts as the newest.
    createdAt: new Date(Date.parse(addDays(expense.date, -1)) + index).toISOString(),
  }));

  await insertRows(database, 'monthBudget', budgets.map(addId));
  await insertRows(database, 'categoryCap', caps.map(addId));
  await insertRows(database, 'expense', expenses.map(addId));
  await insertRows(database, 'bill', listBills(context).map(addId));
};

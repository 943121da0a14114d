import { insertRows } from '@/lib/database/insertRows';
import { saveCoparent } from '@/lib/database/repositories/coparent';
import { saveExpenseSplit } from '@/lib/database/repositories/expenseSplits';
import type { CategoryId } from '@/lib/domain/categories';
import { calculateShares } from '@/lib/domain/coparenting/shares';
import { addDays, getWeekRange } from '@/lib/domain/dates';

import type { RecordInserter, SampleContext } from './sampleContext';

const SHARED_CATEGORY_IDS: CategoryId[] = ['kids', 'childcare', 'education', 'health', 'clothing'];
const SPLIT_EXPENSE_COUNT = 8;
const EVEN_SPLIT = { coparentSharePercent: 50, roundingUnit: 1 };
const STRESS_AMOUNT = 999_999_999;
const STRESS_NOTE = 'Orthodontist deposit, retainer and the follow-up visits in spring. '
  .repeat(3)
  .slice(0, 200);

/** A 2-2-3 schedule in which the current weekend is at home, with one night swapped next week. */
async function insertSchedule({ database, today }: SampleContext) {
  const monday = getWeekRange(today).fromDate;
  await insertRows(database, 'parentingPattern', [
    { startDate: addDays(monday, -16 * 7), nights: 'HHAAHHHAAHHAAA' },
  ]);
  await insertRows(database, 'parentingSwap', [{ date: addDays(monday, 11), isAway: 0 }]);
}

async function splitRecentExpenses({ database, childIds }: SampleContext) {
  const expenses = await database
    .selectFrom('expense')
    .select('id')
    .where('categoryId', 'in', SHARED_CATEGORY_IDS)
    .orderBy('date', 'desc')
    .orderBy('amount')
    .limit(SPLIT_EXPENSE_COUNT)
    .execute();
  for (const [index, { id }] of expenses.entries()) {
    await saveExpenseSplit(database, id, { ...EVEN_SPLIT, childId: childIds[index % 3] ?? null });
  }
}

async function insertCostsAndPayments(context: SampleContext) {
  const { database, name, today, childIds, createId } = context;
  const buildRecord = (dayOffset: number, amount: number, note: string) => {
    const date = addDays(today, dayOffset);
    return { id: createId(), date, amount, note, createdAt: `${date}T12:00:00.000Z` };
  };
  const costs = [
    name === 'stress'
      ? { ...buildRecord(-1, STRESS_AMOUNT, STRESS_NOTE), childId: childIds[0] }
      : { ...buildRecord(-4, 3499, 'Snow pants'), childId: childIds[1] },
    { ...buildRecord(-27, 4500, 'School photos'), childId: childIds[0] },
  ];
  await insertRows(
    database,
    'coparentCost',
    costs.map((cost) => ({
      ...cost,
      ...EVEN_SPLIT,
      owedAmount: calculateShares(cost.amount, EVEN_SPLIT, 'coparent').ownShare,
    })),
  );
  await insertRows(database, 'coparentPayment', [
    { ...buildRecord(-9, 2000, 'Bank transfer'), direction: 'received', expenseId: null },
  ]);
}

export const insertCoparentingRecords: RecordInserter = async (context) => {
  if (context.name !== 'coparenting' && context.name !== 'stress') return;
  await saveCoparent(context.database, {
    name: context.name === 'stress' ? 'Maximilian-Bartholomew Whitley' : 'Sam',
    ownName: 'Alex',
    defaultSharePercent: EVEN_SPLIT.coparentSharePercent,
  });
  await insertSchedule(context);
  await splitRecentExpenses(context);
  await insertCostsAndPayments(context);
};

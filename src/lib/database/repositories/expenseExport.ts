import type { DateRange } from '@/lib/domain/dates';

import type { Database } from '../schema';

function selectExpenses(database: Database, range: DateRange | null) {
  const query = database.selectFrom('expense');
  return range
    ? query.where('date', '>=', range.fromDate).where('date', '<=', range.toDate)
    : query;
}

/** A null `range` means all time. */
export function summarizeExportedExpenses(database: Database, range: DateRange | null) {
  return selectExpenses(database, range)
    .select(({ fn }) => [
      fn.countAll<number>().as('expenseCount'),
      fn<number>('total', ['amount']).as('totalAmount'),
    ])
    .executeTakeFirstOrThrow();
}

export function listExportedExpenses(database: Database, range: DateRange | null) {
  return selectExpenses(database, range)
    .select(['date', 'categoryId', 'amount', 'note'])
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}

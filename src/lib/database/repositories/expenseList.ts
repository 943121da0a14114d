import type { ExpressionBuilder } from 'kysely';

import type { Expense } from '@/lib/domain/budget/expenses';
import type { SearchTerm } from '@/lib/domain/budget/expenseSearch';
import type { CategoryId } from '@/lib/domain/categories';
import type { DateRange } from '@/lib/domain/dates';

import type { Database, Tables } from '../schema';

import { EXPENSE_COLUMNS } from './expenses';

export const EXPENSE_PAGE_SIZE = 60;

export interface ExpenseFilter {
  dateRange?: DateRange;
  categoryId?: CategoryId;
  searchTerms?: SearchTerm[];
}

/** The sort key of the last expense of a page. */
export type ExpenseCursor = Pick<Expense, 'date' | 'createdAt' | 'id'>;

export interface ExpensePage {
  expenses: Expense[];
  nextCursor: ExpenseCursor | null;
}

function matchSearchTerm(builder: ExpressionBuilder<Tables, 'expense'>, term: SearchTerm) {
  const { text, categoryIds, amountRange } = term;
  // instr, unlike LIKE, gives no character a special meaning.
  const conditions = [builder(builder.fn('instr', ['searchText', builder.val(text)]), '>', 0)];
  if (categoryIds.length > 0) conditions.push(builder('categoryId', 'in', categoryIds));
  if (amountRange) {
    conditions.push(builder.between('amount', amountRange.minimum, amountRange.maximum));
  }
  return builder.or(conditions);
}

function selectExpenses(database: Database, filter: ExpenseFilter) {
  let query = database.selectFrom('expense');
  if (filter.dateRange) {
    const { fromDate, toDate } = filter.dateRange;
    query = query.where((builder) => builder.between('date', fromDate, toDate));
  }
  if (filter.categoryId) query = query.where('categoryId', '=', filter.categoryId);
  for (const term of filter.searchTerms ?? []) {
    query = query.where((builder) => matchSearchTerm(builder, term));
  }
  return query;
}

/** Returns the page of matching expenses that follows `cursor`, newest first. */
export async function getExpensePage(
  database: Database,
  filter: ExpenseFilter,
  cursor: ExpenseCursor | null,
): Promise<ExpensePage> {
  let query = selectExpenses(database, filter);
  if (cursor) {
    const { date, createdAt, id } = cursor;
    query = query.where((builder) =>
      builder(builder.refTuple('date', 'createdAt', 'id'), '<', builder.tuple(date, createdAt, id)),
    );
  } else if (!filter.dateRange) {
    // Without a bound on date, SQLite sorts the whole table in place of reading expense_date.
    query = query.where('date', '<=', '9999-12-31');
  }
  const expenses = await query
    .select(EXPENSE_COLUMNS)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(EXPENSE_PAGE_SIZE)
    .execute();
  const last = expenses[EXPENSE_PAGE_SIZE - 1];
  return {
    expenses,
    nextCursor: last ? { date: last.date, createdAt: last.createdAt, id: last.id } : null,
  };
}

/** Lists every matching expense, oldest first. */
export function listMatchingExpenses(database: Database, filter: ExpenseFilter) {
  return selectExpenses(database, filter)
    .select(['date', 'categoryId', 'amount', 'note'])
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}

export function sumExpenses(database: Database, filter: ExpenseFilter) {
  return selectExpenses(database, filter)
    .select(({ fn }) => [
      fn<number>('total', ['amount']).as('amount'),
      fn.countAll<number>().as('expenseCount'),
    ])
    .executeTakeFirstOrThrow();
}

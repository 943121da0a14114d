import {
  calculateOwedBack,
  type LedgerEntry,
  type OwedBack,
} from '@/lib/domain/coparenting/ledger';
import type { Statement } from '@/lib/domain/coparenting/statement';
import {
  addDays,
  getMonthRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/lib/domain/dates';

import { sql } from '../kysely';
import type { Database } from '../schema';
import type { Instant } from '../schema/columnTypes';
import { runInTransaction } from '../transaction';

type LedgerRow = Omit<LedgerEntry, 'childName'> & { childId: string | null; createdAt: Instant };

// CROSS JOIN makes SQLite read the splits first, so the cost does not grow with unshared expenses.
const LEDGER = sql<LedgerRow>`(
  SELECT id, 'expense' AS kind, date, note, amount, owedAmount AS balanceChange, categoryId,
    coparentSharePercent, childId, createdAt
  FROM expenseSplit CROSS JOIN expense ON expense.id = expenseSplit.expenseId
  UNION ALL
  SELECT id, 'coparentCost', date, note, amount, -owedAmount, NULL,
    coparentSharePercent, childId, createdAt
  FROM coparentCost
  UNION ALL
  SELECT id, direction, date, note, amount, iif(direction = 'sent', amount, -amount), NULL,
    NULL, NULL, createdAt
  FROM coparentPayment
)`.as('ledger');

function selectTotal(database: Database) {
  return database
    .selectFrom(LEDGER)
    .select(({ fn }) => fn.coalesce(fn.sum<number>('balanceChange'), sql.lit(0)).as('total'));
}

async function readTotal(query: ReturnType<typeof selectTotal>): Promise<number> {
  return (await query.executeTakeFirstOrThrow()).total;
}

/** Returns what the co-parent owes, negative when the parent owes, at the end of `throughDate`. */
export function getBalance(database: Database, throughDate?: IsoDate): Promise<number> {
  const query = selectTotal(database);
  return readTotal(throughDate ? query.where('date', '<=', throughDate) : query);
}

export async function getOwedBack(database: Database, month: IsoMonth): Promise<OwedBack> {
  const { fromDate, toDate } = getMonthRange(month);
  const shareTotal = selectTotal(database).where('kind', '=', 'expense');
  return calculateOwedBack({
    balance: await getBalance(database),
    shareAmount: await readTotal(
      shareTotal.where((builder) => builder.between('date', fromDate, toDate)),
    ),
    laterShareAmount: await readTotal(shareTotal.where('date', '>', toDate)),
  });
}

function selectEntries(database: Database, direction: 'asc' | 'desc') {
  return database
    .selectFrom(LEDGER)
    .leftJoin('person', 'person.id', 'ledger.childId')
    .select(['ledger.id', 'kind', 'date', 'note', 'amount', 'balanceChange', 'categoryId'])
    .select(['coparentSharePercent', 'person.name as childName'])
    .orderBy('date', direction)
    .orderBy('createdAt', direction)
    .orderBy('ledger.id', direction);
}

/** Lists one page of the ledger, newest first. */
export function listLedgerEntries(
  database: Database,
  { offset, limit }: { offset: number; limit: number },
): Promise<LedgerEntry[]> {
  return selectEntries(database, 'desc').limit(limit).offset(offset).execute();
}

export function getStatement(database: Database, range: DateRange): Promise<Statement> {
  const { fromDate, toDate } = range;
  return runInTransaction(database, async (transaction) => ({
    range,
    openingBalance: await getBalance(transaction, addDays(fromDate, -1)),
    entries: await selectEntries(transaction, 'asc')
      .where((builder) => builder.between('date', fromDate, toDate))
      .execute(),
    closingBalance: await getBalance(transaction, toDate),
  }));
}

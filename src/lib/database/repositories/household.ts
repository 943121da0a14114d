import { sql } from '../kysely';
import type { Database, Tables } from '../schema';
import { runInTransaction } from '../transaction';

/** The columns of each table that hold minor units. */
export const AMOUNT_COLUMNS = {
  monthBudget: ['amount'],
  categoryCap: ['amount'],
  expense: ['amount'],
  bill: ['amount'],
  groceryItem: ['estPrice'],
  expenseSplit: ['roundingUnit', 'owedAmount'],
  coparentCost: ['amount', 'roundingUnit', 'owedAmount'],
  coparentPayment: ['amount'],
} satisfies { [TableName in keyof Tables]?: (keyof Tables[TableName])[] };

/** Returns the number of decimals in every stored amount, or null before first run completes. */
export async function getAmountFractionDigits(database: Database): Promise<number | null> {
  const row = await database.selectFrom('household').selectAll().executeTakeFirst();
  return row?.amountFractionDigits ?? null;
}

/** Creates the household and its self person, unless they exist. */
export function createHousehold(
  database: Database,
  { selfId, amountFractionDigits }: { selfId: string; amountFractionDigits: number },
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    if ((await getAmountFractionDigits(transaction)) !== null) return;
    await transaction.insertInto('household').values({ id: 1, amountFractionDigits }).execute();
    await transaction
      .insertInto('person')
      .values({ id: selfId, name: 'Me', isSelf: 1, colorIndex: 0 })
      .execute();
  });
}

/** Rescales every amount to `fractionDigits`. The scale never decreases, so nothing is rounded. */
export function raiseAmountFractionDigits(
  database: Database,
  fractionDigits: number,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const currentDigits = await getAmountFractionDigits(transaction);
    if (currentDigits === null || fractionDigits <= currentDigits) return;
    const factor = 10 ** (fractionDigits - currentDigits);
    for (const [tableName, columnNames] of Object.entries(AMOUNT_COLUMNS)) {
      const assignments = columnNames.map(
        (columnName) => sql`${sql.ref(columnName)} = ${sql.ref(columnName)} * ${factor}`,
      );
      await sql`UPDATE ${sql.table(tableName)} SET ${sql.join(assignments)}`.execute(transaction);
    }
    await transaction
      .updateTable('household')
      .set('amountFractionDigits', fractionDigits)
      .execute();
  });
}

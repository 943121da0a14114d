import type { Insertable } from 'kysely';

import type { Database, Tables } from './schema';

// Keeps the widest table under SQLite's limit of 32,766 parameters per statement.
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows. Call it inside a transaction to make the batches atomic. */
export async function insertRows<TableName extends keyof Tables>(
  database: Database,
  tableName: TableName,
  rows: readonly Insertable<Tables[TableName]>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await database.insertInto(tableName).values(batch).execute();
  }
}

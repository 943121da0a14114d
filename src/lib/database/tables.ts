import { sql } from './kysely';
import type { Database, Tables } from './schema';
import { runInTransaction } from './transaction';

/** Lists every table in creation order, in which a table follows the tables that it references. */
export async function listTableNames(database: Database): Promise<(keyof Tables)[]> {
  const { rows } = await sql<{ name: keyof Tables }>`
    SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'android_metadata'
    ORDER BY rowid`.execute(database);
  return rows.map(({ name }) => name);
}

export function deleteAllRows(database: Database): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    for (const tableName of (await listTableNames(transaction)).reverse()) {
      await transaction.deleteFrom(tableName).execute();
    }
  });
}

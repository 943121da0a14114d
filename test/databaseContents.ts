import { sql } from '@/lib/database/kysely';
import type { Database } from '@/lib/database/schema';

/** Returns every row of every table, found through SQLite itself and not through app code. */
export async function dumpDatabase(database: Database): Promise<Record<string, unknown[]>> {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`.execute(database);
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    const { rows } = await sql`SELECT * FROM ${sql.table(name)} ORDER BY rowid`.execute(database);
    rowsByTable[name] = rows.map((row) => ({ ...(row as object) }));
  }
  return rowsByTable;
}

import BetterSqlite3 from 'better-sqlite3';

import type { SqliteConnection } from '@/lib/database/connection';
import { openDatabase } from '@/lib/database/openDatabase';
import { createHousehold } from '@/lib/database/repositories/household';
import { insertRows } from '@/lib/database/insertRows';
import type { Database, Tables } from '@/lib/database/schema';
import { listTableNames } from '@/lib/database/tables';

export type RowsByTable = { [TableName in keyof Tables]?: Tables[TableName][] };

export function adaptBetterSqlite(sqlite: BetterSqlite3.Database): SqliteConnection {
  return {
    async prepare(sql) {
      const statement = sqlite.prepare(sql);
      return {
        execute: async (parameters) =>
          statement.reader
            ? { rows: statement.all(parameters), changedRowCount: 0 }
            : { rows: [], changedRowCount: statement.run(parameters).changes },
        finalize: () => Promise.resolve(),
      };
    },
    close: async () => void sqlite.close(),
  };
}

export function openSqliteConnection(filePath = ':memory:'): SqliteConnection {
  return adaptBetterSqlite(new BetterSqlite3(filePath));
}

export async function insertTestRows(database: Database, rows: RowsByTable): Promise<void> {
  for (const tableName of await listTableNames(database)) {
    await insertRows(database, tableName, rows[tableName] ?? []);
  }
}

/** Returns a migrated database with a two-decimal household, a self person `self`, and `rows`. */
export async function createTestDatabase(
  rows: RowsByTable = {},
  connection = openSqliteConnection(),
): Promise<Database> {
  const database = await openDatabase(connection);
  await createHousehold(database, { selfId: 'self', amountFractionDigits: 2 });
  await insertTestRows(database, rows);
  return database;
}

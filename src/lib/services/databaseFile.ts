import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteBindValue, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqliteStatement } from '@/lib/database/connection';

const DATABASE_FILE_NAME = 'nestkeep.db';

export interface DatabaseFile {
  open(): Promise<SqliteConnection>;
  getUri(): string;
}

function adaptStatement(statement: SQLiteStatement): SqliteStatement {
  return {
    async execute(parameters) {
      const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
      return { rows: await result.getAllAsync(), changedRowCount: result.changes };
    },
    // sqlite3_finalize repeats the statement's last error, which execute has already thrown.
    finalize: () => statement.finalizeAsync().catch(() => undefined),
  };
}

export const deviceDatabaseFile: DatabaseFile = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    return {
      prepare: async (sql) => adaptStatement(await database.prepareAsync(sql)),
      close: () => database.closeAsync(),
    };
  },
  getUri: () => `file://${defaultDatabaseDirectory}/${DATABASE_FILE_NAME}`,
};

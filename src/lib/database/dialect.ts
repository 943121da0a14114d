import { Mutex } from 'async-mutex';
import type { DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely';

import type { SqliteConnection, SqliteStatement } from './connection';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from './kysely';

const MAX_CACHED_STATEMENT_COUNT = 200;

function createDriver(connection: SqliteConnection): Driver {
  // There is one connection, so a query issued during a transaction must wait for its end.
  const mutex = new Mutex();
  const statementsBySql = new Map<string, SqliteStatement>();

  async function finalizeStatements() {
    for (const statement of statementsBySql.values()) await statement.finalize();
    statementsBySql.clear();
  }

  async function executeSql(sql: string, parameters: readonly unknown[] = []) {
    if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) await finalizeStatements();
    const statement = statementsBySql.get(sql) ?? (await connection.prepare(sql));
    statementsBySql.set(sql, statement);
    try {
      return await statement.execute(parameters);
    } catch (error) {
      // A failed statement can hold a lock until it is reset or finalized.
      statementsBySql.delete(sql);
      await statement.finalize();
      throw error;
    }
  }

  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>(query: { sql: string; parameters: readonly unknown[] }) {
      const { rows, changedRowCount } = await executeSql(query.sql, query.parameters);
      return { rows, numAffectedRows: BigInt(changedRowCount) } as QueryResult<Row>;
    },
    streamQuery() {
      throw new Error('streamQuery is not supported; page with limit instead');
    },
  };

  return {
    init: () => Promise.resolve(),
    async acquireConnection() {
      await mutex.acquire();
      return databaseConnection;
    },
    releaseConnection: async () => mutex.release(),
    async beginTransaction() {
      await executeSql('BEGIN IMMEDIATE');
    },
    async commitTransaction() {
      await executeSql('COMMIT');
    },
    async rollbackTransaction() {
      // SQLite rolls back by itself after errors such as SQLITE_FULL. ROLLBACK then fails, and
      // that failure must not replace the original error.
      await executeSql('ROLLBACK').catch(() => undefined);
    },
    destroy: () =>
      mutex.runExclusive(async () => {
        await finalizeStatements();
        await connection.close();
      }),
  };
}

export function createDialect(connection: SqliteConnection): Dialect {
  return {
    createDriver: () => createDriver(connection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}

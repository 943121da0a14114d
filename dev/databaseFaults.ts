import type { SqliteStatement } from '@/lib/database/connection';
import type { DatabaseFile } from '@/lib/services/databaseFile';

import type { OptionsStore } from './options';

const POLL_INTERVAL_MS = 50;
// Startup reads this table, and has its own fault, failedOpen.
const FEATURE_READ_PATTERN = /^(select|with)\b(?!.*"household")/is;
const WRITE_PATTERN = /^(insert|update|delete)\b/i;

function injectFaults(
  statement: SqliteStatement,
  sql: string,
  options: OptionsStore,
): SqliteStatement {
  const isRead = FEATURE_READ_PATTERN.test(sql.trim());
  const isWrite = WRITE_PATTERN.test(sql.trim());
  const hasFault = (fault: string) => options.get().databaseFault === fault;
  return {
    async execute(parameters) {
      while (isRead && hasFault('slowReads')) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      if (isRead && hasFault('failedReads')) throw new Error('disk I/O error');
      if (isWrite && hasFault('diskFull')) throw new Error('database or disk is full');
      return statement.execute(parameters);
    },
    finalize: () => statement.finalize(),
  };
}

/** Makes `databaseFile` fail or stall as the `databaseFault` option says. */
export function addDatabaseFaults(databaseFile: DatabaseFile, options: OptionsStore): DatabaseFile {
  return {
    ...databaseFile,
    async open() {
      if (options.get().databaseFault === 'failedOpen') throw new Error('file is not a database');
      const connection = await databaseFile.open();
      return {
        prepare: async (sql) => injectFaults(await connection.prepare(sql), sql, options),
        close: () => connection.close(),
      };
    },
  };
}

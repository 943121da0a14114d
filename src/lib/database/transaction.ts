import type { Database } from './schema';

/** Runs `operation` atomically, joining the caller's transaction when `database` is one. */
export function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}

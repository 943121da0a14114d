import { sql } from './kysely';
import type { Database } from './schema';
import { deleteAllRows } from './tables';

/** Deletes every row, and removes the deleted content from the database file and its WAL. */
export async function eraseDatabase(database: Database): Promise<void> {
  await deleteAllRows(database);
  await sql`VACUUM`.execute(database);
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}

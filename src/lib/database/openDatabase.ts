import type { SqliteConnection } from './connection';
import { createDialect } from './dialect';
import { Kysely, sql } from './kysely';
import { assertSupportedVersion, migrateDatabase } from './migrate';
import type { Database, Tables } from './schema';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Up to 64 MB, allocated on demand. A restore of ten years thrashes the default of 2 MB.
  'cache_size = -65536',
  // Keeps the statement journal of each multi-row write off the disk.
  'temp_store = MEMORY',
];

/** Configures and migrates the database. On failure it closes `connection` and rethrows. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  try {
    // Checked first, because setting journal_mode writes to the file.
    await assertSupportedVersion(database);
    for (const pragma of PRAGMAS) await sql.raw(`PRAGMA ${pragma}`).execute(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

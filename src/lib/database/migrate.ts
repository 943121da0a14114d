import { AppError } from '@/lib/domain/errors';

import { sql } from './kysely';
import { MIGRATIONS } from './migrations';
import type { Database } from './schema';
import { runInTransaction } from './transaction';

async function getSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

export async function assertSupportedVersion(database: Database): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version must be at most ${MIGRATIONS.length}, received ${schemaVersion}`,
    );
  }
}

/** Applies every pending migration in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const pendingStatements = MIGRATIONS.slice(await getSchemaVersion(database)).flat();
  if (pendingStatements.length === 0) return;
  await runInTransaction(database, async (transaction) => {
    for (const statement of pendingStatements) await sql.raw(statement).execute(transaction);
    await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}

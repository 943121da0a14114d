import { createInvalidBackupError, type Backup, type BackupRow } from '@/lib/domain/backupFile';
import { summarizeError } from '@/lib/domain/errors';

import { sql } from '../kysely';
import type { Database, Tables } from '../schema';
import { runInTransaction } from '../transaction';
import { BATCH_ROW_COUNT, listBackupTableNames, type ProgressListener } from './backupTables';
import { assertJsonColumnsAreValid } from './jsonColumns';

const REJECTED_VALUE_PATTERN = /constraint failed|cannot store|datatype mismatch|malformed JSON/i;

async function listColumnNames(database: Database, tableName: string): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_info(${tableName})`.execute(database);
  return rows.map(({ name }) => name);
}

function hasSameNames(actualNames: string[], expectedNames: string[]): boolean {
  return (
    actualNames.length === expectedNames.length &&
    actualNames.every((name) => expectedNames.includes(name))
  );
}

async function insertBatch(database: Database, tableName: keyof Tables, rows: BackupRow[]) {
  const columnNames = await listColumnNames(database, tableName);
  if (!rows.every((row) => hasSameNames(Object.keys(row), columnNames))) {
    throw createInvalidBackupError(`rows of ${tableName} must have ${columnNames.join(', ')}`);
  }
  assertJsonColumnsAreValid(tableName, rows);

  // One JSON parameter per batch: binding each cell is a separate call into the native module.
  const batchJson = JSON.stringify(rows.map((row) => columnNames.map((name) => row[name])));
  const cells = columnNames.map((_name, index) => sql`value ->> ${sql.lit(index)}`);
  try {
    await sql`INSERT INTO ${sql.table(tableName)}
      SELECT ${sql.join(cells)} FROM json_each(${batchJson})`.execute(database);
  } catch (error) {
    const { message } = summarizeError(error);
    throw REJECTED_VALUE_PATTERN.test(message) ? createInvalidBackupError(message) : error;
  }
}

/** Replaces every backed-up table with `tables`. The schema's constraints validate each row. */
export function replaceTables(
  database: Database,
  tables: Backup['tables'],
  onProgress: ProgressListener,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const tableNames = await listBackupTableNames(transaction);
    if (!hasSameNames(Object.keys(tables), tableNames)) {
      throw createInvalidBackupError(`tables must be ${tableNames.join(', ')}`);
    }
    for (const tableName of [...tableNames].reverse()) {
      await transaction.deleteFrom(tableName).execute();
    }

    const totalRowCount = Object.values(tables).reduce((sum, rows) => sum + rows.length, 0);
    let insertedRowCount = 0;
    for (const tableName of tableNames) {
      const rows = tables[tableName] ?? [];
      for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
        const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
        await insertBatch(transaction, tableName, batch);
        insertedRowCount += batch.length;
        onProgress(insertedRowCount / totalRowCount);
      }
    }
  });
}

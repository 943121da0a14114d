import type { Backup, BackupRow } from '@/lib/domain/backupFile';

import { sql } from '../kysely';
import type { Database } from '../schema';
import { runInTransaction } from '../transaction';
import { BATCH_ROW_COUNT, listBackupTableNames, type ProgressListener } from './backupTables';

async function countRows(database: Database, tableNames: string[]): Promise<number> {
  const counts = tableNames.map((name) => sql`(SELECT count(*) FROM ${sql.table(name)})`);
  const { rows } = await sql<{ rowCount: number }>`
    SELECT ${sql.join(counts, sql` + `)} AS rowCount`.execute(database);
  return rows[0]?.rowCount ?? 0;
}

async function readTable(
  database: Database,
  tableName: string,
  onBatch: (rowCount: number) => void,
): Promise<BackupRow[]> {
  const tableRows: BackupRow[] = [];
  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const { rows } = await sql<BackupRow & { pagingRowId: number }>`
      SELECT *, rowid AS pagingRowId FROM ${sql.table(tableName)}
      WHERE rowid > ${lastRowId} ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}`.execute(database);
    for (const { pagingRowId, ...row } of rows) {
      tableRows.push(row);
      lastRowId = pagingRowId;
    }
    onBatch(rows.length);
    if (rows.length < BATCH_ROW_COUNT) return tableRows;
  }
}

/** Reads every backed-up table in one transaction, so that the rows are consistent. */
export function readTables(
  database: Database,
  onProgress: ProgressListener,
): Promise<Backup['tables']> {
  return runInTransaction(database, async (transaction) => {
    const tableNames = await listBackupTableNames(transaction);
    const totalRowCount = await countRows(transaction, tableNames);
    const tables: Backup['tables'] = {};
    let readRowCount = 0;
    for (const tableName of tableNames) {
      tables[tableName] = await readTable(transaction, tableName, (rowCount) => {
        readRowCount += rowCount;
        onProgress(readRowCount / totalRowCount);
      });
    }
    return tables;
  });
}

import type { Database, Tables } from '../schema';
import { listTableNames } from '../tables';

export const BATCH_ROW_COUNT = 2000;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Lists every table except the entitlement, which belongs to the store account. */
export async function listBackupTableNames(database: Database): Promise<(keyof Tables)[]> {
  return (await listTableNames(database)).filter((tableName) => tableName !== 'entitlement');
}

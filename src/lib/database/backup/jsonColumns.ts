import type { z } from 'zod';

import { createInvalidBackupError, type BackupRow } from '@/lib/domain/backupFile';
import { INSIGHT_JSON_SCHEMAS } from '@/lib/domain/premium/insights';
import { RECIPE_JSON_SCHEMAS } from '@/lib/domain/recipes/jsonColumns';

import type { Tables } from '../schema';

/** SQLite checks only that these columns hold an array, so their elements are checked here. */
export const JSON_COLUMN_SCHEMAS: { [TableName in keyof Tables]?: Record<string, z.ZodType> } = {
  ...RECIPE_JSON_SCHEMAS,
  ...INSIGHT_JSON_SCHEMAS,
};

function matchesSchema(cell: unknown, schema: z.ZodType): boolean {
  try {
    return schema.safeParse(JSON.parse(String(cell))).success;
  } catch {
    return false;
  }
}

export function assertJsonColumnsAreValid(tableName: keyof Tables, rows: BackupRow[]): void {
  for (const [columnName, schema] of Object.entries(JSON_COLUMN_SCHEMAS[tableName] ?? {})) {
    if (!rows.every((row) => matchesSchema(row[columnName], schema))) {
      throw createInvalidBackupError(`${tableName}.${columnName} does not match its schema`);
    }
  }
}

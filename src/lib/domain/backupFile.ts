import { z } from 'zod';

import { AppError } from './errors';
import { getCurrencyFractionDigits } from './money/currencies';
import { settingsSchema } from './settings';

const APP_NAME = 'nestkeep';
const FORMAT_VERSION = 1;
// Above the largest amount at three decimals, and far enough below 2^53 for sums to be exact.
const MAX_CELL_NUMBER = 1e12;
const MAX_BYTE_COUNT = 50 * 1024 * 1024;

const preferencesSchema = settingsSchema.pick({
  currency: true,
  notificationsEnabled: true,
  locationEnabled: true,
});

export type BackupRow = Record<string, string | number | null>;

function isBackupRow(row: unknown): row is BackupRow {
  return (
    typeof row === 'object' &&
    row !== null &&
    Object.values(row).every(
      (cell) =>
        cell === null ||
        typeof cell === 'string' ||
        (typeof cell === 'number' && Math.abs(cell) <= MAX_CELL_NUMBER),
    )
  );
}

const headerSchema = z.object({ app: z.literal(APP_NAME), formatVersion: z.int().positive() });

const contentsSchema = z.object({
  createdAt: z.iso.datetime(),
  preferences: preferencesSchema,
  tables: z.record(z.string(), z.array(z.custom<BackupRow>(isBackupRow))),
});

export type Backup = z.infer<typeof contentsSchema>;

export function createInvalidBackupError(reason: string): AppError {
  return new AppError('backupInvalid', `backup is invalid: ${reason}`);
}

export function assertBackupSizeIsAllowed(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new AppError(
      'backupTooLarge',
      `byteCount must be at most ${MAX_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

export function serializeBackup({ createdAt, preferences, tables }: Backup): string {
  const { currency, notificationsEnabled, locationEnabled } = preferences;
  return JSON.stringify({
    app: APP_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    preferences: { currency, notificationsEnabled, locationEnabled },
    tables,
  });
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    const isIncomplete = text.trim() === '' || /^\s*\{\s*"app"\s*:\s*"nestkeep"/.test(text);
    throw new AppError(isIncomplete ? 'backupTruncated' : 'backupForeign', 'text is not JSON');
  }
}

/** Checks the rules that span rows, which no SQLite constraint enforces. */
function assertHouseholdIsComplete({ preferences, tables }: Backup): void {
  const fractionDigits = Number(tables.household?.[0]?.amountFractionDigits);
  if (!(fractionDigits >= getCurrencyFractionDigits(preferences.currency))) {
    throw createInvalidBackupError(`amountFractionDigits is too small, received ${fractionDigits}`);
  }
  if (!tables.person?.some((person) => person.isSelf === 1)) {
    throw createInvalidBackupError('no person has isSelf = 1');
  }
}

/** Throws an AppError whose code names the cause. Each row is checked when it is inserted. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new AppError('backupForeign', `app must be "${APP_NAME}"`);
  if (header.data.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${header.data.formatVersion}`,
    );
  }
  const contents = contentsSchema.safeParse(json);
  if (!contents.success) throw createInvalidBackupError(z.prettifyError(contents.error));
  assertHouseholdIsComplete(contents.data);
  return contents.data;
}

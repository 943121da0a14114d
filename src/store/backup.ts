import type { ProgressListener } from '@/lib/database/backup/backupTables';
import { readTables } from '@/lib/database/backup/readTables';
import { replaceTables } from '@/lib/database/backup/replaceTables';
import { runInTransaction } from '@/lib/database/transaction';
import { serializeBackup, type Backup } from '@/lib/domain/backupFile';
import { getLocalDate } from '@/lib/domain/dates';

import { ALL_TAGS, api, createQueryFn, type StoreContext } from './api';
import { loadSettings, saveSettings } from './settings';

export async function createBackupText(context: StoreContext, onProgress: ProgressListener) {
  return serializeBackup({
    createdAt: context.clock.getNow().toISOString(),
    preferences: await loadSettings(context),
    tables: await readTables(context.database, onProgress),
  });
}

async function shareBackup(context: StoreContext, onProgress: ProgressListener) {
  const now = context.clock.getNow();
  await context.files.shareTextFile({
    fileName: `nestkeep-backup-${getLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: await createBackupText(context, onProgress),
  });
  await saveSettings(context, { lastBackupAt: now.toISOString() });
}

export async function restoreBackup(
  context: StoreContext,
  { backup, onProgress }: { backup: Backup; onProgress: ProgressListener },
): Promise<void> {
  const { amountFractionDigits, ...previousSettings } = await loadSettings(context);
  try {
    await runInTransaction(context.database, async (transaction) => {
      await replaceTables(transaction, backup.tables, onProgress);
      // Written before the commit, so that a failure here also rolls the tables back.
      await saveSettings(context, {
        ...backup.preferences,
        approxRegion: null,
        onboarded: true,
        lastBackupAt: backup.createdAt,
      });
    });
  } catch (error) {
    await saveSettings(context, previousSettings);
    throw error;
  }
}

const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    shareBackup: build.mutation({
      queryFn: createQueryFn(shareBackup),
      invalidatesTags: ['Settings'],
    }),
    restoreBackup: build.mutation({
      queryFn: createQueryFn(restoreBackup),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const { useShareBackupMutation, useRestoreBackupMutation } = backupApi;

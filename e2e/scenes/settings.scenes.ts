import { readFile } from 'node:fs/promises';

import { defineScenes } from '../support/defineScenes';
import type { AppDriver } from '../support/fixtures';

async function pickBackupFile(app: AppDriver, buffer: Buffer) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.press(/^Restore,/);
  await (await chooserPromise).setFiles({ name: 'backup.json', mimeType: 'text/plain', buffer });
}

async function pickOwnBackup(app: AppDriver) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.press(/^Back up/);
  await pickBackupFile(app, await readFile(await (await downloadPromise).path()));
}

defineScenes('onboarding', {
  welcome: { household: 'firstRun' },
  invalid: {
    household: 'firstRun',
    async prepare(app) {
      await app.fill('Monthly budget', '2k');
      await app.press('Get started');
    },
  },
  'startup-failed': { databaseFault: 'failedOpen' },
});

defineScenes('settings', {
  top: { route: ['Settings'] },
  bottom: {
    route: ['Settings'],
    prepare: (app) => app.getControl('Delete all data').scrollIntoViewIfNeeded(),
  },
  'delete-all': { route: ['Settings'], prepare: (app) => app.press('Delete all data') },
  currency: { route: ['Currency'] },
  'currency-no-match': {
    route: ['Currency'],
    prepare: (app) => app.fill('Search currencies', 'doubloon'),
  },
  privacy: { route: ['Privacy'] },
  'privacy-bottom': {
    route: ['Privacy'],
    prepare: (app) => app.getText(/GeoNames/).scrollIntoViewIfNeeded(),
  },
  export: { route: ['ExpenseExport'] },
  'export-empty': { household: 'empty', route: ['ExpenseExport'] },
  'export-error': { databaseFault: 'failedReads', route: ['ExpenseExport'] },
  'restore-confirm': { route: ['Settings'], prepare: pickOwnBackup },
  'restore-progress': {
    route: ['Settings'],
    async prepare(app) {
      await pickOwnBackup(app);
      await app.updateOptions({ databaseFault: 'slowReads' });
      await app.press('Replace and restore');
    },
  },
  'restore-refused': {
    route: ['Settings'],
    prepare: (app) => pickBackupFile(app, Buffer.from('Date,Amount')),
  },
});

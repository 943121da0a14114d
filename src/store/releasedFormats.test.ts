import { readFileSync } from 'node:fs';

import BetterSqlite3 from 'better-sqlite3';

import { openDatabase } from '@/lib/database/openDatabase';
import { parseBackup } from '@/lib/domain/backupFile';
import { createTestContext } from '@test/createTestContext';
import { dumpDatabase } from '@test/databaseContents';
import { adaptBetterSqlite } from '@test/sqlite';

import { restoreBackup } from './backup';
import { loadSettings } from './settings';

// The fixtures hold one household as version 1 wrote it. They are never regenerated.
const backupText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const expectedTables = JSON.parse(backupText).tables;

const openDatabaseFixture = () =>
  openDatabase(adaptBetterSqlite(new BetterSqlite3(readFileSync('test/fixtures/database-v1.db'))));

async function readSchema(database) {
  return database.selectFrom('sqlite_schema').select(['name', 'sql']).orderBy('name').execute();
}

it('has rows in every table of the fixtures', () => {
  expect(Object.keys(expectedTables).filter((name) => expectedTables[name].length === 0)).toEqual(
    [],
  );
});

it('opens a version 1 database with every row', async () => {
  expect(await dumpDatabase(await openDatabaseFixture())).toMatchObject(expectedTables);
});

it('migrates a version 1 database to the schema of a new install', async () => {
  const { database: newDatabase } = await createTestContext();

  expect(await readSchema(await openDatabaseFixture())).toEqual(await readSchema(newDatabase));
});

it('restores a version 1 backup with every row', async () => {
  const { context, database } = await createTestContext({ household: 'firstRun' });

  await restoreBackup(context, { backup: parseBackup(backupText), onProgress: () => undefined });

  expect(await dumpDatabase(database)).toMatchObject(expectedTables);
});

it('reads version 1 settings', async () => {
  const { context } = await createTestContext();
  const settingsText = readFileSync('test/fixtures/settings-v1.json', 'utf8');

  await context.settingsStorage.setItem('nestkeep.settings', settingsText);

  expect(await loadSettings(context)).toMatchObject(JSON.parse(settingsText));
});

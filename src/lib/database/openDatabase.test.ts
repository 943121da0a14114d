import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import { buildExpense } from '@test/builders';
import { addFailureInjection } from '@test/failureInjection';
import { adaptBetterSqlite, createTestDatabase, openSqliteConnection } from '@test/sqlite';

import { eraseDatabase } from './eraseDatabase';
import { sql } from './kysely';
import { openDatabase } from './openDatabase';
import { runInTransaction } from './transaction';

const createFilePath = () => path.join(mkdtempSync(path.join(tmpdir(), 'nestkeep-')), 'test.db');
const listExpenses = (database) => database.selectFrom('expense').selectAll().execute();

it('keeps rows across a restart', async () => {
  const filePath = createFilePath();
  const expense = buildExpense();
  await (
    await createTestDatabase({ expense: [expense] }, openSqliteConnection(filePath))
  ).destroy();

  const database = await openDatabase(openSqliteConnection(filePath));

  expect(await listExpenses(database)).toEqual([expense]);
});

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('sets %s to %s', async (pragma, expectedValue) => {
  const database = await openDatabase(openSqliteConnection(createFilePath()));

  const { rows } = await sql.raw(`PRAGMA ${pragma}`).execute(database);

  expect(rows).toEqual([{ [pragma]: expectedValue }]);
});

it('refuses a database from a newer release without changing the file', async () => {
  const filePath = createFilePath();
  new BetterSqlite3(filePath).exec('CREATE TABLE future (id); PRAGMA user_version = 999').close();
  const originalBytes = readFileSync(filePath);

  await expect(openDatabase(openSqliteConnection(filePath))).rejects.toMatchObject({
    code: 'databaseTooNew',
  });

  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

it('leaves a corrupt file in place', async () => {
  const filePath = createFilePath();
  writeFileSync(filePath, 'not a database '.repeat(100));

  await expect(openDatabase(openSqliteConnection(filePath))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });

  expect(readFileSync(filePath, 'utf8')).toBe('not a database '.repeat(100));
});

it('leaves the schema and its version unchanged when any migration statement fails', async () => {
  const sqlite = new BetterSqlite3(':memory:');
  const { connection, failEachStatement } = addFailureInjection(adaptBetterSqlite(sqlite));

  const states = await failEachStatement(
    () => openDatabase(connection),
    async () => ({
      version: sqlite.pragma('user_version', { simple: true }),
      objectCount: sqlite.prepare('SELECT * FROM sqlite_schema').all().length,
    }),
  );

  expect(states.length).toBeGreaterThan(30);
  expect(states).toEqual(states.map(() => ({ version: 0, objectCount: 0 })));
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await createTestDatabase();
  const concurrentExpense = buildExpense();

  await Promise.allSettled([
    runInTransaction(database, async (transaction) => {
      await transaction.insertInto('expense').values(buildExpense()).execute();
      throw new Error('rollback');
    }),
    database.insertInto('expense').values(concurrentExpense).execute(),
  ]);

  expect(await listExpenses(database)).toEqual([concurrentExpense]);
});

it.each([{ amount: 0 }, { date: '2027-02-30' }, { categoryId: 'pets' }, { note: 'x'.repeat(201) }])(
  'rejects an expense with %j',
  async (overrides) => {
    await expect(createTestDatabase({ expense: [buildExpense(overrides)] })).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_CHECK',
    });
  },
);

it('removes an erased note from the database file and its WAL', async () => {
  const filePath = createFilePath();
  const note = 'zebra-lawyer-fee';
  const database = await createTestDatabase(
    { expense: Array.from({ length: 300 }, () => buildExpense({ note })) },
    openSqliteConnection(filePath),
  );
  await sql`PRAGMA wal_checkpoint`.execute(database);
  const listFilesWithNote = () =>
    [filePath, `${filePath}-wal`].filter((file) => readFileSync(file).includes(note));
  expect(listFilesWithNote()).toHaveLength(2);

  await eraseDatabase(database);

  expect(listFilesWithNote()).toEqual([]);
});

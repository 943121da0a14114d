import fc from 'fast-check';

import { JSON_COLUMN_SCHEMAS } from '@/lib/database/backup/jsonColumns';
import { sql } from '@/lib/database/kysely';
import { parseBackup } from '@/lib/domain/backupFile';
import { addDays } from '@/lib/domain/dates';
import { buildExpense, buildRecipe, buildTask } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { dumpDatabase } from '@test/databaseContents';

import { createBackupText, restoreBackup } from './backup';
import { deleteAllData } from './household';
import { loadSettings } from './settings';

const ignoreProgress = () => undefined;
const backUp = (context) => createBackupText(context, ignoreProgress);
const restore = async (context, text) =>
  restoreBackup(context, { backup: parseBackup(text), onProgress: ignoreProgress });

const randomHousehold = fc.record({
  household: fc.constantFrom('empty', 'typical', 'coparenting', 'stress'),
  now: fc.nat(1500).map((dayCount) => `${addDays('2027-01-01', dayCount)}T09:00`),
  rows: fc.record({
    expense: fc.array(
      fc
        .record({
          amount: fc.integer({ min: 1, max: 99_999_999_900 }),
          note: fc.oneof(fc.fullUnicodeString(), fc.json({ maxDepth: 0 }), fc.constant('007')),
        })
        .map(buildExpense),
    ),
    task: fc.array(fc.record({ notes: fc.asciiString() }).map(buildTask)),
  }),
});

it('reproduces every table after Delete all data', async () => {
  await fc.assert(
    fc.asyncProperty(randomHousehold, async (setup) => {
      const { context, database } = await createTestContext(setup);
      const originalContents = await dumpDatabase(database);

      const text = await backUp(context);
      await deleteAllData(context);
      await restore(context, text);

      expect(await dumpDatabase(database)).toEqual(originalContents);
    }),
    { seed: 1, numRuns: 15 },
  );
});

it('includes every table except the entitlement', async () => {
  const { context, database } = await createTestContext();
  const { entitlement, ...expectedTables } = await dumpDatabase(database);

  const { tables } = parseBackup(await backUp(context));

  expect(Object.keys(tables).sort()).toEqual(Object.keys(expectedTables));
});

it('has a schema for every JSON array column', async () => {
  const { database } = await createTestContext();
  const { rows } = await sql`SELECT name, sql FROM sqlite_schema WHERE type = 'table'`.execute(
    database,
  );

  const uncheckedColumns = rows.flatMap(({ name, sql: definition }) =>
    [...definition.matchAll(/json_type\((\w+)\) = 'array'/g)]
      .map(([, columnName]) => columnName)
      .filter((columnName) => !JSON_COLUMN_SCHEMAS[name]?.[columnName]),
  );

  expect(uncheckedColumns).toEqual([]);
});

it('leaves out the installId and the purchase proof', async () => {
  const { context } = await createTestContext({
    subscription: 'yearly',
    settings: { installId: 'secret-install-id' },
  });

  expect(await backUp(context)).not.toMatch(/secret-install-id|purchaseToken/);
});

it('restores the preferences and keeps the installId of the device', async () => {
  const source = await createTestContext({
    settings: { currency: 'EUR', notificationsEnabled: false },
  });
  const target = await createTestContext({ settings: { installId: 'target' } });

  await restore(target.context, await backUp(source.context));

  expect(await loadSettings(target.context)).toMatchObject({
    currency: 'EUR',
    notificationsEnabled: false,
    installId: 'target',
  });
});

it('restores a backup in a currency that has since been withdrawn', async () => {
  const backup = JSON.parse(await backUp((await createTestContext()).context));
  backup.preferences.currency = 'BGN';
  const { context } = await createTestContext();

  await restore(context, JSON.stringify(backup));

  expect(await loadSettings(context)).toMatchObject({ currency: 'BGN' });
});

it('gives the same result when restored twice', async () => {
  const { context, database } = await createTestContext({ household: 'coparenting' });
  const text = await backUp(context);
  await restore(context, text);
  const expectedContents = await dumpDatabase(database);

  await restore(context, text);

  expect(await dumpDatabase(database)).toEqual(expectedContents);
});

it('reads a file with a byte order mark and Windows line ends', async () => {
  const text = await backUp((await createTestContext({ household: 'typical' })).context);

  const windowsText = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseBackup(windowsText)).toEqual(parseBackup(text));
});

it('reports any prefix of a backup as truncated', async () => {
  const text = await backUp((await createTestContext({ household: 'typical' })).context);

  fc.assert(
    fc.property(fc.integer({ min: 20, max: text.length - 1 }), (length) => {
      expect(() => parseBackup(text.slice(0, length))).toThrow(
        expect.objectContaining({ code: 'backupTruncated' }),
      );
    }),
    { seed: 1 },
  );
});

it.each([
  ['a negative amount', ({ tables }) => (tables.expense[0].amount = -1)],
  ['a fractional amount', ({ tables }) => (tables.expense[0].amount = 1.5)],
  ['an oversized amount', ({ tables }) => (tables.expense[0].amount = 1e18)],
  ['an impossible date', ({ tables }) => (tables.expense[0].date = '2027-02-30')],
  ['a duplicate id', ({ tables }) => tables.expense.push(tables.expense[0])],
  ['a missing column', ({ tables }) => delete tables.task[0].dueTime],
  ['an unknown column', ({ tables }) => (tables.task[0].color = 'red')],
  ['a missing table', ({ tables }) => delete tables.bill],
  ['an entitlement table', ({ tables }) => (tables.entitlement = [])],
  ['an unknown assignee', ({ tables }) => (tables.task[0].assigneeId = 'nobody')],
  ['no self person', ({ tables }) => (tables.person[0].isSelf = 0)],
  ['malformed JSON in a column', ({ tables }) => (tables.recipe[0].steps = '[')],
  ['JSON5 in a column', ({ tables }) => (tables.recipe[0].steps = "['a',]")],
  ['mistyped ingredients', ({ tables }) => (tables.recipe[0].ingredients = '[1]')],
  ['a malformed currency code', ({ preferences }) => (preferences.currency = 'dollar')],
])('refuses a backup with %s and keeps the data', async (_description, damageBackup) => {
  const { context, database } = await createTestContext({
    rows: { expense: [buildExpense()], task: [buildTask()], recipe: [buildRecipe()] },
  });
  const originalContents = await dumpDatabase(database);
  const backup = JSON.parse(await backUp(context));
  damageBackup(backup);

  await expect(restore(context, JSON.stringify(backup))).rejects.toMatchObject({
    code: 'backupInvalid',
  });

  expect(await dumpDatabase(database)).toEqual(originalContents);
});

it('keeps the tables when the settings cannot be written', async () => {
  const text = await backUp((await createTestContext({ household: 'typical' })).context);
  const { context, database } = await createTestContext();
  const originalContents = await dumpDatabase(database);
  jest.spyOn(context.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await expect(restore(context, text)).rejects.toThrow('ENOSPC');

  expect(await dumpDatabase(database)).toEqual(originalContents);
});

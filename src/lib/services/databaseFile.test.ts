import { openDatabaseAsync } from 'expo-sqlite';

import { deviceDatabaseFile } from './databaseFile';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  defaultDatabaseDirectory: '/data/SQLite',
}));

async function prepareStatement(nativeStatement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => nativeStatement });
  return (await deviceDatabaseFile.open()).prepare('SELECT ?');
}

it('returns the rows and the changed row count of a statement', async () => {
  const statement = await prepareStatement({
    executeAsync: async ([id]) => ({ changes: 1, getAllAsync: async () => [{ id }] }),
  });

  expect(await statement.execute(['a'])).toEqual({ rows: [{ id: 'a' }], changedRowCount: 1 });
});

it('does not repeat a constraint error when the statement is finalized', async () => {
  const statement = await prepareStatement({
    finalizeAsync: () => Promise.reject(new Error('CHECK constraint failed')),
  });

  await expect(statement.finalize()).resolves.toBeUndefined();
});

it('locates the file by URI', () => {
  expect(deviceDatabaseFile.getUri()).toBe('file:///data/SQLite/nestkeep.db');
});

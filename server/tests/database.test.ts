import { describe, expect, onTestFinished } from 'vitest';
import { createDatabase, deleteExpiredRows } from '../src/database/database.js';
import { runMigrations } from '../src/database/migrator.js';
import { DAY_MS } from './support/appleSigner.js';
import { expectError, POLL_OPTIONS } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { RECIPE_REPLY, sendReply } from './support/modelMock.js';
import { createTemporaryDatabase, type TemporaryDatabase } from './support/temporaryDatabase.js';

async function createEmptyDatabaseUrl(): Promise<string> {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

async function listTables(databaseUrl: string): Promise<string[]> {
  const { sequelize } = createDatabase(databaseUrl);
  const tableNames = await sequelize.getQueryInterface().showAllTables();
  await sequelize.close();
  return tableNames.sort();
}

async function startOutage(temporaryDatabase: TemporaryDatabase): Promise<void> {
  onTestFinished(() => temporaryDatabase.allowConnections(true));
  await temporaryDatabase.allowConnections(false);
  await temporaryDatabase.terminateConnections();
}

describe('migrations', () => {
  it('create the tables', async () => {
    const url = await createEmptyDatabaseUrl();

    await runMigrations(url, 'up');

    expect(await listTables(url)).toEqual([
      'daily_usage',
      'rate_limits',
      'schema_migrations',
      'verifications',
    ]);
  });

  it('drop the tables when reverted', async () => {
    const url = await createEmptyDatabaseUrl();
    await runMigrations(url, 'up');

    await runMigrations(url, 'down');

    expect(await listTables(url)).toEqual(['schema_migrations']);
  });

  it('run once when instances migrate concurrently', async () => {
    const url = await createEmptyDatabaseUrl();

    const appliedNames = await Promise.all([runMigrations(url, 'up'), runMigrations(url, 'up')]);

    expect(appliedNames.flat()).toEqual(['001-initial']);
  });
});

describe('deleteExpiredRows', () => {
  it('deletes the expired rows of each table and no others', async ({ database }) => {
    const { verifications, rateLimits, dailyUsage } = database;
    const usage = { replyCount: 1, inputTokenCount: 1, outputTokenCount: 1 };
    for (const [name, offsetMs] of [
      ['expired', -2 * DAY_MS],
      ['current', 2 * DAY_MS],
    ] as const) {
      const time = Date.now() + offsetMs;
      await verifications.create({
        proofHash: name,
        subscriptionHash: name,
        isSandbox: false,
        expiresAt: new Date(time),
      });
      await rateLimits.create({ key: name, points: 1, expire: time });
      await dailyUsage.create({ endpoint: name, day: new Date(time - 400 * DAY_MS), ...usage });
    }

    await deleteExpiredRows(database);

    expect(await verifications.findAll({ raw: true })).toMatchObject([{ proofHash: 'current' }]);
    expect(await rateLimits.findAll({ raw: true })).toMatchObject([{ key: 'current' }]);
    expect(await dailyUsage.findAll({ raw: true })).toMatchObject([{ endpoint: 'current' }]);
  });
});

describe('health checks', () => {
  it.for(['live', 'ready'])('return 204 from /health/%s', async (name, { server }) => {
    expect((await server.http.get(`/health/${name}`)).status).toBe(204);
  });

  it('report an unmigrated database as not ready', async ({ startInstance }) => {
    const server = await startInstance({ DATABASE_URL: await createEmptyDatabaseUrl() });

    expectError(await server.http.get('/health/ready'), 503, 'databaseUnavailable');
  });
});

describe('a database outage', () => {
  it('leaves the instance live but not ready', async ({ server, temporaryDatabase }) => {
    await startOutage(temporaryDatabase);

    expect((await server.http.get('/health/live')).status).toBe(204);
    expectError(await server.http.get('/health/ready'), 503, 'databaseUnavailable');
  });

  it('returns 503 and makes no model call', async ({ server, model, temporaryDatabase }) => {
    await startOutage(temporaryDatabase);

    expectError(await server.post('recipe'), 503, 'databaseUnavailable');
    expect(model.calls).toHaveLength(0);
  });

  it('returns 503 for a subscriber whose verification is in memory', async ({
    server,
    temporaryDatabase,
  }) => {
    await server.post('recipe');

    await startOutage(temporaryDatabase);

    expectError(await server.post('recipe'), 503, 'databaseUnavailable');
  });

  it('does not discard a reply that is in flight', async ({ server, model, temporaryDatabase }) => {
    model.holdReplies();
    const pendingStatus = server.post('recipe').then(({ status }) => status);
    await expect.poll(() => model.calls, POLL_OPTIONS).toHaveLength(1);
    await startOutage(temporaryDatabase);

    for (const { response } of model.calls) sendReply(response, RECIPE_REPLY);

    expect(await pendingStatus).toBe(200);
  });

  it('ends without a restart', async ({ server, temporaryDatabase }) => {
    await Promise.all([server.post('recipe'), server.post('prices')]);
    await startOutage(temporaryDatabase);
    await server.post('recipe');

    await temporaryDatabase.allowConnections(true);

    expect((await server.post('recipe')).status).toBe(200);
  });
});

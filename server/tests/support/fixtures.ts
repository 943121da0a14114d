import { test } from 'vitest';
import { createApp } from '../../src/app.js';
import { productionConfigSchema } from '../../src/config.js';
import { createDatabase, type Database } from '../../src/database/database.js';
import { runMigrations } from '../../src/database/migrator.js';
import { createLogger } from '../../src/logger.js';
import { createOpenAiClient } from '../../src/model/openAiClient.js';
import { createStoreVerifier } from '../../src/premium/storeVerifier.js';
import { startServer } from '../../src/server.js';
import { TEST_ROOT_FINGERPRINT } from './appleSigner.js';
import { type GoogleMock, SERVICE_ACCOUNT_JSON, startGoogleMock } from './googleMock.js';
import { type ModelMock, startModelMock } from './modelMock.js';
import { type Client, createClient } from './requests.js';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase.js';

type Environment = Record<string, string | undefined>;

interface Instance extends Client {
  logLines: string[];
  stop: () => Promise<void>;
}

interface Fixtures {
  temporaryDatabase: TemporaryDatabase;
  /** Emptied before each test. */
  database: Database;
  model: ModelMock;
  google: GoogleMock;
  /** The required variables, pointing at the database and the model mock. */
  environment: Environment;
  startInstance: (overrides?: Environment) => Promise<Instance>;
  /** An instance with the default configuration. */
  server: Instance;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const it = test.extend<Fixtures>({
  temporaryDatabase: [
    async ({}, use) => {
      const temporaryDatabase = await createTemporaryDatabase();
      await runMigrations(temporaryDatabase.url, 'up');
      await use(temporaryDatabase);
      await temporaryDatabase.drop();
    },
    { scope: 'file' },
  ],

  database: async ({ temporaryDatabase }, use) => {
    const database = createDatabase(temporaryDatabase.url);
    for (const model of Object.values(database.sequelize.models)) {
      await model.destroy({ where: {} });
    }
    await use(database);
    await database.sequelize.close();
  },

  model: async ({}, use) => {
    const model = await startModelMock();
    await use(model);
    model.close();
  },

  google: async ({}, use) => {
    const google = await startGoogleMock();
    await use(google);
    google.close();
  },

  environment: async ({ temporaryDatabase, database: _database, model }, use) => {
    await use({
      ...model.environment,
      DATABASE_URL: temporaryDatabase.url,
      IDENTIFIER_HASH_KEY: 'test-identifier-hash-key-0123456789',
      HOST: '127.0.0.1',
      PORT: '0',
    });
  },

  startInstance: async ({ environment, google }, use) => {
    const instances: Instance[] = [];

    await use(async (overrides) => {
      const config = productionConfigSchema.parse({
        ...environment,
        GOOGLE_SERVICE_ACCOUNT_JSON: SERVICE_ACCOUNT_JSON,
        ...overrides,
      });
      const logLines: string[] = [];
      const logger = createLogger('debug', { write: (line) => logLines.push(line) });
      const adapters = {
        modelClient: createOpenAiClient(config),
        verifyPurchase: createStoreVerifier(config, {
          appleRootFingerprint: TEST_ROOT_FINGERPRINT,
          fetch: google.fetch,
        }),
      };
      const { address, stop } = await startServer(config, logger, (context) =>
        createApp(context, adapters),
      );
      const instance = { ...createClient(`http://127.0.0.1:${address.port}`), logLines, stop };
      instances.push(instance);
      return instance;
    });

    await Promise.all(instances.map(({ stop }) => stop()));
  },

  server: async ({ startInstance }, use) => {
    await use(await startInstance());
  },
});

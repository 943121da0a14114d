import { parseArgs } from 'node:util';
import pinoPretty from 'pino-pretty';
import {
  loadConfig,
  modelConfigSchema,
  readEnvironment,
  serverConfigSchema,
} from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createOpenAiClient } from '../src/model/openAiClient.js';
import { startServer } from '../src/server.js';
import { createDevApp } from './devApp.js';
import { getDevelopmentDatabaseUrl, prepareDatabase } from './localDatabase.js';

// The dev verifier accepts anyone, so a server that holds a real key stays on this computer.
const REAL_MODEL_DEFAULTS = { HOST: '127.0.0.1' };

// Fixed replies cost nothing, and parallel browser flows share one address and subscription.
const FIXED_MODEL_DEFAULTS = {
  VERIFICATIONS_PER_MINUTE: '1000000',
  REQUESTS_PER_MINUTE: '1000000',
  DAILY_QUOTA: '1000000',
};

const { values: flags } = parseArgs({ options: { 'fixed-model': { type: 'boolean' } } });
const environment = readEnvironment();
const hasModelVariable = Object.keys(modelConfigSchema.shape).some((name) => name in environment);
const modelConfig =
  hasModelVariable && !flags['fixed-model'] ? loadConfig(modelConfigSchema, environment) : null;

const config = loadConfig(serverConfigSchema, {
  DATABASE_URL: getDevelopmentDatabaseUrl(),
  IDENTIFIER_HASH_KEY: 'development-only-identifier-hash-key',
  ...(modelConfig ? REAL_MODEL_DEFAULTS : FIXED_MODEL_DEFAULTS),
  ...environment,
});
await prepareDatabase(config.DATABASE_URL);

const logStream = pinoPretty({ ignore: 'pid,hostname', singleLine: true });
const logger = createLogger(config.LOG_LEVEL, logStream);
const realModelClient = modelConfig ? createOpenAiClient(modelConfig) : undefined;

const { address } = await startServer(config, logger, (context) =>
  createDevApp(context, realModelClient),
);
logger.info(
  `AI server listening on ${config.HOST ?? 'all interfaces'}, port ${address.port}, ` +
    `with ${modelConfig?.MODEL_NAME ?? 'the fixed model'}`,
);

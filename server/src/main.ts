import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { loadConfig, productionConfigSchema, readEnvironment } from './config.js';
import { createLogger } from './logger.js';
import { createOpenAiClient } from './model/openAiClient.js';
import { APPLE_ROOT_FINGERPRINT } from './premium/appleSignature.js';
import { createStoreVerifier } from './premium/storeVerifier.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = loadConfig(productionConfigSchema, readEnvironment());
const logger = createLogger(config.LOG_LEVEL);
const modelClient = createOpenAiClient(config);
const verifyPurchase = createStoreVerifier(config, {
  appleRootFingerprint: APPLE_ROOT_FINGERPRINT,
  fetch,
});

if (!config.GOOGLE_SERVICE_ACCOUNT_JSON) {
  logger.warn('GOOGLE_SERVICE_ACCOUNT_JSON is unset, so Google Play purchases get 503');
}

const server = await startServer(config, logger, (context) =>
  createApp(context, { modelClient, verifyPurchase }),
);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
  logger[err ? 'fatal' : 'info']({ signal, err }, 'shutting down');
  await server.stop();
});
logger.info({ port: server.address.port }, 'listening');

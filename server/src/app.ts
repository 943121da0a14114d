import express, { type Express } from 'express';
import helmet from 'helmet';
import { ApiError } from './apiError.js';
import { insightsEndpoint } from './endpoints/insights.js';
import { pricesEndpoint } from './endpoints/prices.js';
import { recipeEndpoint } from './endpoints/recipe.js';
import { handleError } from './http/errorHandler.js';
import { createGenerationHandler, type GenerationServices } from './http/generationHandler.js';
import { parseJsonBody } from './http/jsonBody.js';
import { createRequestLogger } from './http/requestLogger.js';
import type { ModelClient } from './model/modelClient.js';
import { createAuthorizer } from './premium/authorizer.js';
import type { PurchaseVerifier } from './premium/purchaseVerifier.js';
import type { ServerContext } from './server.js';

/** The outside services, which each entry point supplies. */
interface AppAdapters {
  modelClient: ModelClient;
  verifyPurchase: PurchaseVerifier;
}

export function createApp(
  { config, logger, database, usageRecorder }: ServerContext,
  { modelClient, verifyPurchase }: AppAdapters,
): Express {
  const services: GenerationServices = {
    authorize: createAuthorizer({ config, database, verifyPurchase }),
    modelClient,
    usageRecorder,
    requestTimeoutMs: config.REQUEST_TIMEOUT_MS,
  };

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet());

  app.get('/health/live', (_request, response) => {
    response.status(204).end();
  });
  app.get('/health/ready', async (_request, response) => {
    // Reading a table, unlike SELECT 1, also fails on a database that was never migrated.
    await database.verifications.findOne();
    response.status(204).end();
  });

  app.post('/v1/recipe', parseJsonBody, createGenerationHandler(recipeEndpoint, services));
  app.post('/v1/insights', parseJsonBody, createGenerationHandler(insightsEndpoint, services));
  app.post('/v1/prices', parseJsonBody, createGenerationHandler(pricesEndpoint, services));

  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(handleError);
  return app;
}

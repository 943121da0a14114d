import { AsyncLocalStorage } from 'node:async_hooks';
import cors from 'cors';
import express, { type Express, type Request } from 'express';
import { createApp } from '../src/app.js';
import { handleError } from '../src/http/errorHandler.js';
import { parseJsonBody } from '../src/http/jsonBody.js';
import type { ModelClient } from '../src/model/modelClient.js';
import type { PremiumRequest } from '../src/schemas/entitlement.js';
import type { ServerContext } from '../src/server.js';
import { verifyDevPurchase } from './devVerifier.js';
import { injectFault } from './faults.js';
import { createFixedModel } from './fixedModel.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production app behind CORS and the fault switch, with the dev purchase verifier. */
export function createDevApp(context: ServerContext, realModelClient?: ModelClient): Express {
  // A model client is never told who is calling, but the fixed model rotates per install.
  const currentRequest = new AsyncLocalStorage<Request>();
  const getInstallId = () => (currentRequest.getStore()?.body as PremiumRequest).installId;

  return express().use(
    // With a real model, other websites open in the browser must not be able to spend the key.
    cors({ origin: realModelClient ? LOOPBACK_ORIGIN : '*', exposedHeaders: 'Retry-After' }),
    // Parsed before a fault applies: an unread body pauses the socket and hides a disconnect.
    parseJsonBody,
    injectFault,
    (request: Request, _response: unknown, next: () => void) => currentRequest.run(request, next),
    createApp(context, {
      modelClient: realModelClient ?? createFixedModel(getInstallId),
      verifyPurchase: verifyDevPurchase,
    }),
    handleError,
  );
}

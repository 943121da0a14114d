import type { RequestHandler } from 'express';
import { ApiError } from '../src/apiError.js';

/** Longer than the app's 20 s timeout. */
const SLOW_RESPONSE_DELAY_MS = 30_000;

/** Applies the fault that the request's X-Dev-Fault header names. */
export const injectFault: RequestHandler = (request, response, next) => {
  const fault = request.get('X-Dev-Fault');
  switch (fault) {
    case undefined:
      next();
      return;
    case 'slow': {
      const timer = setTimeout(next, SLOW_RESPONSE_DELAY_MS);
      response.once('close', () => clearTimeout(timer));
      return;
    }
    case 'malformed':
      response.json({ title: 42, items: 'none', prices: null });
      return;
    case 'serverError':
      throw new ApiError('internalError');
    case 'premiumRequired':
      throw new ApiError('premiumRequired');
    case 'rateLimited':
      throw new ApiError('rateLimited', undefined, { retryAfterSeconds: 60 });
    default:
      throw new ApiError('invalidRequest', `X-Dev-Fault has the unknown value "${fault}".`);
  }
};

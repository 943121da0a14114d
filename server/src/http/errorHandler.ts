import type { ErrorRequestHandler } from 'express';
import { BaseError as SequelizeError } from 'sequelize';
import { ApiError } from '../apiError.js';
import type { ErrorResponse } from '../schemas/errors.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const code = error instanceof SequelizeError ? 'databaseUnavailable' : 'internalError';
  return new ApiError(code, undefined, { cause: error });
}

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const apiError = convertToApiError(error);
  const { code, message, status, retryAfterSeconds } = apiError;

  // pino-http adds `err` to the request's log line.
  response.err = apiError;
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
};

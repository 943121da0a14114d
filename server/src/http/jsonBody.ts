import express, { type RequestHandler } from 'express';
import { ApiError } from '../apiError.js';
import { MAX_BODY_BYTES } from '../schemas/errors.js';

const parseJson: RequestHandler = express.json({ limit: MAX_BODY_BYTES, inflate: false });

function convertParserError(error: Error): ApiError {
  return 'type' in error && error.type === 'entity.too.large'
    ? new ApiError('bodyTooLarge')
    : new ApiError('invalidJson', `The body is not readable as JSON: ${error.message}`);
}

export const parseJsonBody: RequestHandler = (request, response, next) => {
  void parseJson(request, response, (error?: unknown) => {
    next(error instanceof Error ? convertParserError(error) : undefined);
  });
};

import { type DestinationStream, type Logger, pino } from 'pino';
import { ApiError } from './apiError.js';

/**
 * Logs an allowlist of fields. Messages and properties of library errors can quote a request
 * body, a model reply or a purchase token, and a validation message quotes unknown field names.
 */
export function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof ApiError) {
    return {
      code: error.code,
      message: error.status === 400 ? undefined : error.message,
      cause: serializeError(error.cause),
    };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    // Sequelize exposes the driver's error as `original`.
    cause: serializeError('original' in error ? error.original : error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

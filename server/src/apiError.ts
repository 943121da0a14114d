import { ERRORS, type ErrorCode } from './schemas/errors.js';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error that is sent to the client with the status of its `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message?: string, options: ApiErrorOptions = {}) {
    super(message ?? ERRORS[code].description, options);
    this.code = code;
    this.status = ERRORS[code].status;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

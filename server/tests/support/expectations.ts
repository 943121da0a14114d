import type { Response } from 'supertest';
import { expect } from 'vitest';
import { type ErrorCode, errorResponseSchema } from '../../src/schemas/errors.js';

/** For `expect.poll`, whose default of 1 s is too short on a busy machine. */
export const POLL_OPTIONS = { timeout: 20_000 };

/** Asserts the status and the error shape, and returns the error's message. */
export function expectError(response: Response, status: number, code: ErrorCode): string {
  expect({ status: response.status, body: response.body as unknown }).toMatchObject({
    status,
    body: { error: { code } },
  });
  return errorResponseSchema.parse(response.body).error.message;
}

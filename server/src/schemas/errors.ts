import { z } from 'zod';

export const MAX_BODY_BYTES = 128 * 1024;

export const ERRORS = {
  invalidJson: { status: 400, description: 'The body is not a readable JSON document.' },
  invalidRequest: { status: 400, description: 'A field is missing, unknown or out of range.' },
  premiumRequired: { status: 402, description: 'The request proves no active subscription.' },
  notFound: { status: 404, description: 'No endpoint has this method and path.' },
  bodyTooLarge: { status: 413, description: `The body exceeds ${MAX_BODY_BYTES} bytes.` },
  rateLimited: { status: 429, description: 'The per-minute request limit is reached.' },
  quotaExceeded: { status: 429, description: "The subscription's daily quota is used up." },
  internalError: { status: 500, description: 'An unexpected error occurred.' },
  modelFailed: { status: 502, description: 'The model failed, refused or replied invalidly.' },
  storeUnavailable: { status: 503, description: 'The store could not verify the purchase.' },
  databaseUnavailable: { status: 503, description: 'The database is unreachable.' },
  modelTimeout: { status: 504, description: 'The model did not reply before the deadline.' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

const errorCodeSchema = z.enum(Object.keys(ERRORS) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().describe('For developers. The wording is not stable.'),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

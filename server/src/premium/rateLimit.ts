import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../apiError.js';
import type { Database } from '../database/database.js';

interface RateLimitOptions {
  name: string;
  limit: number;
  windowSeconds: number;
  errorCode: 'rateLimited' | 'quotaExceeded';
}

/** Returns a function that counts one request for `key` and rejects once `limit` is exceeded. */
export function createRateLimit(
  { sequelize, rateLimits }: Database,
  { name, limit, windowSeconds, errorCode }: RateLimitOptions,
): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: rateLimits.tableName,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw new ApiError('databaseUnavailable', undefined, { cause: error });
      }
      throw new ApiError(errorCode, `The ${name} limit is ${limit} per ${windowSeconds} s.`, {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      });
    }
  };
}

import type { z } from 'zod';

import { AppError, summarizeError } from '@/lib/domain/errors';
import type { Network } from '@/lib/services/network';
import { withTimeout } from '@/lib/withTimeout';

import type { InsightsRequest, PricesRequest, RecipeRequest } from './generated/types.gen';
import {
  zErrorResponse,
  zInsightsResponse,
  zPricesResponse,
  zRecipeResponse,
} from './generated/zod.gen';

const TIMEOUT_MS = 20_000;

export type AiErrorCode =
  | 'offline'
  | 'invalidRequest'
  | 'premiumRequired'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'generationFailed';

export class AiError extends AppError {
  // eslint-disable-next-line @typescript-eslint/no-useless-constructor -- It narrows `code`.
  constructor(code: AiErrorCode, message: string) {
    super(code, message);
  }
}

/** The part of `fetch` that the client uses. */
export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body: string; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'json'>>;

interface AiClientDependencies {
  /** Without a trailing slash. */
  baseUrl: string;
  fetch: Fetch;
  network: Pick<Network, 'isOnline'>;
}

interface Reply {
  status: number;
  /** Undefined when the body is not JSON. */
  body: unknown;
}

function getErrorCode({ status, body }: Reply): AiErrorCode {
  if (status === 402) return 'premiumRequired';
  if (status === 429) {
    const isDailyLimit = zErrorResponse.safeParse(body).data?.error.code === 'quotaExceeded';
    return isDailyLimit ? 'quotaExceeded' : 'rateLimited';
  }
  return status === 400 || status === 413 ? 'invalidRequest' : 'generationFailed';
}

/** Each method rejects with an `AiError`, after one retry when its code is `generationFailed`. */
export function createAiClient({ baseUrl, fetch, network }: AiClientDependencies) {
  async function fetchReply(path: string, body: object, signal: AbortSignal): Promise<Reply> {
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal,
    });
    return { status: response.status, body: await response.json().catch(() => undefined) };
  }

  async function fetchReplyWithTimeout(path: string, body: object, signal: AbortSignal) {
    if (signal.aborted) throw new AiError('generationFailed', `POST ${path} was aborted`);
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal.addEventListener('abort', abort);
    try {
      return await withTimeout(fetchReply(path, body, controller.signal), TIMEOUT_MS);
    } catch (error) {
      abort();
      throw new AiError('generationFailed', `POST ${path}: ${summarizeError(error).message}`);
    } finally {
      signal.removeEventListener('abort', abort);
    }
  }

  async function post<Result>(
    path: string,
    body: object,
    schema: z.ZodType<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    async function attempt() {
      if (!(await network.isOnline())) throw new AiError('offline', 'device is offline');
      const reply = await fetchReplyWithTimeout(path, body, signal);
      if (reply.status !== 200) {
        throw new AiError(getErrorCode(reply), `POST ${path} returned status ${reply.status}`);
      }
      const { data, error } = schema.safeParse(reply.body);
      if (error) throw new AiError('generationFailed', `POST ${path} reply: ${error.message}`);
      return data;
    }

    return attempt().catch((error: unknown) => {
      if (summarizeError(error).code !== 'generationFailed') throw error;
      return attempt();
    });
  }

  return {
    generateRecipe: (request: RecipeRequest, signal: AbortSignal) =>
      post('/v1/recipe', request, zRecipeResponse, signal),
    generateInsights: (request: InsightsRequest, signal: AbortSignal) =>
      post('/v1/insights', request, zInsightsResponse, signal),
    estimatePrices(request: PricesRequest, signal: AbortSignal) {
      const schema = zPricesResponse.refine(
        ({ prices }) => prices.length === request.items.length,
        `prices must have ${request.items.length} entries, one per item`,
      );
      return post('/v1/prices', request, schema, signal);
    },
  };
}

export type AiClient = ReturnType<typeof createAiClient>;

import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { Fetch } from '@/lib/api/aiClient';
import type {
  ErrorCode,
  InsightsResponse,
  PricesRequest,
  PricesResponse,
  RecipeResponse,
} from '@/lib/api/generated/types.gen';
import { zInsightsRequest, zPricesRequest, zRecipeRequest } from '@/lib/api/generated/zod.gen';
import type { DeveloperOptions, OptionsStore } from '@dev/options';

/** `status` defaults to 200. A string body is sent as is. A `timeout` reply never arrives. */
export type FakeReply = { status?: number; body: unknown } | 'timeout' | 'networkError';

export function buildErrorReply(status: number, code: ErrorCode): FakeReply {
  return { status, body: { error: { code, message: code } } };
}

export function buildRecipeResponse(overrides: Partial<RecipeResponse> = {}): RecipeResponse {
  return {
    id: randomUUID(),
    title: 'Tomato rice',
    servings: 3,
    prepMinutes: 20,
    ingredients: [
      { name: 'rice', qty: 200, unit: 'g' },
      { name: 'tomato', qty: 3, unit: '' },
    ],
    steps: ['Cook the rice.', 'Stir in the tomatoes.'],
    tags: ['quick'],
    createdAt: '2027-01-15T14:00:00.000Z',
    ...overrides,
  };
}

export const INSIGHTS_RESPONSE: InsightsResponse = {
  items: [
    { kind: 'warning', text: 'Dining Out is up 40% from last month.' },
    { kind: 'tip', text: 'Groceries are 30% of your spending.' },
    { kind: 'tip', text: 'You have 47% of your budget left.' },
  ],
};

function buildPricesResponse({ items, region }: PricesRequest): PricesResponse {
  return {
    prices: items.map(({ name }) => ({ name, estPrice: 250 })),
    label: region === null ? 'general estimate' : `estimate for ${region}`,
  };
}

const FAULT_REPLIES: Record<DeveloperOptions['serverFault'], FakeReply | undefined> = {
  none: undefined,
  slow: 'timeout',
  serverError: buildErrorReply(500, 'internalError'),
  malformed: { body: { unexpected: true } },
  premiumRequired: buildErrorReply(402, 'premiumRequired'),
  rateLimited: buildErrorReply(429, 'rateLimited'),
};

/** Each schema validates a request body and transforms it into the reply's body. */
const ENDPOINT_SCHEMAS: Record<string, z.ZodType> = {
  '/v1/recipe': zRecipeRequest.strict().transform(() => buildRecipeResponse()),
  '/v1/insights': zInsightsRequest.strict().transform(() => INSIGHTS_RESPONSE),
  '/v1/prices': zPricesRequest.strict().transform(buildPricesResponse),
};

function buildDefaultReply(path: string, requestBody: unknown): FakeReply {
  const body = ENDPOINT_SCHEMAS[path]?.safeParse(requestBody).data;
  return body ? { body } : buildErrorReply(400, 'invalidRequest');
}

/** Answers with the next queued reply, else as `serverFault` says, else with a valid reply. */
export function createFakeServer(options: OptionsStore) {
  const requests: { path: string; body: unknown; signal: AbortSignal }[] = [];
  const queuedReplies: FakeReply[] = [];

  const fetch: Fetch = async (url, { body: requestText, signal }) => {
    const request = { path: new URL(url).pathname, body: JSON.parse(requestText), signal };
    requests.push(request);
    const reply =
      queuedReplies.shift() ??
      FAULT_REPLIES[options.get().serverFault] ??
      buildDefaultReply(request.path, request.body);

    if (reply === 'networkError') throw new TypeError('Network request failed');
    if (reply === 'timeout') {
      return new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('request was aborted')));
      });
    }
    const text = typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body);
    return { status: reply.status ?? 200, json: async () => JSON.parse(text) };
  };

  return {
    fetch,
    requests,
    queueReplies: (...replies: FakeReply[]) => void queuedReplies.push(...replies),
  };
}

import express, { type Response } from 'express';
import type { InsightsReply } from '../../src/endpoints/insights.js';
import type { PricesReply } from '../../src/endpoints/prices.js';
import type { RecipeReply } from '../../src/endpoints/recipe.js';
import type { EndpointName } from '../../src/model/modelClient.js';
import { listenOnLoopback } from './loopback.js';

interface CompletionRequest {
  model: string;
  messages: [{ content: string }, { content: string }];
  response_format: { json_schema: { name: EndpointName; strict: boolean } };
}

interface ModelCall {
  authorization: string | undefined;
  body: CompletionRequest;
  /** The parsed user message. */
  input: unknown;
  response: Response;
}

export const RECIPE_REPLY: RecipeReply = {
  title: 'Carrot Rice',
  servings: 3,
  prepMinutes: 20,
  ingredients: [
    { name: 'rice', qty: 200, unit: 'g' },
    { name: 'carrot', qty: 2, unit: null },
  ],
  steps: ['Boil the rice.', 'Stir in the grated carrots.'],
  tags: ['one pot'],
};

export function buildInsightsReply(itemCount: number): InsightsReply {
  return {
    items: Array.from({ length: itemCount }, (_, index) => ({ kind: 'tip', text: `Tip ${index}` })),
  };
}

export function buildPricesReply(prices: (number | null)[]): PricesReply {
  return { prices: prices.map((price, id) => ({ id, price })) };
}

const DEFAULT_REPLIES = {
  recipe: RECIPE_REPLY,
  insights: buildInsightsReply(3),
  prices: buildPricesReply([1.89, 0.5]),
};

export function buildCompletion(message: object, finishReason = 'stop') {
  return {
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: 'assistant', content: null, refusal: null, ...message },
      },
    ],
    usage: { prompt_tokens: 400, completion_tokens: 150, total_tokens: 550 },
  };
}

export function sendReply(response: Response, reply: unknown): void {
  response.json(buildCompletion({ content: JSON.stringify(reply) }));
}

/** A Chat Completions endpoint that replies validly until a test changes it. */
export async function startModelMock() {
  const calls: ModelCall[] = [];
  let respond = (response: Response, endpoint: EndpointName): unknown =>
    sendReply(response, DEFAULT_REPLIES[endpoint]);

  const { url, close } = await listenOnLoopback(
    express().post('/v1/chat/completions', express.json({ limit: '1mb' }), (request, response) => {
      const body = request.body as CompletionRequest;
      const input: unknown = JSON.parse(body.messages[1].content);
      calls.push({ authorization: request.get('Authorization'), body, input, response });
      respond(response, body.response_format.json_schema.name);
    }),
  );

  return {
    environment: {
      MODEL_BASE_URL: `${url}/v1`,
      MODEL_API_KEY: 'test-key',
      MODEL_NAME: 'test-model',
    },
    calls,
    close,
    respondWith(handler: (response: Response) => unknown) {
      respond = handler;
    },
    replyWith(reply: unknown) {
      respond = (response) => sendReply(response, reply);
    },
    /** Leaves calls unanswered; a test can complete them through `calls`. */
    holdReplies() {
      respond = () => undefined;
    },
  };
}

export type ModelMock = Awaited<ReturnType<typeof startModelMock>>;

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ERRORS, errorResponseSchema, MAX_BODY_BYTES } from '../src/schemas/errors.js';
import { insightsRequestSchema, insightsResponseSchema } from '../src/schemas/insights.js';
import { pricesRequestSchema, pricesResponseSchema } from '../src/schemas/prices.js';
import { recipeRequestSchema, recipeResponseSchema } from '../src/schemas/recipe.js';

const GENERATION_OPERATIONS = [
  {
    path: '/v1/recipe',
    operationId: 'generateRecipe',
    summary: 'Generate one recipe',
    requestSchema: recipeRequestSchema,
    responseSchema: recipeResponseSchema,
  },
  {
    path: '/v1/insights',
    operationId: 'generateInsights',
    summary: "Generate tips and warnings from a month's spending",
    requestSchema: insightsRequestSchema,
    responseSchema: insightsResponseSchema,
  },
  {
    path: '/v1/prices',
    operationId: 'estimatePrices',
    summary: 'Estimate grocery prices',
    requestSchema: pricesRequestSchema,
    responseSchema: pricesResponseSchema,
  },
];

const GENERATION_ERROR_STATUSES = [400, 402, 413, 429, 500, 502, 503, 504];

const retryAfterHeaders = z.object({
  'Retry-After': z.int().min(1).describe('Seconds until the limit resets.'),
});

function describeJson(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

function describeErrorResponse(status: number): ResponseConfig {
  return {
    description: Object.entries(ERRORS)
      .filter(([, error]) => error.status === status)
      .map(([code, error]) => `\`${code}\`: ${error.description}`)
      .join(' '),
    headers: status === 429 ? retryAfterHeaders : undefined,
    content: describeJson(errorResponseSchema),
  };
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();

  for (const { requestSchema, responseSchema, ...operation } of GENERATION_OPERATIONS) {
    registry.registerPath({
      ...operation,
      method: 'post',
      request: {
        body: {
          required: true,
          description: `Uncompressed JSON of at most ${MAX_BODY_BYTES} bytes.`,
          content: describeJson(requestSchema),
        },
      },
      responses: {
        200: { description: 'The validated result.', content: describeJson(responseSchema) },
        ...Object.fromEntries(
          GENERATION_ERROR_STATUSES.map((status) => [status, describeErrorResponse(status)]),
        ),
      },
    });
  }

  registry.registerPath({
    method: 'get',
    path: '/health/live',
    operationId: 'checkLiveness',
    summary: 'Check that the process responds',
    responses: { 204: { description: 'The process is running.' } },
  });
  registry.registerPath({
    method: 'get',
    path: '/health/ready',
    operationId: 'checkReadiness',
    summary: 'Check that the database responds',
    responses: {
      204: { description: 'The instance can serve requests.' },
      503: {
        description: `\`databaseUnavailable\`: ${ERRORS.databaseUnavailable.description}`,
        content: describeJson(errorResponseSchema),
      },
    },
  });

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Nestkeep AI service',
      version: '1.0.0',
      description: 'Recipes, spending insights and grocery prices for Premium subscribers.',
    },
  });
}

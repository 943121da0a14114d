import type { RequestHandler, Response as HttpResponse } from 'express';
import { z } from 'zod';
import { ApiError } from '../apiError.js';
import type { UsageRecorder } from '../database/usageRecorder.js';
import type { Endpoint } from '../endpoints/endpoint.js';
import type { ModelClient, ModelReply } from '../model/modelClient.js';
import type { Authorizer } from '../premium/authorizer.js';
import type { PremiumRequest } from '../schemas/entitlement.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

export interface GenerationServices {
  authorize: Authorizer;
  modelClient: ModelClient;
  usageRecorder: UsageRecorder;
  requestTimeoutMs: number;
}

/** Returns a signal that aborts after `timeoutMs` or when the client disconnects. */
function createRequestSignal(response: HttpResponse, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.once('close', () => {
    clearTimeout(timer);
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}

function parseRequestBody<Request>(schema: z.ZodType<Request>, body: unknown): Request {
  if (body === undefined) {
    throw new ApiError('invalidJson', 'A body with Content-Type application/json is required.');
  }
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${z.core.toDotPath(path) || 'body'}: ${message}`);
  throw new ApiError('invalidRequest', descriptions.join('; '));
}

function parseModelReply<Request, Reply, Response>(
  endpoint: Endpoint<Request, Reply, Response>,
  { text }: ModelReply,
  request: Request,
): Response {
  if (text === null) throw new ApiError('modelFailed', 'The model refused or was cut off.');
  try {
    const reply = endpoint.replySchema.parse(JSON.parse(text));
    return endpoint.responseSchema.parse(endpoint.createResponse(reply, request));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('modelFailed', "The model's reply fails the schema.", { cause: error });
  }
}

/** Validates, authorizes, makes one model call and validates its reply. */
export function createGenerationHandler<Request extends PremiumRequest, Reply, Response>(
  endpoint: Endpoint<Request, Reply, Response>,
  { authorize, modelClient, usageRecorder, requestTimeoutMs }: GenerationServices,
): RequestHandler {
  const { name, instructions, replySchema, maxOutputTokens } = endpoint;

  async function callModel(request: Request, signal: AbortSignal): Promise<ModelReply> {
    const input = endpoint.createModelInput(request);
    try {
      return await modelClient.generateReply(
        { endpoint: name, instructions, input, replySchema, maxOutputTokens },
        signal,
      );
    } catch (error) {
      if (signal.aborted) throw new ApiError('modelTimeout');
      throw new ApiError('modelFailed', 'The model request failed.', { cause: error });
    }
  }

  return async (httpRequest, httpResponse) => {
    const signal = createRequestSignal(httpResponse, requestTimeoutMs);
    const request = parseRequestBody(endpoint.requestSchema, httpRequest.body);
    await authorize(request, httpRequest.ip);

    const reply = await callModel(request, signal);
    // Recorded before validation, because an invalid reply is billed too.
    usageRecorder.recordReply(name, reply.usage);
    httpResponse.json(parseModelReply(endpoint, reply, request));
  };
}

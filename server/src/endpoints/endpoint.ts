import type { z } from 'zod';
import type { EndpointName } from '../model/modelClient.js';

/** What distinguishes one generation endpoint from the others. */
export interface Endpoint<Request, Reply, Response> {
  name: EndpointName;
  requestSchema: z.ZodType<Request>;
  /** Has no length or range keywords, which providers support unevenly; responseSchema has them. */
  replySchema: z.ZodType<Reply>;
  responseSchema: z.ZodType<Response>;
  instructions: string;
  maxOutputTokens: number;
  /** Selects what the model sees. It must not include installId or the entitlement. */
  createModelInput(request: Request): object;
  /** Throws `modelFailed` when `reply` contradicts `request`. */
  createResponse(reply: Reply, request: Request): Response;
}

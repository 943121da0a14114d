import type { z } from 'zod';

export type EndpointName = 'recipe' | 'insights' | 'prices';

export interface ModelPrompt {
  endpoint: EndpointName;
  /** Constant text. Nothing from a request is interpolated into it. */
  instructions: string;
  /** The request's data, sent as JSON in a message of its own. */
  input: object;
  replySchema: z.ZodType;
  maxOutputTokens: number;
}

export interface TokenUsage {
  inputTokenCount: number;
  outputTokenCount: number;
}

export interface ModelReply {
  /** Unvalidated JSON; null when the model refused or was cut off. */
  text: string | null;
  usage: TokenUsage;
}

export interface ModelClient {
  generateReply(prompt: ModelPrompt, signal: AbortSignal): Promise<ModelReply>;
}

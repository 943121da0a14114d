import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ModelConfig } from '../config.js';
import type { EndpointName, ModelClient } from './modelClient.js';

/** Calls any endpoint that implements Chat Completions with JSON Schema structured output. */
export function createOpenAiClient(config: ModelConfig): ModelClient {
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    // The app owns the one retry.
    maxRetries: 0,
    // The OPENAI_LOG variable would otherwise enable logging of prompts.
    logLevel: 'off',
  });

  // Converting a schema costs more CPU time than the rest of building a request.
  const responseFormats: Partial<Record<EndpointName, OpenAI.ResponseFormatJSONSchema>> = {};

  return {
    async generateReply({ endpoint, instructions, input, replySchema, maxOutputTokens }, signal) {
      responseFormats[endpoint] ??= zodResponseFormat(replySchema, endpoint);
      const { choices, usage } = await client.chat.completions.create(
        {
          model: config.MODEL_NAME,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: JSON.stringify(input) },
          ],
          response_format: responseFormats[endpoint],
          max_completion_tokens: maxOutputTokens,
        },
        { signal },
      );

      const [choice] = choices;
      const isComplete = choice?.finish_reason === 'stop' && !choice.message.refusal;
      return {
        text: isComplete ? choice.message.content : null,
        usage: {
          inputTokenCount: usage?.prompt_tokens ?? 0,
          outputTokenCount: usage?.completion_tokens ?? 0,
        },
      };
    },
  };
}

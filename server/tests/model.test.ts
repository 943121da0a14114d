import type { Response } from 'express';
import { describe, expect } from 'vitest';
import { expectError, POLL_OPTIONS } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { buildCompletion, RECIPE_REPLY } from './support/modelMock.js';
import { ENDPOINT_NAMES } from './support/requests.js';

const VALID_CONTENT = JSON.stringify(RECIPE_REPLY);

const FAILURES: [string, (response: Response) => unknown][] = [
  ['status 401', (response) => response.sendStatus(401)],
  ['status 402', (response) => response.sendStatus(402)],
  ['status 429', (response) => response.sendStatus(429)],
  ['status 500', (response) => response.sendStatus(500)],
  ['a closed connection', (response) => response.destroy()],
  ['an HTML page', (response) => response.send('<html></html>')],
  ['no choices', (response) => response.json({ choices: [] })],
  ['a refusal', (response) => response.json(buildCompletion({ refusal: 'I cannot help.' }))],
  [
    'a cut-off reply',
    (response) => response.json(buildCompletion({ content: VALID_CONTENT }, 'length')),
  ],
  ['prose', (response) => response.json(buildCompletion({ content: 'Here is a recipe!' }))],
  ['JSON of another shape', (response) => response.json(buildCompletion({ content: '{"a":1}' }))],
];

describe('the model call', () => {
  it.for(ENDPOINT_NAMES)(
    'requests strict structured output for %s',
    async (name, { server, model }) => {
      await server.post(name);

      expect(model.calls[0]?.body.response_format).toMatchObject({
        type: 'json_schema',
        json_schema: { name, strict: true },
      });
    },
  );

  it('uses MODEL_API_KEY and MODEL_NAME', async ({ server, model }) => {
    await server.post('recipe');

    expect(model.calls[0]?.authorization).toBe('Bearer test-key');
    expect(model.calls[0]?.body.model).toBe('test-model');
  });

  it.for(FAILURES)('returns 502 without a retry for %s', async ([, respond], { server, model }) => {
    model.respondWith(respond);

    expectError(await server.post('recipe'), 502, 'modelFailed');
    expect(model.calls).toHaveLength(1);
  });

  it('returns 504 when the model does not respond', async ({ startInstance, model }) => {
    const server = await startInstance({ REQUEST_TIMEOUT_MS: '1000' });
    model.holdReplies();

    expectError(await server.post('recipe'), 504, 'modelTimeout');
  });

  it('returns 504 when the model stalls within its body', async ({ startInstance, model }) => {
    const server = await startInstance({ REQUEST_TIMEOUT_MS: '1000' });
    model.respondWith((response) => response.type('json').write('{"choices":'));

    expectError(await server.post('recipe'), 504, 'modelTimeout');
  });

  it('is aborted when the client disconnects', async ({ server, model }) => {
    model.holdReplies();
    const request = server.post('recipe');
    request.end(() => undefined);
    await expect.poll(() => model.calls, POLL_OPTIONS).toHaveLength(1);

    request.abort();

    // Shorter than REQUEST_TIMEOUT_MS, which would abort the call too.
    await expect.poll(() => model.calls[0]?.response.closed, { timeout: 5000 }).toBe(true);
  });
});

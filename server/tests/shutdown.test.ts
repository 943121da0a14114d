import { describe, expect } from 'vitest';
import { POLL_OPTIONS } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { RECIPE_REPLY, sendReply } from './support/modelMock.js';
import { buildBody } from './support/requests.js';

describe('shutdown', () => {
  it('completes a keep-alive request in flight', async ({ server, model }) => {
    model.holdReplies();
    // Unlike Supertest, fetch keeps its connection open after the response.
    const pendingResponse = fetch(`${server.url}/v1/recipe`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(buildBody('recipe')),
    });
    await expect.poll(() => model.calls, POLL_OPTIONS).toHaveLength(1);

    const stopped = server.stop();
    for (const { response } of model.calls) sendReply(response, RECIPE_REPLY);
    await stopped;

    expect(await (await pendingResponse).json()).toMatchObject({ title: RECIPE_REPLY.title });
  });
});

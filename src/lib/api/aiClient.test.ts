import { createFakeNetwork } from '@dev/network.fake';
import { createOptionsStore } from '@dev/options';
import { buildErrorReply, createFakeServer, INSIGHTS_RESPONSE } from '@test/fakeServer';

import { createAiClient, type Fetch } from './aiClient';

const installId = '0b0e7d1c-5b1f-4c57-9f4e-3a2d8c6b1a90';
const request = { installId, budget: 200_000, totals: { groceries: 500 }, prevTotals: {} };

function createClient(fetchOverride?: Fetch) {
  const options = createOptionsStore();
  const server = createFakeServer(options);
  const controller = new AbortController();
  const client = createAiClient({
    baseUrl: 'https://api.test',
    fetch: fetchOverride ?? server.fetch,
    network: createFakeNetwork(options),
  });
  /** Resolves to the reply or to the error. */
  const generate = () =>
    client.generateInsights(request, controller.signal).catch((error) => error);
  return { client, server, options, controller, generate };
}

describe.each([
  ['status 500', buildErrorReply(500, 'internalError')],
  ['a proxy’s HTML error page', { status: 502, body: '<html>Bad Gateway</html>' }],
  ['truncated JSON', { body: '{"items":[' }],
  ['too few items', { body: { items: INSIGHTS_RESPONSE.items.slice(1) } }],
  ['a network error', 'networkError'],
] as const)('after %s', (_description, reply) => {
  it('returns the retry’s reply', async () => {
    const { server, generate } = createClient();
    server.queueReplies(reply);

    expect(await generate()).toEqual(INSIGHTS_RESPONSE);
  });

  it('fails after one retry', async () => {
    const { server, generate } = createClient();
    server.queueReplies(reply, reply);

    expect(await generate()).toMatchObject({ code: 'generationFailed' });
    expect(server.requests).toHaveLength(2);
  });
});

it.each([
  [400, 'invalidRequest', 'invalidRequest'],
  [413, 'bodyTooLarge', 'invalidRequest'],
  [402, 'premiumRequired', 'premiumRequired'],
  [429, 'rateLimited', 'rateLimited'],
  [429, 'quotaExceeded', 'quotaExceeded'],
] as const)('does not retry status %d %s', async (status, serverCode, expectedCode) => {
  const { server, generate } = createClient();
  server.queueReplies(buildErrorReply(status, serverCode));

  expect(await generate()).toMatchObject({ code: expectedCode });
  expect(server.requests).toHaveLength(1);
});

it('aborts and retries a request at 20 s', async () => {
  const { server, generate } = createClient();
  server.queueReplies('timeout');
  void generate();

  await jest.advanceTimersByTimeAsync(19_999);
  expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([false]);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('times out when the headers arrive and the body does not', async () => {
  const { generate } = createClient(async () => ({
    status: 200,
    json: () => new Promise(() => {}),
  }));
  const outcome = generate();

  await jest.advanceTimersByTimeAsync(40_000);

  expect(await outcome).toMatchObject({ code: 'generationFailed' });
});

it('makes no call when offline', async () => {
  const { server, options, generate } = createClient();
  options.update({ isOnline: false });

  expect(await generate()).toMatchObject({ code: 'offline' });
  expect(server.requests).toEqual([]);
});

it('aborts the request without a retry when the caller aborts', async () => {
  const { server, controller, generate } = createClient();
  server.queueReplies('timeout');
  const outcome = generate();
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();
  await outcome;

  expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
});

it('treats a price list of the wrong length as a bad reply', async () => {
  const { client, server, controller } = createClient();
  server.queueReplies({ body: { prices: [], label: 'general estimate' } });
  const items = [{ name: 'rice', qty: 500, unit: 'g' }];

  const { prices } = await client.estimatePrices(
    { installId, region: null, currency: 'USD', items },
    controller.signal,
  );

  expect(prices).toEqual([{ name: 'rice', estPrice: 250 }]);
});

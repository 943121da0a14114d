import { describe, expect } from 'vitest';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { buildPricesReply } from './support/modelMock.js';

const RICE = { name: 'rice', qty: 500, unit: 'g' };

describe('POST /v1/prices', () => {
  it('returns prices in request order when the model reorders them', async ({ server, model }) => {
    model.replyWith({ prices: buildPricesReply([1.89, 0.5]).prices.reverse() });

    const response = await server.post('prices');

    expect(response.body).toMatchObject({
      prices: [
        { name: 'rice', estPrice: 189 },
        { name: 'carrot', estPrice: 50 },
      ],
    });
  });

  it.for([
    [null, 'general estimate'],
    ['Columbus, OH', 'estimate for Columbus, OH'],
  ])('labels the prices for region %s as "%s"', async ([region, label], { server }) => {
    const response = await server.post('prices', { region });

    expect(response.body).toMatchObject({ label });
  });

  it.for([
    ['USD', 4.35, 435],
    ['JPY', 298, 298],
    ['BHD', 0.375, 375],
    ['IQD', 2000, 2_000_000],
    ['USD', null, null],
  ] as const)(
    'converts %s %s to estPrice %s',
    async ([currency, price, estPrice], { server, model }) => {
      model.replyWith(buildPricesReply([price]));

      const response = await server.post('prices', { currency, items: [RICE] });

      expect(response.body).toMatchObject({ prices: [{ name: 'rice', estPrice }] });
    },
  );

  it('sends the model the region, currency and items only', async ({ server, model }) => {
    await server.post('prices', { region: 'Lyon', currency: 'EUR', items: [RICE] });

    expect(model.calls[0]?.input).toEqual({
      region: 'Lyon',
      currency: 'EUR',
      items: [{ id: 0, ...RICE }],
    });
  });

  it('accepts 150 items with the longest multibyte text', async ({ server, model }) => {
    const item = { name: '米'.repeat(100), qty: 0, unit: '袋'.repeat(30) };
    model.replyWith(buildPricesReply(Array<number>(150).fill(1)));

    const response = await server.post('prices', { items: Array<object>(150).fill(item) });

    expect(response.body).toHaveProperty('prices.length', 150);
  });

  it.for([
    ['skips an item', [1.89]],
    ['has a negative price', [1.89, -1]],
    ['has a price above the largest amount', [1.89, 1e15]],
  ] as const)('returns 502 for a reply that %s', async ([, prices], { server, model }) => {
    model.replyWith(buildPricesReply([...prices]));

    expectError(await server.post('prices'), 502, 'modelFailed');
  });
});

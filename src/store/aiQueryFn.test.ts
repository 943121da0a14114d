import { createTestContext, type TestSetup } from '@test/createTestContext';

import { createAiQueryFn } from './aiQueryFn';
import { loadSettings } from './settings';

const items = [{ name: 'rice', qty: 500, unit: 'g' }];
const estimatePrices = createAiQueryFn(({ ai }) => ai.estimatePrices({ currency: 'USD', items }));

async function createPriceRequest({ settings, ...setup }: TestSetup = {}) {
  const testContext = await createTestContext({
    subscription: 'yearly',
    locationPermission: 'granted',
    settings: { aiConsentGiven: true, locationEnabled: true, approxRegion: 'Leeds', ...settings },
    ...setup,
  });
  const { signal } = new AbortController();
  return {
    ...testContext,
    send: () => estimatePrices(undefined, { extra: testContext.context, signal }),
  };
}

it('sends the install id, the entitlement and a city, and no coordinates', async () => {
  const { send, server, context } = await createPriceRequest();

  await send();

  expect(server.requests[0].body).toEqual({
    installId: (await loadSettings(context)).installId,
    entitlement: {
      premium: true,
      plan: 'yearly',
      expiresAt: expect.any(String),
      proof: { store: 'google', purchaseToken: expect.stringMatching(/^dev-/) },
    },
    region: 'Columbus, OH, United States',
    currency: 'USD',
    items,
  });
});

it.each<[string, TestSetup, string | null]>([
  ['location is off', { settings: { locationEnabled: false } }, null],
  ['the permission was revoked', { locationPermission: 'denied' }, null],
  ['no city is near', { position: 'midAtlantic' }, null],
  ['no position is available', { position: 'unavailable' }, 'Leeds'],
])('chooses the region when %s', async (_description, setup, region) => {
  const { send, server } = await createPriceRequest(setup);

  await send();

  expect(server.requests[0].body).toMatchObject({ region });
});

it('uses the stored region when the position takes over 5 s', async () => {
  const { send, server, services } = await createPriceRequest();
  jest.spyOn(services.location, 'getPosition').mockReturnValue(new Promise(() => {}));

  void send();
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.requests[0].body).toMatchObject({ region: 'Leeds' });
});

it.each<[string, TestSetup, string]>([
  ['without consent', { settings: { aiConsentGiven: false } }, 'unexpected'],
  ['without a subscription', { subscription: 'expired' }, 'premiumRequired'],
  ['offline', { isOnline: false }, 'offline'],
])('sends nothing %s', async (_description, setup, expectedCode) => {
  const { send, server } = await createPriceRequest(setup);

  expect(await send()).toMatchObject({ error: { code: expectedCode } });
  expect(server.requests).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { getClientNetwork } from '../src/premium/clientNetwork.js';
import { appleSigner } from './support/appleSigner.js';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { buildLineItem } from './support/googleMock.js';
import { buildEntitlement, DEV_PROOF, ENDPOINT_NAMES, VALID_PROOF } from './support/requests.js';

const HOUR_MS = 60 * 60 * 1000;

function advanceSystemTime(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}

describe.for(ENDPOINT_NAMES)('the entitlement of /v1/%s', (endpoint) => {
  it.for([
    ['is absent', undefined],
    ['is a bare premium: true', { premium: true }],
    ['has a null proof', buildEntitlement(null)],
    ['has an invalid proof', buildEntitlement(DEV_PROOF)],
    ['has premium: false', { ...buildEntitlement(VALID_PROOF), premium: false }],
  ] as const)(
    'gets 402 and no model call when it %s',
    async ([, entitlement], { server, model }) => {
      expectError(await server.post(endpoint, { entitlement }), 402, 'premiumRequired');
      expect(model.calls).toHaveLength(0);
    },
  );
});

describe('the verification cache', () => {
  it('is shared between instances', async ({ startInstance, google }) => {
    const proof = google.addPurchase();

    await (await startInstance()).postProof(proof);
    await (await startInstance()).postProof(proof);

    expect(google.requestedTokens).toHaveLength(1);
  });

  it('expires within an hour', async ({ server, database }) => {
    await server.post('recipe');

    const verification = await database.verifications.findOne();
    expect(verification?.expiresAt.getTime()).toBeLessThanOrEqual(Date.now() + HOUR_MS);
  });

  it('expires with the subscription when that is sooner', async ({ server, google, database }) => {
    const lineItem = buildLineItem(HOUR_MS / 2);

    await server.postProof(google.addPurchase({ lineItems: [lineItem] }));

    const verification = await database.verifications.findOne();
    expect(verification?.expiresAt.toISOString()).toBe(lineItem.expiryTime);
  });

  it('detects a refund after an hour', async ({ server, google }) => {
    const proof = google.addPurchase();
    await server.postProof(proof);
    google.addPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }, proof.purchaseToken);

    advanceSystemTime(HOUR_MS);

    expectError(await server.postProof(proof), 402, 'premiumRequired');
  });

  it('does not cache a denial', async ({ server, google }) => {
    const proof = google.addPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' });
    await server.postProof(proof);

    google.addPurchase({}, proof.purchaseToken);

    expect((await server.postProof(proof)).status).toBe(200);
  });
});

describe('the daily quota', () => {
  it('returns 429 with Retry-After across endpoints', async ({ startInstance }) => {
    const server = await startInstance({ DAILY_QUOTA: '1' });
    await server.post('recipe');

    const response = await server.post('insights');

    expectError(response, 429, 'quotaExceeded');
    expect(Number(response.get('Retry-After'))).toBeCloseTo(86_400, -2);
  });

  it('is not reset by a renewal or a new installId', async ({ startInstance }) => {
    const server = await startInstance({ DAILY_QUOTA: '1' });
    await server.post('recipe');
    const renewedProof = await appleSigner.createProof({ transactionId: '2' });

    const response = await server.postProof(renewedProof, { installId: randomUUID() });

    expectError(response, 429, 'quotaExceeded');
  });

  it('is separate for each subscription', async ({ startInstance }) => {
    const server = await startInstance({ DAILY_QUOTA: '1' });
    await server.post('recipe');

    const otherProof = await appleSigner.createProof({ originalTransactionId: '7' });

    expect((await server.postProof(otherProof)).status).toBe(200);
  });

  it('resets when its window ends', async ({ startInstance }) => {
    const server = await startInstance({ DAILY_QUOTA: '1' });
    await server.post('recipe');

    advanceSystemTime(24 * HOUR_MS);

    expect((await server.post('recipe')).status).toBe(200);
  });

  it.for(['apple', 'google'])(
    'is lower for %s test purchases',
    async (store, { startInstance, google }) => {
      const server = await startInstance({ SANDBOX_DAILY_QUOTA: '1' });
      const proof =
        store === 'apple'
          ? await appleSigner.createProof({ environment: 'Sandbox' })
          : google.addPurchase({ testPurchase: {} });
      await server.postProof(proof);

      expectError(await server.postProof(proof), 429, 'quotaExceeded');
    },
  );

  it('admits exactly the quota on two concurrent instances', async ({ startInstance, model }) => {
    const limits = { DAILY_QUOTA: '25', REQUESTS_PER_MINUTE: '80', VERIFICATIONS_PER_MINUTE: '80' };
    const servers = [await startInstance(limits), await startInstance(limits)];

    const responses = await Promise.all(
      servers.flatMap((server) => Array.from({ length: 40 }, () => server.post('recipe'))),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(25);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(55);
    expect(model.calls).toHaveLength(25);
  });
});

describe('the request limit', () => {
  it('returns 429 with Retry-After of at most a minute', async ({ startInstance }) => {
    const server = await startInstance({ REQUESTS_PER_MINUTE: '1' });
    await server.post('recipe');

    const response = await server.post('recipe');

    expectError(response, 429, 'rateLimited');
    expect(Number(response.get('Retry-After'))).toBeLessThanOrEqual(60);
  });

  it('does not count rejected requests against the quota', async ({ startInstance }) => {
    const limitedServer = await startInstance({ REQUESTS_PER_MINUTE: '1', DAILY_QUOTA: '2' });
    const server = await startInstance({ DAILY_QUOTA: '2' });
    await limitedServer.post('recipe');

    await limitedServer.post('recipe');

    expect((await server.post('recipe')).status).toBe(200);
  });
});

describe('the verification limit', () => {
  const limit = { VERIFICATIONS_PER_MINUTE: '1' };

  it('stops invalid proofs from reaching Google', async ({ startInstance, google }) => {
    const server = await startInstance(limit);
    await server.postProof(DEV_PROOF);

    expectError(await server.postProof(DEV_PROOF), 429, 'rateLimited');
    expect(google.requestedTokens).toHaveLength(1);
  });

  it('does not apply to a cached verification', async ({ startInstance }) => {
    const server = await startInstance(limit);
    await server.post('recipe');

    expect((await server.post('recipe')).status).toBe(200);
  });

  it.for([
    ['ignores', '0', 429],
    ['uses', '1', 402],
  ] as const)(
    '%s X-Forwarded-For when TRUSTED_PROXY_COUNT is %s',
    async ([, proxyCount, status], { startInstance }) => {
      const server = await startInstance({ ...limit, TRUSTED_PROXY_COUNT: proxyCount });
      await server.postProof(DEV_PROOF).set('X-Forwarded-For', '192.0.2.1');

      const response = await server.postProof(DEV_PROOF).set('X-Forwarded-For', '192.0.2.2');

      expect(response.status).toBe(status);
    },
  );

  it.for([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::/64'],
    ['not an address', 'unknown'],
  ])('counts %s as %s', ([address, network]) => {
    expect(getClientNetwork(address)).toBe(network);
  });
});

import { describe, expect } from 'vitest';
import { DAY_MS } from './support/appleSigner.js';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { buildLineItem } from './support/googleMock.js';
import { DEV_PROOF } from './support/requests.js';

describe('a Google purchase token', () => {
  it.for(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'is accepted in the state %s',
    async (state, { server, google }) => {
      const proof = google.addPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

      expect((await server.postProof(proof)).status).toBe(200);
    },
  );

  it.for(['ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])(
    'gets 402 in the state %s',
    async (state, { server, google }) => {
      const proof = google.addPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

      expectError(await server.postProof(proof), 402, 'premiumRequired');
    },
  );

  it.for([
    ['an expired product', [buildLineItem(-DAY_MS)]],
    ['another product', [buildLineItem(DAY_MS, 'other_product')]],
    ['no line items', undefined],
  ] as const)('gets 402 with %s', async ([, lineItems], { server, google }) => {
    expectError(await server.postProof(google.addPurchase({ lineItems })), 402, 'premiumRequired');
  });

  it.for([400, 404, 410])(
    'gets 402 when Google responds %i',
    async (status, { server, google }) => {
      google.faults.apiStatus = status;

      expectError(await server.postProof(google.addPurchase()), 402, 'premiumRequired');
    },
  );

  it('gets 402 when it is a development token', async ({ server }) => {
    expectError(await server.postProof(DEV_PROOF), 402, 'premiumRequired');
  });

  it('gets 402 when it is not well-formed Unicode', async ({ server }) => {
    const proof = { store: 'google', purchaseToken: '\ud800' };

    expectError(await server.postProof(proof), 402, 'premiumRequired');
  });

  it('is sent as one path segment', async ({ server, google }) => {
    const purchaseToken = 'a/../b?c#d';

    await server.postProof({ store: 'google', purchaseToken });

    expect(google.requestedTokens).toEqual([purchaseToken]);
  });
});

describe('a Google outage', () => {
  it.for([
    ['the API responds 401', { apiStatus: 401 }],
    ['the API responds 403', { apiStatus: 403 }],
    ['the API responds 409', { apiStatus: 409 }],
    ['the API responds 429', { apiStatus: 429 }],
    ['the API responds 500', { apiStatus: 500 }],
    ['the API responds 200 without a purchase', { apiStatus: 200 }],
    ['the API times out', { isUnresponsive: true }],
    ['the token endpoint responds 400', { tokenStatus: 400 }],
    ['the token endpoint responds 503', { tokenStatus: 503 }],
  ] as const)('returns 503 without a retry when %s', async ([, faults], { server, google }) => {
    Object.assign(google.faults, faults);

    expectError(await server.postProof(google.addPurchase()), 503, 'storeUnavailable');
    expect(google.getAccessTokenRequestCount()).toBe(1);
    expect(google.requestedTokens.length).toBeLessThanOrEqual(1);
  });

  it('returns 503 when Google refuses connections', async ({ server, google }) => {
    google.close();

    expectError(await server.postProof(google.addPurchase()), 503, 'storeUnavailable');
  });

  it('does not affect a cached verification', async ({ server, google }) => {
    const proof = google.addPurchase();
    await server.postProof(proof);

    google.faults.apiStatus = 500;

    expect((await server.postProof(proof)).status).toBe(200);
  });
});

import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { listenOnLoopback } from './loopback.js';

const ACCESS_TOKEN = 'test-access-token';
const PURCHASE_PATH =
  '/androidpublisher/v3/applications/app.nestkeep/purchases/subscriptionsv2/tokens/:token';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const SERVICE_ACCOUNT_JSON = JSON.stringify({
  client_email: 'verifier@nestkeep.example',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});

export function buildLineItem(expiresInMs: number, productId = 'nestkeep_premium_yearly') {
  return { productId, expiryTime: new Date(Date.now() + expiresInMs).toISOString() };
}

/** Google's token endpoint and `purchases.subscriptionsv2.get`. */
export async function startGoogleMock() {
  const purchaseByToken = new Map<string, object>();
  const requestedTokens: string[] = [];
  let accessTokenRequestCount = 0;
  const faults: { tokenStatus?: number; apiStatus?: number; isUnresponsive?: boolean } = {};

  const app = express();
  app.post('/token', express.urlencoded(), async (request, response) => {
    accessTokenRequestCount++;
    const { assertion } = request.body as { assertion: string };
    const { payload } = await jwtVerify(assertion, publicKey);
    const hasScope = payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (faults.tokenStatus ?? !hasScope) {
      response.status(faults.tokenStatus ?? 400).json({ error: 'invalid_grant' });
    } else {
      response.json({ access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' });
    }
  });
  app.get(PURCHASE_PATH, (request, response) => {
    requestedTokens.push(request.params.token);
    const purchase = purchaseByToken.get(request.params.token);
    if (faults.isUnresponsive) return;
    if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) response.sendStatus(401);
    else if (faults.apiStatus) response.sendStatus(faults.apiStatus);
    else if (purchase) response.json(purchase);
    else response.sendStatus(404);
  });
  const { url, close } = await listenOnLoopback(app);

  const fetchFromMock: typeof fetch = (input, init) => {
    const { pathname } = new URL(input instanceof Request ? input.url : input);
    return fetch(url + pathname, init);
  };

  return {
    /** Sends every request to this mock, whatever its host. */
    fetch: fetchFromMock,
    faults,
    requestedTokens,
    getAccessTokenRequestCount: () => accessTokenRequestCount,
    close,
    /** Registers an active subscription and returns its proof. */
    addPurchase(fields: object = {}, purchaseToken = `purchase.token-${purchaseByToken.size}`) {
      purchaseByToken.set(purchaseToken, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        lineItems: [buildLineItem(86_400_000)],
        ...fields,
      });
      return { store: 'google', purchaseToken } as const;
    },
  };
}

export type GoogleMock = Awaited<ReturnType<typeof startGoogleMock>>;

import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { ApiError } from '../apiError.js';
import type { ServiceAccount } from '../config.js';
import type { GoogleProof } from '../schemas/entitlement.js';
import type { PurchaseVerifier } from './purchaseVerifier.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_TIMEOUT_MS = 4000;

// Any other failure, including 401 and 403 for our own credentials, is not the subscriber's fault.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

// CANCELED means that renewal is off; the paid period continues until expiryTime.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  testPurchase: z.object({}).nullish(),
  lineItems: z
    .array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }))
    .default([]),
});

interface GoogleVerifierOptions {
  packageName: string;
  productIds: string[];
  serviceAccount: ServiceAccount;
  fetch: typeof fetch;
}

/** Verifies a purchase token with the Play Developer API's `purchases.subscriptionsv2.get`. */
export function createGoogleVerifier({
  packageName,
  productIds,
  serviceAccount,
  fetch,
}: GoogleVerifierOptions): PurchaseVerifier<GoogleProof> {
  // JWT takes explicit credentials; GoogleAuth would search the environment and a metadata host.
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: API_SCOPE,
    transporterOptions: {
      fetchImplementation: fetch,
      timeout: GOOGLE_TIMEOUT_MS,
      retryConfig: { retry: 0 },
    },
  });

  async function fetchPurchase(purchaseToken: string) {
    const token = encodeURIComponent(purchaseToken.toWellFormed());
    try {
      const { status, data } = await client.request({
        url: `${API_URL}/applications/${packageName}/purchases/subscriptionsv2/tokens/${token}`,
        validateStatus: (status) => status === 200 || INVALID_TOKEN_STATUSES.includes(status),
      });
      return { status, purchase: status === 200 ? purchaseSchema.parse(data) : undefined };
    } catch (error) {
      throw new ApiError('storeUnavailable', undefined, { cause: error });
    }
  }

  return async ({ purchaseToken }) => {
    const { status, purchase } = await fetchPurchase(purchaseToken);

    if (!purchase) {
      throw new ApiError('premiumRequired', `Google Play rejected purchaseToken with ${status}.`);
    }
    if (!ENTITLED_STATES.includes(purchase.subscriptionState)) {
      throw new ApiError('premiumRequired', `The subscription is ${purchase.subscriptionState}.`);
    }

    const expiresAt = purchase.lineItems.find(
      ({ productId, expiryTime }) =>
        productIds.includes(productId) && expiryTime !== undefined && expiryTime > new Date(),
    )?.expiryTime;
    if (!expiresAt) {
      throw new ApiError('premiumRequired', 'The purchase has no unexpired Premium product.');
    }

    return { id: `google:${purchaseToken}`, expiresAt, isSandbox: Boolean(purchase.testPurchase) };
  };
}

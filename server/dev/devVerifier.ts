import { ApiError } from '../src/apiError.js';
import type { PurchaseVerifier } from '../src/premium/purchaseVerifier.js';

const DEV_TOKEN_PREFIX = 'dev-';
const SUBSCRIPTION_DURATION_MS = 60 * 60 * 1000;

/** Accepts the proofs of the app's fake billing: Google-shaped, with a `dev-` token. */
export const verifyDevPurchase: PurchaseVerifier = (proof) => {
  if (proof.store !== 'google' || !proof.purchaseToken.startsWith(DEV_TOKEN_PREFIX)) {
    const message = `purchaseToken must start with "${DEV_TOKEN_PREFIX}" on the dev server.`;
    return Promise.reject(new ApiError('premiumRequired', message));
  }
  return Promise.resolve({
    id: proof.purchaseToken,
    expiresAt: new Date(Date.now() + SUBSCRIPTION_DURATION_MS),
    isSandbox: false,
  });
};

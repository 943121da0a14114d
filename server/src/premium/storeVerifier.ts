import { ApiError } from '../apiError.js';
import type { StoreConfig } from '../config.js';
import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleVerifier } from './googleVerifier.js';
import type { PurchaseVerifier } from './purchaseVerifier.js';

interface StoreAccess {
  appleRootFingerprint: string;
  fetch: typeof fetch;
}

/** Verifies each proof with the store that issued it. */
export function createStoreVerifier(
  config: StoreConfig,
  { appleRootFingerprint, fetch }: StoreAccess,
): PurchaseVerifier {
  const verifyAppleProof = createAppleVerifier({
    bundleId: config.APPLE_BUNDLE_ID,
    productIds: config.PRODUCT_IDS,
    rootFingerprint: appleRootFingerprint,
  });
  const verifyGoogleProof =
    config.GOOGLE_SERVICE_ACCOUNT_JSON &&
    createGoogleVerifier({
      packageName: config.GOOGLE_PACKAGE_NAME,
      productIds: config.PRODUCT_IDS,
      serviceAccount: config.GOOGLE_SERVICE_ACCOUNT_JSON,
      fetch,
    });

  return async (proof) => {
    if (proof.store === 'apple') return verifyAppleProof(proof);
    if (verifyGoogleProof) return verifyGoogleProof(proof);
    throw new ApiError('storeUnavailable', 'Google Play verification is not configured.');
  };
}

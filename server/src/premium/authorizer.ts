import { createHmac } from 'node:crypto';
import { ApiError } from '../apiError.js';
import type { ServerConfig } from '../config.js';
import type { Database } from '../database/database.js';
import { createVerificationCache } from '../database/verificationCache.js';
import type { PremiumRequest, PurchaseProof } from '../schemas/entitlement.js';
import { getClientNetwork } from './clientNetwork.js';
import type { PurchaseVerifier } from './purchaseVerifier.js';
import { createRateLimit } from './rateLimit.js';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * 60;

/** Also the longest time for which a refunded Google Play purchase keeps access. */
const VERIFICATION_TTL_MS = 60 * 60 * 1000;

interface AuthorizerOptions {
  config: ServerConfig;
  database: Database;
  verifyPurchase: PurchaseVerifier;
}

/** Resolves if the request may make one model call, and counts that call against its limits. */
export type Authorizer = (request: PremiumRequest, clientAddress?: string) => Promise<void>;

export function createAuthorizer({
  config,
  database,
  verifyPurchase,
}: AuthorizerOptions): Authorizer {
  const verificationCache = createVerificationCache(database);
  const countVerification = createRateLimit(database, {
    name: 'verification',
    limit: config.VERIFICATIONS_PER_MINUTE,
    windowSeconds: MINUTE_SECONDS,
    errorCode: 'rateLimited',
  });
  const countRequest = createRateLimit(database, {
    name: 'request',
    limit: config.REQUESTS_PER_MINUTE,
    windowSeconds: MINUTE_SECONDS,
    errorCode: 'rateLimited',
  });
  const consumeQuota = createRateLimit(database, {
    name: 'quota',
    limit: config.DAILY_QUOTA,
    windowSeconds: DAY_SECONDS,
    errorCode: 'quotaExceeded',
  });
  const consumeSandboxQuota = createRateLimit(database, {
    name: 'sandbox-quota',
    limit: config.SANDBOX_DAILY_QUOTA,
    windowSeconds: DAY_SECONDS,
    errorCode: 'quotaExceeded',
  });

  // Keyed, because addresses and transaction ids are short enough to enumerate.
  function hashIdentifier(identifier: string): string {
    return createHmac('sha256', config.IDENTIFIER_HASH_KEY).update(identifier).digest('base64url');
  }

  async function getVerification(proof: PurchaseProof, clientAddress: string | undefined) {
    const proofHash = hashIdentifier(JSON.stringify(proof));
    const cachedVerification = await verificationCache.findUnexpired(proofHash);
    if (cachedVerification) return cachedVerification;

    // Anyone can send a proof, and checking one costs CPU time or Google API quota.
    await countVerification(hashIdentifier(getClientNetwork(clientAddress)));
    const { id, isSandbox, expiresAt } = await verifyPurchase(proof);
    const verification = {
      proofHash,
      subscriptionHash: hashIdentifier(id),
      isSandbox,
      expiresAt: new Date(Math.min(expiresAt.getTime(), Date.now() + VERIFICATION_TTL_MS)),
    };
    await verificationCache.save(verification);
    return verification;
  }

  return async ({ entitlement }, clientAddress) => {
    if (!entitlement?.premium || !entitlement.proof) {
      throw new ApiError('premiumRequired', 'entitlement must have premium: true and a proof.');
    }
    const { subscriptionHash, isSandbox } = await getVerification(entitlement.proof, clientAddress);

    // Limits are keyed by subscription because the client chooses installId.
    await countRequest(subscriptionHash);
    await (isSandbox ? consumeSandboxQuota : consumeQuota)(subscriptionHash);
  };
}

import { z } from 'zod';
import { ApiError } from '../apiError.js';
import type { AppleProof } from '../schemas/entitlement.js';
import { verifyAppleSignature } from './appleSignature.js';
import type { PurchaseVerifier } from './purchaseVerifier.js';

interface AppleVerifierOptions {
  bundleId: string;
  productIds: string[];
  rootFingerprint: string;
}

const transactionSchema = z.object({
  type: z.literal('Auto-Renewable Subscription'),
  // App Review buys in the sandbox against the production server.
  environment: z.enum(['Production', 'Sandbox']),
  bundleId: z.string(),
  productId: z.string(),
  originalTransactionId: z.string(),
  expiresDate: z.int(),
  revocationDate: z.int().optional(),
});

type Transaction = z.infer<typeof transactionSchema>;

/** Verifies StoreKit's signed transaction locally; it needs no credentials and no network. */
export function createAppleVerifier({
  bundleId,
  productIds,
  rootFingerprint,
}: AppleVerifierOptions): PurchaseVerifier<AppleProof> {
  async function getGracePeriodEnd(signedRenewalInfo: string | null, transaction: Transaction) {
    if (signedRenewalInfo === null) return undefined;
    const renewalInfoSchema = z.object({
      originalTransactionId: z.literal(transaction.originalTransactionId),
      environment: z.literal(transaction.environment),
      gracePeriodExpiresDate: z.int(),
    });
    const payload = await verifyAppleSignature(signedRenewalInfo, rootFingerprint);
    return renewalInfoSchema.safeParse(payload).data?.gracePeriodExpiresDate;
  }

  return async ({ signedTransaction, signedRenewalInfo }) => {
    const payload = await verifyAppleSignature(signedTransaction, rootFingerprint);
    const transaction = transactionSchema.safeParse(payload).data;

    if (!transaction) {
      throw new ApiError('premiumRequired', 'The transaction is not an App Store subscription.');
    }
    if (transaction.bundleId !== bundleId || !productIds.includes(transaction.productId)) {
      throw new ApiError('premiumRequired', 'The transaction is for another app or product.');
    }
    if (transaction.revocationDate !== undefined) {
      throw new ApiError('premiumRequired', 'The transaction was revoked.');
    }

    const accessEnd =
      transaction.expiresDate > Date.now()
        ? transaction.expiresDate
        : await getGracePeriodEnd(signedRenewalInfo, transaction);
    if (accessEnd === undefined || accessEnd <= Date.now()) {
      throw new ApiError('premiumRequired', 'The subscription has expired.');
    }

    return {
      id: `apple:${transaction.environment}:${transaction.originalTransactionId}`,
      expiresAt: new Date(accessEnd),
      isSandbox: transaction.environment === 'Sandbox',
    };
  };
}

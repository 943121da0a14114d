import type { PurchaseProof } from '../schemas/entitlement.js';

export interface Subscription {
  /** Unique across stores and stable across renewals, so that one subscription has one quota. */
  id: string;
  /** The end of the paid period, or of the billing grace period. */
  expiresAt: Date;
  /** True for free test purchases, such as those of App Review, TestFlight and license testers. */
  isSandbox: boolean;
}

/** Resolves with an active subscription, or rejects with `premiumRequired` or `storeUnavailable`. */
export type PurchaseVerifier<Proof = PurchaseProof> = (proof: Proof) => Promise<Subscription>;

const OFFLINE_GRACE_MS = 72 * 60 * 60 * 1000;

export type PlanId = 'monthly' | 'yearly';

/** The store's own evidence of a purchase, which the server verifies. */
type PurchaseProof =
  | { store: 'apple'; signedTransaction: string; signedRenewalInfo: string | null }
  | { store: 'google'; purchaseToken: string };

export interface Entitlement {
  premium: boolean;
  plan: PlanId | null;
  /** ISO 8601 instant. Null on Android, where the store does not report it to the device. */
  expiresAt: string | null;
  proof: PurchaseProof | null;
}

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601 instant at which the store last answered while the device was online. */
  checkedAt: string;
}

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: null,
  expiresAt: null,
  proof: null,
};

/** `unverified` is a subscription that the store has not confirmed within the offline grace. */
export type SubscriptionStatus = 'none' | 'active' | 'unverified' | 'lapsed';

/** Ignores `expiresAt`: the store renews a subscription whether or not the device is online. */
export function getSubscriptionStatus(
  entitlement: CachedEntitlement | null,
  now: Date,
): SubscriptionStatus {
  if (!entitlement) return 'none';
  if (!entitlement.premium) return 'lapsed';
  const ageMs = now.getTime() - Date.parse(entitlement.checkedAt);
  // A negative age means that the clock was set back, which would otherwise extend the grace.
  return ageMs >= 0 && ageMs <= OFFLINE_GRACE_MS ? 'active' : 'unverified';
}

import { AppError } from '@/lib/domain/errors';
import type { Entitlement, PlanId } from '@/lib/domain/premium/entitlement';
import type { Plan } from '@/lib/domain/premium/plans';

export type BillingErrorCode =
  | 'purchaseCancelled'
  | 'purchasePending'
  | 'purchaseRefused'
  | 'nothingToRestore'
  | 'storeUnreachable';

export class BillingError extends AppError {
  // eslint-disable-next-line @typescript-eslint/no-useless-constructor -- It narrows `code`.
  constructor(code: BillingErrorCode, message: string) {
    super(code, message);
  }
}

/** The app store's subscriptions. An expected failure rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves only with a premium entitlement. */
  purchase(planId: PlanId): Promise<Entitlement>;
  /** Resolves to null when the store account has no active subscription. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /**
   * Calls `listener` when the store reports a change, such as an approved pending purchase.
   * Returns a function that removes it.
   */
  subscribe(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

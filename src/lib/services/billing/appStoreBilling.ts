import { Linking } from 'react-native';

import { summarizeError } from '@/lib/domain/errors';
import { FREE_ENTITLEMENT, type Entitlement } from '@/lib/domain/premium/entitlement';
import type { Plan } from '@/lib/domain/premium/plans';

import type {
  AppStoreModule,
  AppStoreProduct,
  AppStoreTransaction,
} from '../../../../modules/store-billing';
import { BillingError, type Billing, type BillingErrorCode } from '.';
import { countPeriodDays, findPlanId, getProductId, PRODUCT_IDS } from './products';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

const ERROR_CODES: Record<string, BillingErrorCode> = {
  ERR_USER_CANCELLED: 'purchaseCancelled',
  ERR_PURCHASE_PENDING: 'purchasePending',
  ERR_NETWORK: 'storeUnreachable',
};

function throwBillingError(error: unknown): never {
  const { code, message } = summarizeError(error);
  throw new BillingError(ERROR_CODES[code] ?? 'purchaseRefused', `StoreKit: ${message}`);
}

function createPlan(product: AppStoreProduct): Plan | [] {
  const id = findPlanId([product.productId]);
  if (!id) return [];
  const { displayPrice, price, freeTrialPeriod, isEligibleForIntroOffer } = product;
  return {
    id,
    displayPrice,
    priceMicros: Math.round(price * 1_000_000),
    // Eligibility belongs to the subscription group, and can be true when no offer exists.
    trialDayCount:
      isEligibleForIntroOffer && freeTrialPeriod ? countPeriodDays(freeTrialPeriod) : null,
  };
}

/** During a billing grace period, access ends later than the transaction expires. */
function getAccessEndMs(transaction: AppStoreTransaction): number {
  return Math.max(transaction.expiresAtMs ?? 0, transaction.gracePeriodExpiresAtMs ?? 0);
}

function createEntitlement(transactions: AppStoreTransaction[]): Entitlement {
  const [transaction] = transactions
    .filter(({ productId }) => PRODUCT_IDS.includes(productId))
    .sort((first, second) => getAccessEndMs(second) - getAccessEndMs(first));
  if (!transaction) return FREE_ENTITLEMENT;
  const { productId, signedTransaction, signedRenewalInfo = null } = transaction;
  const accessEndMs = getAccessEndMs(transaction);
  return {
    premium: true,
    plan: findPlanId([productId]) ?? null,
    expiresAt: accessEndMs > 0 ? new Date(accessEndMs).toISOString() : null,
    proof: { store: 'apple', signedTransaction, signedRenewalInfo },
  };
}

export function createAppStoreBilling(store: AppStoreModule): Billing {
  async function getEntitlement() {
    return createEntitlement(await store.getCurrentTransactions().catch(throwBillingError));
  }

  return {
    getEntitlement,
    async getPlans() {
      const products = await store.getProducts(PRODUCT_IDS).catch(throwBillingError);
      return products.flatMap(createPlan);
    },
    async purchase(planId) {
      const transaction = await store.purchase(getProductId(planId)).catch(throwBillingError);
      return createEntitlement([transaction]);
    },
    async restore() {
      await store.sync().catch(throwBillingError);
      const entitlement = await getEntitlement();
      return entitlement.premium ? entitlement : null;
    },
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}

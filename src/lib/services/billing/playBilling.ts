import { Linking } from 'react-native';

import { summarizeError } from '@/lib/domain/errors';
import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '@/lib/domain/premium/entitlement';
import type { Plan } from '@/lib/domain/premium/plans';

import type {
  PlayModule,
  PlayOffer,
  PlayProduct,
  PlayPurchase,
} from '../../../../modules/store-billing';
import { BillingError, type Billing, type BillingErrorCode } from '.';
import { countPeriodDays, findPlanId, getProductId, PRODUCT_IDS } from './products';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const ERROR_CODES: Record<string, BillingErrorCode> = {
  ERR_USER_CANCELED: 'purchaseCancelled',
  ERR_NETWORK_ERROR: 'storeUnreachable',
  ERR_SERVICE_UNAVAILABLE: 'storeUnreachable',
  ERR_SERVICE_DISCONNECTED: 'storeUnreachable',
};

function throwBillingError(error: unknown): never {
  const { code, message } = summarizeError(error);
  throw new BillingError(ERROR_CODES[code] ?? 'purchaseRefused', `Play Billing: ${message}`);
}

/** Play omits the offers that the account cannot use, so a listed free trial means eligible. */
function selectOffer({ offers }: PlayProduct): PlayOffer | undefined {
  // The paywall describes a free trial and one renewal price, so other offers are not sold.
  const trialOffer = offers.find(
    ({ phases }) => phases.length === 2 && phases[0]?.priceMicros === 0,
  );
  return trialOffer ?? offers.find(({ phases }) => phases.length === 1);
}

function createPlan(product: PlayProduct): Plan | [] {
  const id = findPlanId([product.productId]);
  const phases = selectOffer(product)?.phases ?? [];
  const renewalPhase = phases.at(-1);
  if (!id || !renewalPhase) return [];
  const trialPhase = phases.find(({ priceMicros }) => priceMicros === 0);
  return {
    id,
    displayPrice: renewalPhase.formattedPrice,
    priceMicros: renewalPhase.priceMicros,
    trialDayCount: trialPhase
      ? countPeriodDays(trialPhase.billingPeriod) * trialPhase.billingCycleCount
      : null,
  };
}

export function createPlayBilling(store: PlayModule): Billing {
  async function grantEntitlement(purchases: PlayPurchase[]): Promise<Entitlement> {
    const purchase = purchases.find(
      ({ productIds, state, isSuspended }) =>
        findPlanId(productIds) && state === 'purchased' && !isSuspended,
    );
    if (!purchase) return FREE_ENTITLEMENT;
    const { productIds, purchaseToken, isAcknowledged } = purchase;
    // Play refunds a purchase that is unacknowledged after 3 days. A failure must not withhold
    // paid access, and the next `getEntitlement` repeats the call.
    if (!isAcknowledged) await store.acknowledgePurchase(purchaseToken).catch(() => undefined);
    return {
      premium: true,
      plan: findPlanId(productIds) ?? null,
      expiresAt: null,
      proof: { store: 'google', purchaseToken },
    };
  }

  async function getEntitlement() {
    return grantEntitlement(await store.getPurchases().catch(throwBillingError));
  }

  async function launchPurchase(planId: PlanId): Promise<PlayPurchase[]> {
    const productId = getProductId(planId);
    const [product] = await store.getProducts([productId]);
    const offer = product && selectOffer(product);
    if (!offer) throw new Error(`productId ${productId} has no offer`);
    return store.purchase(productId, offer.offerToken).catch((error: unknown) => {
      if (summarizeError(error).code === 'ERR_ITEM_ALREADY_OWNED') return store.getPurchases();
      throw error;
    });
  }

  return {
    getEntitlement,
    async getPlans() {
      const products = await store.getProducts(PRODUCT_IDS).catch(throwBillingError);
      return products.flatMap(createPlan);
    },
    async purchase(planId) {
      const purchases = await launchPurchase(planId).catch(throwBillingError);
      const entitlement = await grantEntitlement(purchases);
      if (entitlement.premium) return entitlement;
      throw purchases.some(({ state }) => state === 'pending')
        ? new BillingError('purchasePending', `payment for planId ${planId} is pending`)
        : new BillingError('purchaseRefused', `Play has no active purchase of planId ${planId}`);
    },
    async restore() {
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

import { saveCachedEntitlement } from '@/lib/database/repositories/entitlement';
import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '@/lib/domain/premium/entitlement';
import type { Services } from '@/lib/services';
import { BillingError, type Billing, type BillingErrorCode } from '@/lib/services/billing';
import type { StoreContext } from '@/store/api';

import type { DeveloperOptions, OptionsStore } from './options';

const POLL_INTERVAL_MS = 50;
const DAY_MS = 86_400_000;
const TRIAL_DAY_COUNT = 3;
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

const PURCHASE_ERROR_CODES: Partial<Record<DeveloperOptions['billingOutcome'], BillingErrorCode>> =
  {
    cancel: 'purchaseCancelled',
    pending: 'purchasePending',
    refuse: 'purchaseRefused',
  };

type Dependencies = Pick<Services, 'clock' | 'createId'>;

function createEntitlement(plan: PlanId, { clock, createId }: Dependencies): Entitlement {
  return {
    premium: true,
    plan,
    expiresAt: new Date(clock.getNow().getTime() + PERIOD_DAY_COUNTS[plan] * DAY_MS).toISOString(),
    // The development server accepts this prefix, and counts its quotas per token.
    proof: { store: 'google', purchaseToken: `dev-${createId()}` },
  };
}

/** A store whose account is the `subscription` option, and which acts as `billingOutcome` says. */
export function createFakeBilling(options: OptionsStore, dependencies: Dependencies): Billing {
  let entitlement = FREE_ENTITLEMENT;

  function readEntitlement() {
    const { subscription } = options.get();
    if (subscription === 'none' || subscription === 'expired') entitlement = FREE_ENTITLEMENT;
    else if (subscription !== entitlement.plan) {
      entitlement = createEntitlement(subscription, dependencies);
    }
    return entitlement;
  }

  async function connect() {
    while (options.get().billingOutcome === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    if (options.get().billingOutcome === 'networkError') {
      throw new BillingError('storeUnreachable', 'billingOutcome is networkError');
    }
  }

  return {
    async getPlans() {
      await connect();
      const trialDayCount = options.get().subscription === 'none' ? TRIAL_DAY_COUNT : null;
      return [
        { id: 'monthly', displayPrice: '$4.99', priceMicros: 4_990_000, trialDayCount },
        { id: 'yearly', displayPrice: '$39.99', priceMicros: 39_990_000, trialDayCount },
      ];
    },
    async purchase(planId) {
      await connect();
      const { billingOutcome } = options.get();
      const errorCode = PURCHASE_ERROR_CODES[billingOutcome];
      if (errorCode) throw new BillingError(errorCode, `billingOutcome is ${billingOutcome}`);
      options.update({ subscription: planId });
      return readEntitlement();
    },
    async restore() {
      await connect();
      return readEntitlement().premium ? entitlement : null;
    },
    async getEntitlement() {
      await connect();
      return readEntitlement();
    },
    subscribe: (listener) =>
      options.subscribe((previousOptions) => {
        if (previousOptions.subscription !== options.get().subscription) listener();
      }),
    // Stands in for cancelling on the store's page.
    openSubscriptionSettings: async () => options.update({ subscription: 'expired' }),
  };
}

/** Caches what an earlier launch would have, so that the `subscription` option holds offline. */
export async function seedEntitlement(context: StoreContext, options: OptionsStore): Promise<void> {
  const { subscription } = options.get();
  if (subscription === 'none') return;
  const checkedAt = context.clock.getNow().toISOString();
  const plan = subscription === 'expired' ? 'monthly' : subscription;
  await saveCachedEntitlement(context.database, { ...createEntitlement(plan, context), checkedAt });
  if (subscription === 'expired') {
    await saveCachedEntitlement(context.database, { ...FREE_ENTITLEMENT, checkedAt });
  }
}

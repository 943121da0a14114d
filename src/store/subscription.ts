import { Mutex } from 'async-mutex';

import {
  getCachedEntitlement,
  saveCachedEntitlement,
} from '@/lib/database/repositories/entitlement';
import {
  FREE_ENTITLEMENT,
  getSubscriptionStatus,
  type Entitlement,
  type PlanId,
  type SubscriptionStatus,
} from '@/lib/domain/premium/entitlement';
import { BillingError } from '@/lib/services/billing';

import { api, createQueryFn, type StoreContext } from './api';
import { createRemoteOperation } from './remoteOperation';

export interface Subscription extends Pick<Entitlement, 'plan' | 'expiresAt'> {
  status: SubscriptionStatus;
}

// One per store adapter. A check that began before a purchase must not overwrite its result.
const mutexesByBilling = new WeakMap<StoreContext['billing'], Mutex>();

async function assertOnline({ network }: StoreContext): Promise<void> {
  if (!(await network.isOnline())) throw new BillingError('storeUnreachable', 'device is offline');
}

/** Caches the store's answer. Offline it is not asked, since it can answer from its own cache. */
async function updateEntitlement(
  context: StoreContext,
  requestEntitlement = () => context.billing.getEntitlement(),
): Promise<Entitlement> {
  await assertOnline(context);
  const mutex = mutexesByBilling.get(context.billing) ?? new Mutex();
  mutexesByBilling.set(context.billing, mutex);
  return mutex.runExclusive(async () => {
    const entitlement = await requestEntitlement();
    const checkedAt = context.clock.getNow().toISOString();
    await saveCachedEntitlement(context.database, { ...entitlement, checkedAt });
    return entitlement;
  });
}

const subscriptionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSubscription: build.query({
      queryFn: createQueryFn(async ({ database, clock }): Promise<Subscription> => {
        const entitlement = await getCachedEntitlement(database);
        const { plan, expiresAt } = entitlement ?? FREE_ENTITLEMENT;
        return { status: getSubscriptionStatus(entitlement, clock.getNow()), plan, expiresAt };
      }),
      providesTags: ['Entitlement'],
    }),
  }),
});

export const { useGetSubscriptionQuery } = subscriptionApi;

export const refreshEntitlement = createRemoteOperation({
  // A failed check keeps the cached entitlement, and the invalidation reapplies the grace to it.
  run: (context) => updateEntitlement(context).catch(() => null),
  invalidatesTags: ['Entitlement'],
});

export const loadPlans = createRemoteOperation({
  async run(context) {
    await assertOnline(context);
    const plans = await context.billing.getPlans();
    if (plans.length === 0) throw new BillingError('storeUnreachable', 'store returned no plans');
    return plans.sort((first, second) => second.priceMicros - first.priceMicros);
  },
});

export const purchasePlan = createRemoteOperation({
  run: (context, planId: PlanId) =>
    updateEntitlement(context, () => context.billing.purchase(planId)),
  invalidatesTags: ['Entitlement'],
});

export const restorePurchase = createRemoteOperation({
  async run(context) {
    const { premium } = await updateEntitlement(
      context,
      async () => (await context.billing.restore()) ?? FREE_ENTITLEMENT,
    );
    if (!premium) throw new BillingError('nothingToRestore', 'store has no active subscription');
  },
  invalidatesTags: ['Entitlement'],
});

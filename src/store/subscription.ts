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
  requestEntitlement: () => Promise<Entitlement>,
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
    listPlans: build.query({
      queryFn: createQueryFn(async (context) => {
        await assertOnline(context);
        const plans = await context.billing.getPlans();
        if (plans.length === 0) throw new BillingError('storeUnreachable', 'store has no plans');
        return plans.sort((first, second) => second.priceMicros - first.priceMicros);
      }),
      // Prices and trial eligibility must be current each time that the paywall opens.
      keepUnusedDataFor: 0,
    }),
    refreshEntitlement: build.mutation({
      queryFn: createQueryFn((context) =>
        updateEntitlement(context, () => context.billing.getEntitlement()),
      ),
      // A failure invalidates too, which reapplies the offline grace to the cached entitlement.
      invalidatesTags: ['Entitlement'],
    }),
    purchasePlan: build.mutation({
      queryFn: createQueryFn((context, planId: PlanId) =>
        updateEntitlement(context, () => context.billing.purchase(planId)),
      ),
      invalidatesTags: ['Entitlement'],
    }),
    restorePurchase: build.mutation({
      queryFn: createQueryFn(async (context) => {
        const { premium } = await updateEntitlement(
          context,
          async () => (await context.billing.restore()) ?? FREE_ENTITLEMENT,
        );
        if (!premium) throw new BillingError('nothingToRestore', 'no subscription is active');
      }),
      invalidatesTags: ['Entitlement'],
    }),
  }),
});

export const {
  useGetSubscriptionQuery,
  useListPlansQuery,
  useRefreshEntitlementMutation,
  usePurchasePlanMutation,
  useRestorePurchaseMutation,
} = subscriptionApi;

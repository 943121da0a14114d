import { FREE_ENTITLEMENT } from '@/lib/domain/premium/entitlement';

import type { AppStoreModule, AppStoreTransaction } from '../../../../modules/store-billing';
import { createAppStoreBilling } from './appStoreBilling';

const transaction: AppStoreTransaction = {
  productId: 'nestkeep_premium_yearly',
  expiresAtMs: Date.parse('2028-01-15T00:00:00Z'),
  signedTransaction: 'transaction-jws',
  signedRenewalInfo: 'renewal-jws',
};

function createBilling(store: Partial<AppStoreModule>) {
  return createAppStoreBilling(store as AppStoreModule);
}

function getEntitlement(...transactions: AppStoreTransaction[]) {
  return createBilling({ getCurrentTransactions: async () => transactions }).getEntitlement();
}

it.each([
  [true, 'P3D', 3],
  [true, 'P2W', 14],
  [true, undefined, null],
  [false, 'P3D', null],
])(
  'derives the trial from eligibility %s and period %s',
  async (isEligibleForIntroOffer, freeTrialPeriod, trialDayCount) => {
    const product = { productId: 'nestkeep_premium_monthly', displayPrice: '4,99 €', price: 4.99 };
    const billing = createBilling({
      getProducts: async () => [{ ...product, isEligibleForIntroOffer, freeTrialPeriod }],
    });

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '4,99 €', priceMicros: 4_990_000, trialDayCount },
    ]);
  },
);

it('returns the purchased plan with both signed payloads as proof', async () => {
  const billing = createBilling({ purchase: async (productId) => ({ ...transaction, productId }) });

  expect(await billing.purchase('monthly')).toEqual({
    premium: true,
    plan: 'monthly',
    expiresAt: '2028-01-15T00:00:00.000Z',
    proof: {
      store: 'apple',
      signedTransaction: 'transaction-jws',
      signedRenewalInfo: 'renewal-jws',
    },
  });
});

it.each([
  ['ERR_USER_CANCELLED', 'purchaseCancelled'],
  ['ERR_PURCHASE_PENDING', 'purchasePending'],
  ['ERR_NETWORK', 'storeUnreachable'],
  ['ERR_STORE', 'purchaseRefused'],
])('maps %s to %s', async (nativeCode, expectedCode) => {
  const billing = createBilling({ purchase: () => Promise.reject({ code: nativeCode }) });

  await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: expectedCode });
});

it('sends null for missing renewal info, as the server requires', async () => {
  const { proof } = await getEntitlement({ ...transaction, signedRenewalInfo: undefined });

  expect(proof).toMatchObject({ signedRenewalInfo: null });
});

it('extends expiresAt to the end of a billing grace period', async () => {
  const gracePeriodExpiresAtMs = Date.parse('2028-01-31T00:00:00Z');

  const { expiresAt } = await getEntitlement({ ...transaction, gracePeriodExpiresAtMs });

  expect(expiresAt).toBe('2028-01-31T00:00:00.000Z');
});

it('prefers the subscription that lasts longest', async () => {
  const monthly = { ...transaction, productId: 'nestkeep_premium_monthly', expiresAtMs: 1 };

  expect(await getEntitlement(monthly, transaction)).toMatchObject({ plan: 'yearly' });
});

it('grants nothing for another product', async () => {
  expect(await getEntitlement({ ...transaction, productId: 'other' })).toEqual(FREE_ENTITLEMENT);
});

it('restores a transaction that appears only after the sync', async () => {
  const transactions: AppStoreTransaction[] = [];
  const billing = createBilling({
    sync: async () => void transactions.push(transaction),
    getCurrentTransactions: async () => transactions,
  });

  expect(await billing.restore()).toMatchObject({ premium: true });
});

it('restores null for an account without a subscription', async () => {
  const billing = createBilling({ sync: async () => {}, getCurrentTransactions: async () => [] });

  expect(await billing.restore()).toBeNull();
});

import { FREE_ENTITLEMENT } from '@/lib/domain/premium/entitlement';

import type { PlayModule, PlayOffer, PlayPurchase } from '../../../../modules/store-billing';
import { createPlayBilling } from './playBilling';

const productId = 'nestkeep_premium_yearly';
const renewalPhase = {
  formattedPrice: '$39.99',
  priceMicros: 39_990_000,
  billingPeriod: 'P1Y',
  billingCycleCount: 0,
};
const freePhase = {
  formattedPrice: 'Free',
  priceMicros: 0,
  billingPeriod: 'P3D',
  billingCycleCount: 1,
};
const baseOffer = { offerToken: 'base', phases: [renewalPhase] };
const trialOffer = { offerToken: 'trial', phases: [freePhase, renewalPhase] };
const discountOffer = {
  offerToken: 'discount',
  phases: [{ ...freePhase, priceMicros: 990_000 }, renewalPhase],
};

const purchase: PlayPurchase = {
  productIds: [productId],
  purchaseToken: 'token',
  state: 'purchased',
  isAcknowledged: false,
  isSuspended: false,
};

function createBilling(offers: PlayOffer[] = [baseOffer, trialOffer]) {
  const store = {
    getProducts: jest.fn().mockResolvedValue([{ productId, offers }]),
    purchase: jest.fn().mockResolvedValue([purchase]),
    getPurchases: jest.fn().mockResolvedValue([purchase]),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  } satisfies PlayModule;
  return { store, billing: createPlayBilling(store) };
}

describe.each([
  ['a trial offer', [baseOffer, trialOffer], 3, 'trial'],
  ['only the base plan', [baseOffer], null, 'base'],
  ['a paid introductory offer', [discountOffer, baseOffer], null, 'base'],
])('with %s', (_description, offers, trialDayCount, expectedOfferToken) => {
  it('lists the renewal price and the trial', async () => {
    expect(await createBilling(offers).billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '$39.99', priceMicros: 39_990_000, trialDayCount },
    ]);
  });

  it('buys the offer that was listed', async () => {
    const { store, billing } = createBilling(offers);

    await billing.purchase('yearly');

    expect(store.purchase).toHaveBeenCalledWith(productId, expectedOfferToken);
  });
});

it('returns the purchase token as proof', async () => {
  expect(await createBilling().billing.purchase('yearly')).toEqual({
    premium: true,
    plan: 'yearly',
    expiresAt: null,
    proof: { store: 'google', purchaseToken: 'token' },
  });
});

it('acknowledges a new purchase', async () => {
  const { store, billing } = createBilling();

  await billing.purchase('yearly');

  expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
});

it('grants access when the acknowledgement fails', async () => {
  const { store, billing } = createBilling();
  store.acknowledgePurchase.mockRejectedValue({ code: 'ERR_NETWORK_ERROR' });

  expect(await billing.purchase('yearly')).toMatchObject({ premium: true });
});

it.each([
  [false, 1],
  [true, 0],
])('with isAcknowledged %s, a check acknowledges %d times', async (isAcknowledged, callCount) => {
  const { store, billing } = createBilling();
  store.getPurchases.mockResolvedValue([{ ...purchase, isAcknowledged }]);

  await billing.getEntitlement();

  expect(store.acknowledgePurchase).toHaveBeenCalledTimes(callCount);
});

it.each([{ state: 'pending' }, { isSuspended: true }, { productIds: ['other'] }])(
  'neither grants nor acknowledges a purchase with %j',
  async (changes) => {
    const { store, billing } = createBilling();
    store.getPurchases.mockResolvedValue([{ ...purchase, ...changes }]);

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

it('reports a pending payment', async () => {
  const { store, billing } = createBilling();
  store.purchase.mockResolvedValue([{ ...purchase, state: 'pending' }]);

  await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'purchasePending' });
});

it('grants a subscription that the account already owns', async () => {
  const { store, billing } = createBilling();
  store.purchase.mockRejectedValue({ code: 'ERR_ITEM_ALREADY_OWNED' });

  expect(await billing.purchase('yearly')).toMatchObject({ premium: true });
});

it.each([
  ['ERR_USER_CANCELED', 'purchaseCancelled'],
  ['ERR_NETWORK_ERROR', 'storeUnreachable'],
  ['ERR_SERVICE_UNAVAILABLE', 'storeUnreachable'],
  ['ERR_STORE', 'purchaseRefused'],
])('maps %s to %s', async (nativeCode, expectedCode) => {
  const { store, billing } = createBilling();
  store.purchase.mockRejectedValue({ code: nativeCode });

  await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: expectedCode });
});

it('restores null for an account without a subscription', async () => {
  const { store, billing } = createBilling();
  store.getPurchases.mockResolvedValue([]);

  expect(await billing.restore()).toBeNull();
});

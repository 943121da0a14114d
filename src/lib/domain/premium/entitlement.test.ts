import { FREE_ENTITLEMENT, getSubscriptionStatus, type CachedEntitlement } from './entitlement';

const checkedAt = '2027-01-15T12:00:00.000Z';
const subscribed: CachedEntitlement = {
  premium: true,
  plan: 'monthly',
  expiresAt: '2027-02-01T00:00:00.000Z',
  proof: { store: 'google', purchaseToken: 'token' },
  checkedAt,
};

it.each([
  ['at the check', checkedAt, 'active'],
  ['exactly 72 hours after the check', '2027-01-18T12:00:00.000Z', 'active'],
  ['1 ms past 72 hours', '2027-01-18T12:00:00.001Z', 'unverified'],
  ['when the check lies in the future', '2027-01-15T11:59:59.999Z', 'unverified'],
])('rates a subscription %s', (_description, now, expectedStatus) => {
  expect(getSubscriptionStatus(subscribed, new Date(now))).toBe(expectedStatus);
});

it('stays active when the renewal date passes within the grace', () => {
  const entitlement = { ...subscribed, expiresAt: '2027-01-16T00:00:00.000Z' };

  expect(getSubscriptionStatus(entitlement, new Date('2027-01-17T00:00:00.000Z'))).toBe('active');
});

it('is none without a cached entitlement', () => {
  expect(getSubscriptionStatus(null, new Date(checkedAt))).toBe('none');
});

it('is lapsed when the cached entitlement is free', () => {
  expect(getSubscriptionStatus({ ...FREE_ENTITLEMENT, checkedAt }, new Date(checkedAt))).toBe(
    'lapsed',
  );
});

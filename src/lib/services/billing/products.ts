import type { PlanId } from '@/lib/domain/premium/entitlement';

const PLAN_IDS: readonly PlanId[] = ['yearly', 'monthly'];

/** Both stores use the same product ids. */
export function getProductId(planId: PlanId): string {
  return `nestkeep_premium_${planId}`;
}

export const PRODUCT_IDS = PLAN_IDS.map(getProductId);

export function findPlanId(productIds: readonly string[]): PlanId | undefined {
  return PLAN_IDS.find((planId) => productIds.includes(getProductId(planId)));
}

const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Returns the length in days of an ISO 8601 period such as `P3D`. A month counts as 30 days. */
export function countPeriodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, value, unit = '']) => dayCount + Number(value) * (DAYS_PER_UNIT[unit] ?? 0),
    0,
  );
}

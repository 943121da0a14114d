import type { PlanId } from './entitlement';

const MONTHS_PER_YEAR = 12;

export interface Plan {
  id: PlanId;
  /** The renewal price, formatted by the store. */
  displayPrice: string;
  /** The renewal price in millionths of the store's currency unit. */
  priceMicros: number;
  /** Null when the account is not eligible for a free trial. */
  trialDayCount: number | null;
}

/** Returns the saving over 12 monthly payments, rounded down, or null when there is none. */
export function getYearlySavingPercent(plans: readonly Plan[]): number | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const yearlyPlan = plans.find(({ id }) => id === 'yearly');
  if (!monthlyPlan || !yearlyPlan) return null;
  const fullPriceMicros = monthlyPlan.priceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor((100 * (fullPriceMicros - yearlyPlan.priceMicros)) / fullPriceMicros);
  return percent > 0 ? percent : null;
}

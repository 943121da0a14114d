import type { PlanId } from './entitlement';
import { getYearlySavingPercent, type Plan } from './plans';

function buildPlan(id: PlanId, priceMicros: number): Plan {
  return { id, priceMicros, displayPrice: '', trialDayCount: null };
}

it.each([
  [4_990_000, 39_990_000, 33],
  [10_000_000, 60_010_000, 49],
  [5_000_000, 60_000_000, null],
  [5_000_000, 70_000_000, null],
])('compares %d monthly with %d yearly', (monthlyMicros, yearlyMicros, expectedPercent) => {
  const plans = [buildPlan('monthly', monthlyMicros), buildPlan('yearly', yearlyMicros)];

  expect(getYearlySavingPercent(plans)).toBe(expectedPercent);
});

it('claims no saving when the store lists one plan', () => {
  expect(getYearlySavingPercent([buildPlan('yearly', 39_990_000)])).toBeNull();
});

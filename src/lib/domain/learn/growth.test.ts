import fc from 'fast-check';

import { calculateFutureValue, listGrowthPoints, summarizeGrowth } from './growth';

const planArbitrary = fc.record({
  monthlyAmount: fc.integer({ min: 100, max: 100_000_000 }),
  years: fc.integer({ min: 1, max: 50 }),
  annualRatePercent: fc.integer({ min: 0, max: 2000 }).map((basisPoints) => basisPoints / 100),
});

describe('calculateFutureValue', () => {
  it('returns the sum of the payments at a rate of zero', () => {
    const plan = { monthlyAmount: 10_000, years: 10, annualRatePercent: 0 };

    expect(calculateFutureValue(plan)).toBe(1_200_000);
  });

  it('compounds monthly', () => {
    const plan = { monthlyAmount: 10_000, years: 10, annualRatePercent: 6 };

    expect(calculateFutureValue(plan)).toBe(1_638_793);
  });

  it('agrees with a month-by-month simulation', () => {
    const property = fc.property(planArbitrary, (plan) => {
      let balance = 0;
      for (let month = 0; month < plan.years * 12; month += 1) {
        balance = balance * (1 + plan.annualRatePercent / 1200) + plan.monthlyAmount;
      }
      const tolerance = 0.5 + balance * 1e-12;

      expect(Math.abs(calculateFutureValue(plan) - balance)).toBeLessThanOrEqual(tolerance);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('listGrowthPoints', () => {
  const points = listGrowthPoints({ monthlyAmount: 10_000, years: 10, annualRatePercent: 6 });

  it('starts at zero', () => {
    expect(points[0]).toEqual({ balance: 0, contributedAmount: 0 });
  });

  it('ends at the future value', () => {
    expect(points.at(-1)).toEqual({ balance: 1_638_793, contributedAmount: 1_200_000 });
  });
});

describe('summarizeGrowth', () => {
  it('rounds the totals to whole major units', () => {
    const totals = summarizeGrowth({ monthlyAmount: 10_000, years: 10, annualRatePercent: 6 }, 2);

    expect(totals).toEqual({
      balance: 1_638_800,
      contributedAmount: 1_200_000,
      growthAmount: 438_800,
    });
  });

  it('never reports negative growth', () => {
    const property = fc.property(planArbitrary, (plan) => {
      expect(summarizeGrowth(plan, 2).growthAmount).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, { seed: 1 });
  });
});

const MONTHS_PER_YEAR = 12;
const POINTS_PER_YEAR = 4;

export interface GrowthPlan {
  /** In minor units, paid at the end of each month. */
  monthlyAmount: number;
  years: number;
  annualRatePercent: number;
}

export interface GrowthPoint {
  balance: number;
  contributedAmount: number;
}

/** Returns the balance in minor units after `years`, with interest compounded monthly. */
export function calculateFutureValue({
  monthlyAmount,
  years,
  annualRatePercent,
}: GrowthPlan): number {
  const monthCount = years * MONTHS_PER_YEAR;
  const monthlyRate = annualRatePercent / (MONTHS_PER_YEAR * 100);
  if (monthlyRate === 0) return monthlyAmount * monthCount;
  // Equal to (1 + monthlyRate) ** monthCount - 1, which loses precision at small rates.
  const totalRate = Math.expm1(monthCount * Math.log1p(monthlyRate));
  return Math.round((monthlyAmount * totalRate) / monthlyRate);
}

function getGrowthPoint(plan: GrowthPlan): GrowthPoint {
  return {
    balance: calculateFutureValue(plan),
    contributedAmount: plan.monthlyAmount * plan.years * MONTHS_PER_YEAR,
  };
}

/** Returns evenly spaced points from the start of the plan through its end. */
export function listGrowthPoints(plan: GrowthPlan): GrowthPoint[] {
  return Array.from({ length: plan.years * POINTS_PER_YEAR + 1 }, (_, index) =>
    getGrowthPoint({ ...plan, years: index / POINTS_PER_YEAR }),
  );
}

/** Returns totals in minor units, rounded to whole major units so that the displayed ones add up. */
export function summarizeGrowth(plan: GrowthPlan, fractionDigits: number) {
  const minorUnitsPerMajor = 10 ** fractionDigits;
  const roundAmount = (amount: number) =>
    Math.round(amount / minorUnitsPerMajor) * minorUnitsPerMajor;
  const finalPoint = getGrowthPoint(plan);
  const balance = roundAmount(finalPoint.balance);
  const contributedAmount = roundAmount(finalPoint.contributedAmount);
  return { balance, contributedAmount, growthAmount: balance - contributedAmount };
}

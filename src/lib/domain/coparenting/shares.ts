import { z } from 'zod';

import { getCurrencyFractionDigits } from '../money/currencies';
import { normalizeDigits } from '../money/normalizeDigits';

const SHARE_PERCENT_MESSAGE = 'Enter a whole number from 0 to 100.';

export const sharePercentSchema = z
  .int(SHARE_PERCENT_MESSAGE)
  .min(0, SHARE_PERCENT_MESSAGE)
  .max(100, SHARE_PERCENT_MESSAGE);

export const costSplitSchema = z.object({
  coparentSharePercent: sharePercentSchema,
  childId: z.string().nullable(),
  /**
   * The currency's minor unit when the cost was split, at the stored scale. It is rescaled with
   * the amounts, so the shares are the same when they are calculated after a currency change.
   */
  roundingUnit: z.int().positive(),
});

export type CostSplit = z.infer<typeof costSplitSchema>;

export type Payer = 'self' | 'coparent';

export interface Shares {
  ownShare: number;
  coparentShare: number;
}

/** Returns the minor unit of `currency` in stored units: 100 for JPY stored with two decimals. */
export function getRoundingUnit(currency: string, storedFractionDigits: number): number {
  return 10 ** Math.max(0, storedFractionDigits - getCurrencyFractionDigits(currency));
}

/** Returns NaN, which `sharePercentSchema` rejects, unless `text` is an integer percentage. */
export function parseSharePercent(text: string): number {
  const [, digits] = /^%?\s*(\d+)(?:[.,]0*)?\s*%?$/.exec(normalizeDigits(text)) ?? [];
  return Number(digits);
}

/** Divides `amount` into two integers that sum to it. `payer` takes the remainder of rounding. */
export function calculateShares(
  amount: number,
  { coparentSharePercent, roundingUnit }: Omit<CostSplit, 'childId'>,
  payer: Payer,
): Shares {
  const owedPercent = payer === 'self' ? coparentSharePercent : 100 - coparentSharePercent;
  // An amount entered under a currency with more decimals is divided at the stored precision.
  const unit = amount % roundingUnit === 0 ? roundingUnit : 1;
  const owedAmount = Math.floor(((amount / unit) * owedPercent) / 100) * unit;
  const coparentShare = payer === 'self' ? owedAmount : amount - owedAmount;
  return { ownShare: amount - coparentShare, coparentShare };
}

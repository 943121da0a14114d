import { z } from 'zod';
import { premiumRequestSchema } from './entitlement.js';

export const CATEGORY_NAMES = {
  groceries: 'Groceries',
  diningOut: 'Dining Out',
  kids: 'Kids',
  childcare: 'Childcare',
  education: 'Education',
  housing: 'Housing',
  utilities: 'Utilities',
  transportation: 'Transportation',
  health: 'Health',
  insurance: 'Insurance',
  clothing: 'Clothing',
  debtPayments: 'Debt Payments',
  entertainment: 'Entertainment',
  personalCare: 'Personal Care',
  other: 'Other',
} as const;

export const CATEGORY_IDS = Object.keys(CATEGORY_NAMES) as (keyof typeof CATEGORY_NAMES)[];

const amountSchema = z.int().min(0).max(Number.MAX_SAFE_INTEGER);

const categoryTotalsSchema = z
  .strictObject(Object.fromEntries(CATEGORY_IDS.map((id) => [id, amountSchema.optional()])))
  .meta({
    id: 'CategoryTotals',
    description: 'Spending in minor units. A category without spending is omitted.',
  });

export const insightsRequestSchema = premiumRequestSchema
  .extend({
    budget: amountSchema.min(1).nullable().describe('Minor units; null when no budget is set.'),
    totals: categoryTotalsSchema,
    prevTotals: categoryTotalsSchema,
  })
  .meta({ id: 'InsightsRequest' });

const insightSchema = z
  .object({ kind: z.enum(['tip', 'warning']), text: z.string().min(1).max(400) })
  .meta({ id: 'InsightItem' });

export const insightsResponseSchema = z
  .object({ items: z.array(insightSchema).min(3).max(6) })
  .meta({ id: 'InsightsResponse' });

export type InsightsRequest = z.infer<typeof insightsRequestSchema>;
export type InsightsResponse = z.infer<typeof insightsResponseSchema>;

import { z } from 'zod';
import { currencySchema } from './currency.js';
import { premiumRequestSchema } from './entitlement.js';

const MAX_ITEM_COUNT = 150;

const priceItemSchema = z
  .strictObject({
    name: z.string().min(1).max(100),
    qty: z.number().min(0).max(1_000_000_000).describe('0 means that no quantity is given.'),
    unit: z.string().max(30).describe('Empty for a count of whole items.'),
  })
  .meta({ id: 'PriceItem' });

export const pricesRequestSchema = premiumRequestSchema
  .extend({
    region: z.string().trim().min(1).max(120).nullable().describe('A city or region name.'),
    currency: currencySchema,
    items: z.array(priceItemSchema).min(1).max(MAX_ITEM_COUNT),
  })
  .meta({ id: 'PricesRequest' });

const priceEstimateSchema = z
  .object({
    name: z.string(),
    estPrice: z
      .int()
      .min(0)
      .max(999_999_999_000)
      .nullable()
      .describe("The whole quantity's price in ISO 4217 minor units; null when unknown."),
  })
  .meta({ id: 'PriceEstimate' });

export const pricesResponseSchema = z
  .object({
    prices: z.array(priceEstimateSchema).max(MAX_ITEM_COUNT).describe('In request order.'),
    label: z
      .string()
      .min(1)
      .describe('"general estimate" when `region` is null, otherwise "estimate for <region>".'),
  })
  .meta({ id: 'PricesResponse' });

export type PricesRequest = z.infer<typeof pricesRequestSchema>;
export type PricesResponse = z.infer<typeof pricesResponseSchema>;

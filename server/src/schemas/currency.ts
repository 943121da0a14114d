import { currencies } from 'countries-list/currencies';
import { z } from 'zod';

// The app reads the same table. Intl's digits differ from ISO 4217 for IQD, MGA and others.
const fractionDigitsByCode = new Map(
  Object.entries(currencies).map(([code, { decimals }]) => [code, decimals]),
);

export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/, { abort: true })
  .refine((code) => fractionDigitsByCode.has(code), 'Invalid input: expected an ISO 4217 code')
  .describe('An ISO 4217 code.');

export function getFractionDigits(code: string): number {
  const fractionDigits = fractionDigitsByCode.get(code);
  if (fractionDigits === undefined) throw new Error(`code must be in ISO 4217, received ${code}`);
  return fractionDigits;
}

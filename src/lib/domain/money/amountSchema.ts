import { z } from 'zod';

import { analyzeAmount, type AmountFormat, type AmountProblem } from './parseAmount';

function getProblemMessage(problem: AmountProblem, { fractionDigits }: AmountFormat): string {
  switch (problem) {
    case 'empty':
      return 'Enter an amount.';
    case 'malformed':
      return 'That doesn’t look like an amount. Check the digits.';
    case 'notPositive':
      return 'Enter an amount above zero.';
    case 'tooPrecise':
      return fractionDigits === 0
        ? 'Enter a whole amount, without decimals.'
        : `Use at most ${fractionDigits} decimal places.`;
    case 'tooLarge':
      return 'Enter an amount under one billion.';
  }
}

/** Converts the text of an amount field to minor units. */
export function createAmountSchema(format: AmountFormat) {
  return z.string().transform((text, context) => {
    const result = analyzeAmount(text, format);
    if (typeof result === 'number') return result;
    context.addIssue({ code: 'custom', message: getProblemMessage(result, format) });
    return z.NEVER;
  });
}

/** As `createAmountSchema`, except that a blank field becomes null. */
export function createOptionalAmountSchema(format: AmountFormat) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createAmountSchema(format).nullable());
}

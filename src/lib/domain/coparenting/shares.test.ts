import fc from 'fast-check';

import { calculateOwedBack } from './ledger';
import { calculateShares, getRoundingUnit, parseSharePercent, sharePercentSchema } from './shares';

const amountArbitrary = fc.integer({ min: 1, max: 999_999_999_000 });
const percentArbitrary = fc.integer({ min: 0, max: 100 });
const payerArbitrary = fc.constantFrom('self' as const, 'coparent' as const);

describe('calculateShares', () => {
  it.each([
    ['self', { ownShare: 501, coparentShare: 500 }],
    ['coparent', { ownShare: 500, coparentShare: 501 }],
  ] as const)('gives the odd minor unit of 10.01 to the payer, %s', (payer, expectedShares) => {
    const split = { coparentSharePercent: 50, roundingUnit: 1 };

    expect(calculateShares(1001, split, payer)).toEqual(expectedShares);
  });

  it('divides yen stored with two decimals into whole yen', () => {
    const split = { coparentSharePercent: 50, roundingUnit: getRoundingUnit('JPY', 2) };

    expect(calculateShares(100_100, split, 'self')).toEqual({
      ownShare: 50_100,
      coparentShare: 50_000,
    });
  });

  it('assigns the whole of an amount that is finer than the rounding unit at 100%', () => {
    const split = { coparentSharePercent: 100, roundingUnit: 100 };

    expect(calculateShares(1234, split, 'self')).toEqual({ ownShare: 0, coparentShare: 1234 });
  });

  it('agrees with exact integer arithmetic', () => {
    fc.assert(
      fc.property(amountArbitrary, percentArbitrary, (amount, coparentSharePercent) => {
        const coparentShare = Number((BigInt(amount) * BigInt(coparentSharePercent)) / 100n);

        expect(calculateShares(amount, { coparentSharePercent, roundingUnit: 1 }, 'self')).toEqual({
          coparentShare,
          ownShare: amount - coparentShare,
        });
      }),
      { seed: 1 },
    );
  });

  it('scales both shares when the amount and the rounding unit are rescaled', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        percentArbitrary,
        payerArbitrary,
        (amount, coparentSharePercent, payer) => {
          const shares = calculateShares(amount, { coparentSharePercent, roundingUnit: 1 }, payer);
          const rescaledSplit = { coparentSharePercent, roundingUnit: 10 };

          expect(calculateShares(amount * 10, rescaledSplit, payer)).toEqual({
            ownShare: shares.ownShare * 10,
            coparentShare: shares.coparentShare * 10,
          });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('parseSharePercent', () => {
  it.each(['60', ' 60 ', '60%', '60 %', '%60', '060', '60.0', '６０', '٦٠'])(
    'reads %j as 60',
    (text) => {
      expect(parseSharePercent(text)).toBe(60);
    },
  );

  it.each(['', 'half', '33.3', '-5', '101', '1e2', '50/50'])(
    'returns a value that the schema rejects for %j',
    (text) => {
      expect(sharePercentSchema.safeParse(parseSharePercent(text)).error?.issues[0]?.message).toBe(
        'Enter a whole number from 0 to 100.',
      );
    },
  );
});

describe('calculateOwedBack', () => {
  it.each([
    ['nothing is repaid', { balance: 7000, laterShareAmount: 0 }, 4000],
    ['part is repaid', { balance: 2500, laterShareAmount: 0 }, 2500],
    ['only later shares remain', { balance: 3000, laterShareAmount: 3000 }, 0],
    ['the parent is the debtor', { balance: -500, laterShareAmount: 0 }, 0],
  ])('limits a share of 40.00 when %s', (_, totals, expectedAmount) => {
    expect(calculateOwedBack({ shareAmount: 4000, ...totals }).outstandingAmount).toBe(
      expectedAmount,
    );
  });
});

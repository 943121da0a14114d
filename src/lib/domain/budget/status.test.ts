import fc from 'fast-check';

import { getBudgetProgress, getBudgetStatus, getDailyAllowance, getPercent } from './status';

const MID_JUNE = { month: '2026-06', today: '2026-06-15' };

describe('getBudgetStatus', () => {
  it.each([
    [0, 'lookingGood'],
    [400, 'lookingGood'],
    [401, 'onTrack'],
    [650, 'onTrack'],
    [651, 'watchOut'],
    [1000, 'watchOut'],
    [1001, 'overBudget'],
  ])('rates %i of 1000 halfway through the month as %s', (spent, expected) => {
    expect(getBudgetStatus({ ...MID_JUNE, spent, budget: 1000 })).toBe(expected);
  });

  it.each([
    [899, 'lookingGood'],
    [900, 'watchOut'],
  ])('rates %i of 1000 in a past month as %s', (spent, expected) => {
    expect(getBudgetStatus({ month: '2026-05', today: '2026-06-01', spent, budget: 1000 })).toBe(
      expected,
    );
  });

  it('returns null without a budget', () => {
    expect(getBudgetStatus({ ...MID_JUNE, spent: 500, budget: null })).toBeNull();
  });

  it('changes status one minor unit past a threshold at any budget size', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 499_999_999_500 }), (unit) => {
        const input = { ...MID_JUNE, budget: 20 * unit };

        expect(getBudgetStatus({ ...input, spent: 13 * unit })).toBe('onTrack');
        expect(getBudgetStatus({ ...input, spent: 13 * unit + 1 })).toBe('watchOut');
      }),
      { seed: 1 },
    );
  });
});

it('reports the spent and elapsed percentages', () => {
  const input = { month: '2027-01', today: '2027-01-03', spent: 450, budget: 1000 };

  expect(getBudgetProgress(input)).toMatchObject({ spentPercent: 45, pacePercent: 10 });
});

it.each([
  [9999, 99],
  [10_000, 100],
  [10_001, 101],
])('reports %i of 10000 as %i percent', (part, expected) => {
  expect(getPercent(part, 10_000)).toBe(expected);
});

describe('getDailyAllowance', () => {
  it('rounds down over the days that remain, including today', () => {
    expect(getDailyAllowance(148_640, '2027-01-15')).toBe(8743);
  });

  it('is the whole amount on the last day of the month', () => {
    expect(getDailyAllowance(5000, '2028-02-29')).toBe(5000);
  });

  it('is never negative', () => {
    expect(getDailyAllowance(-100, '2027-01-15')).toBe(0);
  });
});

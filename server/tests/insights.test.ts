import { describe, expect } from 'vitest';
import { summarizeSpending } from '../src/endpoints/spendingSummary.js';
import { expectError } from './support/expectations.js';
import { it } from './support/fixtures.js';
import { buildInsightsReply } from './support/modelMock.js';

describe('POST /v1/insights', () => {
  it.for([3, 6])('returns a reply of %i items', async (itemCount, { server, model }) => {
    model.replyWith(buildInsightsReply(itemCount));

    const response = await server.post('insights');

    expect(response.body).toEqual(buildInsightsReply(itemCount));
  });

  it.for([2, 7])('returns 502 for a reply of %i items', async (itemCount, { server, model }) => {
    model.replyWith(buildInsightsReply(itemCount));

    expectError(await server.post('insights'), 502, 'modelFailed');
  });

  it('sends the model percentages and no amounts', async ({ server, model }) => {
    await server.post('insights', {
      budget: 200_000,
      totals: { diningOut: 20_000, groceries: 60_000 },
      prevTotals: { groceries: 40_000, health: 10_000 },
    });

    expect(model.calls[0]?.input).toEqual({
      hasSpending: true,
      isOverBudget: false,
      percentOfBudget: 40,
      percentChangeFromLastMonth: 60,
      categories: [
        {
          name: 'Groceries',
          percentOfSpending: 75,
          percentOfBudget: 30,
          percentChangeFromLastMonth: 50,
        },
        {
          name: 'Dining Out',
          percentOfSpending: 25,
          percentOfBudget: 10,
          percentChangeFromLastMonth: null,
        },
        {
          name: 'Health',
          percentOfSpending: 0,
          percentOfBudget: 0,
          percentChangeFromLastMonth: -100,
        },
      ],
    });
  });

  it('accepts totals above the largest single amount', async ({ server }) => {
    const totals = { housing: 50 * 999_999_999_000 };

    const response = await server.post('insights', { budget: 999_999_999_000, totals });

    expect(response.status).toBe(200);
  });
});

describe('summarizeSpending', () => {
  it('has no percentages without a budget or spending', () => {
    expect(summarizeSpending({ budget: null, totals: {}, prevTotals: {} })).toEqual({
      hasSpending: false,
      isOverBudget: false,
      percentOfBudget: null,
      percentChangeFromLastMonth: null,
      categories: [],
    });
  });

  it.for([
    [100_000, false],
    [100_001, true],
  ] as const)('sets isOverBudget for %i of 100000 to %s', ([spent, isOverBudget]) => {
    const summary = summarizeSpending({ budget: 100_000, totals: { kids: spent }, prevTotals: {} });

    expect(summary).toMatchObject({ percentOfBudget: 100, isOverBudget });
  });
});
